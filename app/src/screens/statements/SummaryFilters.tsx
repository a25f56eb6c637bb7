import { movementKinds } from '@timesheet/domain/cash/rules';
import { usualRanges } from '@timesheet/domain/timesheet/past-days';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DateInput } from '@/components/form/DateField';
import { Column, Row } from '@/components/layout/Stack';
import { PickerChip } from '@/components/PickerChip';
import { SearchField } from '@/components/SearchField';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { presets } from './periods';
import type { Summary } from './useSummary';

/** The period, and for a cash book the kind and the search. */
export function SummaryFilters({ summary }: { summary: Summary }): ReactElement {
  const { t } = useLocale();
  const today = useToday();
  const { when, period, choose } = summary;
  const isCashBook = summary.subject.type === 'account';
  return (
    <>
      <Row wrap>
        <PickerChip
          title={t('statement.period')}
          options={[...presets, 'chosen' as const].map((value) => ({ value, label: t(`statement.periods.${value}`) }))}
          value={typeof when === 'string' ? when : 'chosen'}
          onPick={(picked) => choose({ when: picked === 'chosen' ? (period ?? usualRanges(today).thisMonth) : picked })}
        />
        {isCashBook && (
          <PickerChip
            title={t('statement.kind')}
            options={[
              { value: null, label: t('statement.allKinds') },
              ...movementKinds.map((value) => ({ value, label: t(`movementKinds.${value}`) })),
            ]}
            value={summary.kind ?? null}
            onPick={(kind) => choose({ kind: kind ?? undefined })}
          />
        )}
      </Row>
      {typeof when === 'object' && (
        <Row wrap>
          <Column style={styles.date}>
            <DateInput
              label={t('common.from')}
              value={when.from}
              onChange={(from) => choose({ when: { from, to: from > when.to ? from : when.to } })}
            />
          </Column>
          <Column style={styles.date}>
            <DateInput
              label={t('common.to')}
              value={when.to}
              onChange={(to) => choose({ when: { from: to < when.from ? to : when.from, to } })}
            />
          </Column>
        </Row>
      )}
      {isCashBook && <SearchField value={summary.search} onChange={(search) => choose({ search })} />}
    </>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 220 } });
