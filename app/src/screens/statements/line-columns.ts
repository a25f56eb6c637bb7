import { add, negate, signOf, type Money } from '@timesheet/domain/money/decimal';
import type { Statement, StatementLine, StatementTotals } from '@timesheet/domain/statements/contract';
import type { ListColumns } from '@/components/Columns';
import type { Locale } from '@/utils/locale';
import type { Subject } from './subject';

/** A line stands in the column that its total counts it in, so money that comes back lessens what was paid. */
export function lineCells({ money }: Locale, subject: Subject, { source, amount, balance }: StatementLine): string[] {
  const isSecond = subject.type === 'account' ? signOf(amount) < 0 : source === 'movement';
  return [...(isSecond ? ['', money(negate(amount))] : [money(amount), '']), money(balance)];
}

type Side = [name: 'earned' | 'money_in' | 'agreed' | 'total' | 'paid' | 'money_out' | 'collected', total: Money];

function sidesOf(totals: StatementTotals): Side[] {
  if ('earned' in totals)
    return [
      ['earned', add(totals.earned, totals.adjusted)],
      ['paid', totals.paid],
    ];
  // The others have these two alone, in this order.
  return Object.entries(totals) as Side[];
}

/** `isWhole` says that the list holds every line of the statement's period. */
export function lineColumns({ t, money }: Locale, statement: Statement, isWhole: boolean): ListColumns {
  // A cash book's balance stands right above its headings.
  const balance = 'money_in' in statement.totals ? undefined : statement.closing_balance;
  const columns = [
    ...sidesOf(statement.totals).map(([name, total]) => ({ title: t(`statement.totals.${name}`), total })),
    { title: t('statement.balance'), total: balance },
  ];
  return {
    title: t('common.description'),
    columns: columns.map(({ title, total }) => ({ title, total: isWhole && total ? money(total) : undefined })),
  };
}
