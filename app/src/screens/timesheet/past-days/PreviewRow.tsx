import type { Day } from '@timesheet/domain/calendar/dates';
import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import { willBeSkipped, type Tick } from '@timesheet/domain/timesheet/crew-draft';
import { previewAmount } from '@timesheet/domain/timesheet/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { TickBox } from '@/components/TickBox';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { describeEntry, describeWage } from '../wording';

interface Props {
  row: PersonDay & { date: Day };
  tick: Tick | undefined;
  isClosed: boolean;
  problem: string | undefined;
  onToggle(date: Day): void;
}

export function PreviewRow({ row, tick, isClosed, problem, onToggle }: Props): ReactElement {
  const locale = useLocale().brief;
  const { t, money } = locale;
  const isWritten = tick !== undefined && !willBeSkipped(row, tick);
  const amount = isWritten && previewAmount(row.daily_wage, tick);
  const flag = isClosed
    ? t('timesheet.pastDays.closed')
    : row.entry
      ? t(isWritten ? 'timesheet.replaces' : 'timesheet.alreadyEntered', { what: describeEntry(locale, row.entry) })
      : row.date < row.start_date && t('timesheet.beforeStart.title');

  return (
    <Touchable
      role="checkbox"
      aria-checked={tick !== undefined}
      disabled={isClosed}
      onPress={() => onToggle(row.date)}
      style={styles.row}
    >
      <TickBox checked={tick !== undefined} />
      <Column grow gap="none">
        <Text variant="strong">{locale.day(row.date, 'withWeekday')}</Text>
        {!!row.daily_wage && (
          <Text variant="caption" color="muted">
            {describeWage(locale, row.daily_wage)}
          </Text>
        )}
        {!!(problem ?? flag) && (
          <Text variant="caption" color={problem ? 'red' : 'orange'}>
            {problem ?? flag}
          </Text>
        )}
      </Column>
      <Text variant="strong" color={isWritten ? 'text' : 'muted'} tabular>
        {amount ? money(amount) : tick && !isWritten && t('timesheet.pastDays.skipped')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m - space.xs,
    minHeight: 52,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    outlineOffset: -2,
  },
});
