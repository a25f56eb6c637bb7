import { usualRanges } from '@timesheet/domain/timesheet/past-days';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { periodOf, presets, type When } from '@/utils/periods';
import { DateInput } from './form/DateField';
import { Column, Row } from './layout/Stack';
import { PickerChip } from './PickerChip';

interface Props {
  when: When;
  onChange(when: When): void;
  /** Other filters, on the chip's line. */
  children?: ReactNode;
}

/** A chip of the usual periods, with two date fields under it for any other. */
export function PeriodFilter({ when, onChange, children }: Props): ReactElement {
  const { t } = useLocale();
  const today = useToday();
  return (
    <>
      <Row wrap>
        <PickerChip
          title={t('statement.period')}
          options={[...presets, 'chosen' as const].map((value) => ({ value, label: t(`statement.periods.${value}`) }))}
          value={typeof when === 'string' ? when : 'chosen'}
          onPick={(picked) =>
            onChange(picked === 'chosen' ? (periodOf(when, today) ?? usualRanges(today).thisMonth) : picked)
          }
        />
        {children}
      </Row>
      {typeof when === 'object' && (
        <Row wrap>
          <Column style={styles.date}>
            <DateInput label={t('common.from')} value={when.from} onChange={(from) => onChange({ ...when, from })} />
          </Column>
          <Column style={styles.date}>
            <DateInput
              label={t('common.to')}
              value={when.to}
              onChange={(to) => onChange({ ...when, to })}
              error={when.to < when.from ? t('errors.ends_before_start') : undefined}
            />
          </Column>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 220 } });
