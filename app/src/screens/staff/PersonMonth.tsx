import { periodOfMonth, type Day, type Month } from '@timesheet/domain/calendar/dates';
import { statementRoutes, type StaffTotals, type Statement } from '@timesheet/domain/statements/contract';
import { timesheetRoutes } from '@timesheet/domain/timesheet/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Figures } from '@/components/Card';
import { Column } from '@/components/layout/Stack';
import { Loaded, LoadState } from '@/components/Loaded';
import { useAll, useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useIsDesktop } from '@/hooks/useTheme';
import { dayFigures, moneyFigures } from '@/screens/statements';
import { EntrySheet } from '@/screens/timesheet';
import { call } from '@/services/api';
import { MonthCalendar } from './MonthCalendar';

interface Props {
  staffId: string;
  month: Month;
  onMonthChange(month: Month): void;
}

/** One person's month: its calendar, whose days open, and its totals. */
export function PersonMonth({ staffId, month, onMonthChange }: Props): ReactElement {
  const period = periodOfMonth(month);
  const entries = useAll(call(timesheetRoutes.list, { query: { staff_id: staffId, ...period } }));
  const statement = useApi(call(statementRoutes.staff, { id: staffId, query: { ...period, limit: 1 } }));
  const canAdd = useCan(timesheetRoutes.save.access);
  const [opened, setOpened] = useState<Day>();
  const isBeside = useIsDesktop();
  return (
    <Column gap="m" style={isBeside && styles.beside}>
      <Column style={isBeside && styles.calendar}>
        <MonthCalendar {...{ month, onMonthChange, canAdd }} entries={entries.data} onOpen={setOpened} />
      </Column>
      <Column grow={isBeside}>
        {(!entries.data || entries.error) && <LoadState query={entries} />}
        {(entries.data || statement.error) && (
          <Loaded query={statement}>{(loaded) => <MonthFigures statement={loaded} />}</Loaded>
        )}
      </Column>
      {opened && <EntrySheet staffId={staffId} date={opened} onClose={() => setOpened(undefined)} />}
    </Column>
  );
}

/** As in the Summary of that month. */
function MonthFigures({ statement }: { statement: Statement<StaffTotals> }): ReactElement {
  const locale = useLocale().brief;
  const { money, quantity } = locale;
  const days = dayFigures(locale, statement.totals).slice(0, statement.totals.overtime_hours > 0 ? 2 : 1);
  const amounts = moneyFigures(locale, { type: 'staff' }, statement, false);
  return (
    <Figures
      figures={[
        ...days.map(({ label, value }) => ({ label, value: quantity(value) })),
        ...amounts.map(({ label, value }) => ({ label, value: money(value) })),
      ]}
    />
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row', alignItems: 'flex-start' }, calendar: { flex: 2 } });
