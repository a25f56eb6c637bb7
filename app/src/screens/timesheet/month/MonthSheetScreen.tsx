import { id as idField, month as monthField } from '@timesheet/domain/api/fields';
import { addMonths, monthOf, periodOfMonth, type Day, type Month } from '@timesheet/domain/calendar/dates';
import { timesheetRoutes } from '@timesheet/domain/timesheet/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { View } from '@/components/elements';
import { EmptyState } from '@/components/EmptyState';
import { HeaderChip } from '@/components/layout/HeaderChip';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { LoadState } from '@/components/Loaded';
import { PeriodStepper } from '@/components/PeriodStepper';
import { PickerChip } from '@/components/PickerChip';
import { Text } from '@/components/Text';
import { UnpricedDays } from '@/components/UnpricedDays';
import { space } from '@/constants/theme';
import type { Document, Format } from '@/documents/document';
import { ExportButton } from '@/documents/ExportButton';
import { useApi } from '@/hooks/useApi';
import { useClosedBooks } from '@/hooks/useClosedBooks';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useProjectOptions } from '@/hooks/useProjects';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { useIsWide } from '@/hooks/useTheme';
import { useWorkingDays } from '@/hooks/useWorkingDays';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigate } from '@/navigation/useNavigate';
import { OpeningChecks } from '@/screens/statements';
import { call, send } from '@/services/api';
import { useDrafts } from '@/services/drafts';
import { EntrySheet } from '../EntrySheet';
import { monthDocument } from './month-document';
import { MonthGrid } from './MonthGrid';
import { MonthTotals } from './MonthTotals';

export function MonthSheetScreen({ route, navigation }: ScreenProps<'MonthSheet'>): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { open, canOpen } = useNavigate();
  const isOnline = useOnline();
  const workingDays = useWorkingDays();
  const isWide = useIsWide();
  const thisMonth = monthOf(useToday());
  const month = monthField.safeParse(route.params?.month).data ?? thisMonth;
  const project_id = idField.safeParse(route.params?.project_id).data;
  const projects = useProjectOptions(t('common.allProjects'));

  const query = useApi(call(timesheetRoutes.month, { query: { month, project_id, balances: 'false' } }));
  const rows = useSearch(query.data?.items, nameOf).found;
  const [cell, setCell] = useState<{ staffId: string; date: Day }>();
  const openCell = useCallback((staffId: string, date: Day) => setCell({ staffId, date }), [setCell]);

  async function buildDocument(format: Format): Promise<Document> {
    const projectName = projects.find(({ value }) => value === project_id)?.label;
    if (!isOnline && query.data && format === 'pdf') {
      return {
        ...(await monthDocument(locale, query.data, format, workingDays, projectName)),
        opening: t('documents.offline'),
      };
    }
    return monthDocument(
      locale,
      await send(call(timesheetRoutes.month, { query: { month, project_id } })),
      format,
      workingDays,
      projectName,
    );
  }

  return (
    <Screen
      fullWidth
      title={t('timesheet.month.title')}
      actions={
        <>
          {canOpen('Paint') && <PaintChip month={month} project_id={project_id} />}
          {rows.length > 0 && <ExportButton build={buildDocument} caption={locale.month(month)} />}
        </>
      }
    >
      <Column grow style={isWide ? styles.wide : styles.narrow}>
        <Row>
          <Card style={[styles.stepper, !isWide && styles.grow]}>
            <PeriodStepper
              previousLabel={t('common.previousMonth')}
              nextLabel={t('common.nextMonth')}
              isLast={month >= thisMonth}
              onStep={(by) => navigation.setParams({ month: addMonths(month, by) })}
            >
              <Text variant="strong" align="center">
                {locale.month(month)}
              </Text>
            </PeriodStepper>
          </Card>
          {projects.length > 1 && (
            <View style={styles.project}>
              <PickerChip
                title={t('common.project')}
                options={projects}
                value={project_id ?? null}
                onPick={(id) => navigation.setParams({ project_id: id ?? undefined })}
              />
            </View>
          )}
        </Row>
        <UnpricedDays {...periodOfMonth(month)} project_id={project_id} />
        <OpeningChecks />
        <LoadState query={query} />
        {rows.length > 0 && (
          <>
            <MonthGrid key={month + project_id} month={month} rows={rows} onOpen={openCell} />
            <MonthTotals rows={rows} isForProject={project_id !== undefined} />
          </>
        )}
        {query.data?.items.length === 0 && (
          <EmptyState
            icon="apps-outline"
            message={t(project_id ? 'timesheet.month.emptyProject' : 'timesheet.month.empty')}
            action={{ label: t('timesheet.month.enter'), onPress: () => open('Crew') }}
          />
        )}
      </Column>
      {cell && <EntrySheet {...cell} projectId={project_id} onClose={() => setCell(undefined)} />}
    </Screen>
  );
}

function PaintChip(params: { month: Month; project_id: string | undefined }): ReactElement | null {
  const { t } = useLocale();
  const { open } = useNavigate();
  const isClosed = useClosedBooks(periodOfMonth(params.month).to) !== undefined;
  const hasPaint = useDrafts(({ drafts }) => drafts[`paint/${params.month}`] !== undefined);
  if (isClosed && !hasPaint) return null;
  return (
    <HeaderChip
      icon="brush-outline"
      tone={hasPaint ? 'orange' : 'blue'}
      label={t(hasPaint ? 'timesheet.paint.resume' : 'timesheet.paint.open')}
      onPress={() => open('Paint', params)}
    />
  );
}

const styles = StyleSheet.create({
  wide: { padding: space.m },
  narrow: { padding: space.s },
  stepper: { minWidth: 200, padding: 0 },
  project: { flexShrink: 1 },
  grow: { flexGrow: 1 },
});
