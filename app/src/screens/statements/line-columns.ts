// The columns of a statement, which the screen and the files both take from here.
import { negate, signOf, type Money } from '@timesheet/domain/money/decimal';
import type { Statement, StatementLine } from '@timesheet/domain/statements/contract';
import type { TableColumn } from '@/components/Table';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import type { Subject } from './subject';
import { kindOf, wordLine } from './word-line';

const isMovement = ({ source }: StatementLine): boolean => source === 'movement';
const isOther = (line: StatementLine): boolean => !isMovement(line);

/** Each total of a statement, in order, with the lines that it counts. Those that lessen the balance come last. */
const counted = {
  earned: ({ source }) => source === 'entry',
  adjusted: ({ source }) => source === 'adjustment',
  agreed: isOther,
  total: isOther,
  money_in: ({ amount }) => signOf(amount) >= 0,
  paid: isMovement,
  collected: isMovement,
  money_out: ({ amount }) => signOf(amount) < 0,
} satisfies Record<string, (line: StatementLine) => boolean>;
type TotalName = keyof typeof counted;

const lessening: TotalName[] = ['paid', 'collected', 'money_out'];

export interface MoneyColumn {
  label: string;
  /** The period's total. */
  value: Money;
  /** A line stands in the column that counts it, so money that comes back lessens what was paid. */
  amountOf(line: StatementLine): Money | null;
}

/** Adjustments have a column only where there are any. */
export function moneyColumns({ t }: Locale, statement: Pick<Statement, 'totals' | 'items'>): MoneyColumn[] {
  const totals: Partial<Record<TotalName, Money>> = statement.totals;
  return (Object.keys(counted) as TotalName[]).flatMap((name): MoneyColumn[] => {
    const value = totals[name];
    if (value === undefined) return [];
    if (name === 'adjusted' && signOf(value) === 0 && !statement.items.some(counted.adjusted)) return [];
    const amountOf: MoneyColumn['amountOf'] = (line) =>
      counted[name](line) ? (lessening.includes(name) ? negate(line.amount) : line.amount) : null;
    return [{ label: t(`statement.totals.${name}`), value, amountOf }];
  });
}

function factColumns(locale: Locale, subject: Subject): TableColumn<StatementLine>[] {
  const { t } = locale;
  const isBook = subject.type === 'account';
  const described: TableColumn<StatementLine>[] = [
    { kind: 'date', title: t('common.date'), text: ({ date }) => locale.day(date) },
    {
      kind: 'main',
      title: t('common.description'),
      text(line) {
        const { title, detail } = wordLine(locale, subject, line, { hasFactColumns: isBook });
        return joinFacts(title, detail);
      },
    },
  ];
  if (!isBook) return described;
  return [
    ...described,
    {
      kind: 'fact',
      title: t('statement.kind'),
      text: (line) =>
        kindOf(locale, subject, { ...line, movement: line.movement && { ...line.movement, category: null } }),
    },
    { kind: 'fact', title: t('common.project'), text: (line) => line.project_name },
    {
      kind: 'word',
      title: t('cash.category'),
      text: ({ movement }) => movement?.category && t(`cash.categories.${movement.category}`),
    },
  ];
}

/** The balance has no total, since it stands right above the headings. */
export const lineColumns = (
  locale: Locale,
  subject: Subject,
  amounts: MoneyColumn[],
  hasTotals: boolean,
): TableColumn<StatementLine>[] => [
  ...factColumns(locale, subject),
  ...amounts.map(({ label, value, amountOf }): TableColumn<StatementLine> => ({
    kind: 'money',
    title: label,
    text(line) {
      const amount = amountOf(line);
      return amount && locale.money(amount);
    },
    total: hasTotals ? locale.money(value) : undefined,
  })),
  { kind: 'money', title: locale.t('statement.balance'), text: ({ balance }) => locale.money(balance) },
];
