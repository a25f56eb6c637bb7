import { id as idField, month as monthField } from '@timesheet/domain/api/fields';
import { monthOf, type Month } from '@timesheet/domain/calendar/dates';
import type { Brush } from '@timesheet/domain/timesheet/painting';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { SaveBar } from '@/components/form/SaveBar';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { LoadState } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { PickerChip } from '@/components/PickerChip';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useProjectOptions } from '@/hooks/useProjects';
import { useIsWide } from '@/hooks/useTheme';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigate } from '@/navigation/useNavigate';
import { useDrafts } from '@/services/drafts';
import { afterDismissal, ask } from '@/services/overlays';
import { joinFacts } from '@/utils/join-facts';
import { PaidNotice } from '../PaidNotice';
import { summarise } from '../wording';
import { Brushes } from './Brushes';
import { PaintGrid } from './PaintGrid';
import { usePainting, usually, type Place } from './usePainting';
import { usePaintSave } from './usePaintSave';

export function PaintScreen({ route, navigation }: ScreenProps<'Paint'>): ReactElement | null {
  const thisMonth = monthOf(useToday());
  const { project_id } = route.params;
  const month = monthField.safeParse(route.params.month).data ?? thisMonth;
  if (!useDrafts(({ prefix }) => prefix !== undefined)) return null;
  return (
    <HeldPaintForm
      key={month}
      month={month}
      place={project_id === 'none' ? null : (idField.safeParse(project_id).data ?? usually)}
      onChosen={(place) => navigation.setParams({ project_id: place === usually ? undefined : (place ?? 'none') })}
    />
  );
}

interface Props {
  month: Month;
  place: Place;
  onChosen(place: Place): void;
}

function PaintForm({ month, place, onChosen }: Props): ReactElement {
  const locale = useLocale().brief;
  const { t } = locale;
  const isWide = useIsWide();
  const projects = useProjectOptions(t('common.noProject'));
  const options = [{ value: usually, label: t('timesheet.paint.usualProject') }, ...projects];
  const painting = usePainting(month, place);
  const form = usePaintSave(painting, useNavigate().back);
  const { totals, replacing, byProject, leftOut, unsplit } = form;
  const [brush, setBrush] = useState<Brush>('full');

  const nameOf = (id: Place): string => options.find(({ value }) => value === id)?.label ?? '';
  const places = joinFacts(
    ...[...byProject].map(([id, count]) => `${nameOf(id)}: ${t('timesheet.pastDays.entries', { count })}`),
  );

  /** Some paint a site and then the next, and some choose the project last. */
  async function chooseProject(id: Place): Promise<void> {
    const reply =
      [...byProject.keys()].some((other) => other !== id) &&
      (await ask({
        title: t('timesheet.paint.moveTitle'),
        message: places,
        confirmLabel: t('timesheet.paint.keepPlaces'),
        alternativeLabel: t('timesheet.paint.moveAll', { project: nameOf(id) }),
      }));
    if (reply === 'alternative') painting.moveAllTo(id);
    if (reply !== 'cancel') onChosen(id);
  }

  const { title, caption } = summarise(locale, totals, t('timesheet.pastDays.entries', { count: totals.written }));
  const hint =
    typeof brush === 'object'
      ? t('timesheet.paint.overtimeHint')
      : [
          t(brush === 'erase' ? 'timesheet.paint.savedStays' : 'timesheet.paint.hint'),
          isWide && t('timesheet.paint.keys'),
        ]
          .filter(Boolean)
          .join(' ');

  return (
    <Screen
      fullWidth
      title={locale.month(month)}
      actions={
        <IconButton
          icon="arrow-undo"
          label={t('timesheet.paint.stepBack')}
          disabled={!painting.stepBack}
          onPress={() => painting.stepBack?.()}
        />
      }
      footer={
        <>
          {!!leftOut && (
            <Notice kind="warning" message={leftOut}>
              {totals.written === 0 && (
                <Button look="plain" tone="orange" label={t('timesheet.crew.dropDraft')} onPress={painting.clear} />
              )}
            </Notice>
          )}
          {!!unsplit && <Notice kind="warning" message={unsplit} />}
          {projects.length > 1 && places !== '' && (
            <Text variant="small" color="muted">
              {places}
            </Text>
          )}
          <PaidNotice days={form.days} from={`${month}-01`} />
          <SaveBar
            form={form}
            disabled={totals.written === 0}
            summary={{
              title,
              caption: joinFacts(caption, replacing > 0 && t('timesheet.paint.replacing', { count: replacing })),
            }}
          />
        </>
      }
    >
      <Column grow style={{ padding: isWide ? space.m : space.s }}>
        <Row wrap>
          <Brushes brush={brush} onChange={setBrush} />
          {projects.length > 1 && (
            <PickerChip
              title={t('timesheet.paint.project')}
              options={options}
              value={place}
              onPick={(id) => afterDismissal(() => void chooseProject(id))}
            />
          )}
          <Text variant="small" color="muted" style={styles.hint}>
            {hint}
          </Text>
        </Row>
        <LoadState query={painting.query} />
        {painting.query.data !== undefined && <PaintGrid {...{ painting, brush }} />}
      </Column>
    </Screen>
  );
}

const HeldPaintForm = holdingFigures(PaintForm);

const styles = StyleSheet.create({ hint: { flexGrow: 1, flexShrink: 1, flexBasis: 180 } });
