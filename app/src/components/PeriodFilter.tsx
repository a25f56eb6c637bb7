import { usualRanges } from '@timesheet/domain/timesheet/past-days';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { periodOf, presets, type When } from '@/utils/periods';
import { useFailure } from './failures';
import { DateInput } from './form/DateField';
import { Column, Row } from './layout/Stack';
import { PickerChip } from './PickerChip';

interface Props {
  when: When;
  onChange(when: When): void;
}

/** The usual periods, and the way to any other. */
export function PeriodChip({ when, onChange }: Props): ReactElement {
  const { t } = useLocale();
  const today = useToday();
  return (
    <PickerChip
      title={t('statement.period')}
      options={[...presets, 'chosen' as const].map((value) => ({ value, label: t(`statement.periods.${value}`) }))}
      value={typeof when === 'string' ? when : 'chosen'}
      onPick={(picked) =>
        onChange(picked === 'chosen' ? (periodOf(when, today) ?? usualRanges(today).thisMonth) : picked)
      }
    />
  );
}

/** Shows only for chosen dates. */
export function PeriodDates({ when, onChange }: Props): ReactElement | null {
  const { t } = useLocale();
  const isReversed = typeof when === 'object' && when.to < when.from;
  useFailure(isReversed ? 'ends_before_start' : undefined, 'field');
  if (typeof when !== 'object') return null;
  return (
    <Row wrap style={styles.dates}>
      <Column style={styles.date}>
        <DateInput label={t('common.from')} value={when.from} onChange={(from) => onChange({ ...when, from })} />
      </Column>
      <Column style={styles.date}>
        <DateInput
          label={t('common.to')}
          value={when.to}
          onChange={(to) => onChange({ ...when, to })}
          error={isReversed ? t('errors.ends_before_start') : undefined}
        />
      </Column>
    </Row>
  );
}

/** `children` are other filters, on the chip's line. */
export function PeriodFilter({ children, ...filter }: Props & { children?: ReactNode }): ReactElement {
  return (
    <>
      <Row wrap>
        <PeriodChip {...filter} />
        {children}
      </Row>
      <PeriodDates {...filter} />
    </>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: 'flex-start', maxWidth: size.content },
  date: { flexGrow: 1, flexBasis: 220 },
});
