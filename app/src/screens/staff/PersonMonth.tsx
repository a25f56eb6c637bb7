import { periodOfMonth, type Day, type Month } from '@timesheet/domain/calendar/dates';
import { signOf } from '@timesheet/domain/money/decimal';
import { statementRoutes, type StaffTotals, type Statement } from '@timesheet/domain/statements/contract';
import { timesheetRoutes } from '@timesheet/domain/timesheet/contract';
import { useState, type ReactElement } from 'react';
import { Figures } from '@/components/Card';
import { Loaded, LoadState } from '@/components/Loaded';
import { useAll, useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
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
  return (
    <>
      <MonthCalendar {...{ month, onMonthChange, canAdd }} entries={entries.data} onOpen={setOpened} />
      {entries.data && !entries.error ? (
        <Loaded query={statement}>{(loaded) => <MonthFigures statement={loaded} />}</Loaded>
      ) : (
        <LoadState query={entries} />
      )}
      {opened && <EntrySheet staffId={staffId} date={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

/** The amounts start from what was brought forward, so that they add up to the last. */
function MonthFigures({ statement }: { statement: Statement<StaffTotals> }): ReactElement {
  const { t, money, quantity } = useLocale().brief;
  const { totals, opening_balance, closing_balance } = statement;
  const days = { label: t('timesheet.month.days'), value: quantity(totals.worked_days) };
  const overtime = { label: t('marks.overtime'), value: t('timesheet.month.hours', { hours: totals.overtime_hours }) };
  const amounts = [
    { label: t('statement.broughtForward'), value: money(opening_balance) },
    ...(['earned', 'adjusted', 'paid'] as const)
      .filter((name) => name !== 'adjusted' || signOf(totals.adjusted) !== 0)
      .map((name) => ({ label: t(`statement.totals.${name}`), value: money(totals[name]) })),
    { label: t('statement.closing'), value: money(closing_balance) },
  ];

  if (totals.overtime_hours === 0) return <Figures figures={[days, ...amounts]} />;
  return (
    <>
      <Figures figures={[days, overtime]} />
      <Figures figures={amounts} />
    </>
  );
}
