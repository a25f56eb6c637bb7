import type { PaymentKind } from '@timesheet/domain/cash/rules';
import { absolute, signOf, sum, type Money } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { wordBalance } from '@/utils/balance';
import type { Locale } from '@/utils/locale';
import { ListRow } from './ListRow';
import type { TableColumn } from './Table';

interface Props {
  title: string;
  subtitle?: string;
  balance: Money;
  /** Whose balance it is, which picks its words. */
  kind: PaymentKind;
  onPress(): void;
}

/** A person, contractor or client in a list, with their balance in words. */
export function BalanceRow({ balance, kind, ...row }: Props): ReactElement {
  const { word, amount, isAhead } = wordBalance(useLocale().brief, balance, kind);
  const color = isAhead ? 'orange' : signOf(balance) === 0 ? 'muted' : 'text';
  return <ListRow dense {...row} value={amount} valueNote={word} valueColor={color} />;
}

/** What is owed and what is paid ahead stand, and are added up, apart, as on Home. Without `rows` there are no totals. */
export function balanceColumns<Row>(
  { t, money }: Locale,
  balanceOf: (row: Row) => Money,
  rows?: readonly Row[],
): TableColumn<Row>[] {
  return (['owed', 'ahead'] as const).map((side) => {
    const isOnSide = (balance: Money): boolean => signOf(balance) < 0 === (side === 'ahead');
    return {
      kind: 'money',
      title: t(`balance.payee.${side}`),
      text: (row) => isOnSide(balanceOf(row)) && money(absolute(balanceOf(row))),
      total: rows && money(absolute(sum(rows.map(balanceOf).filter(isOnSide)))),
    };
  });
}

/** A column of amounts, with their total if `rows` are the whole list. */
export const moneyColumn = <Row,>(
  { money }: Locale,
  title: string,
  amountOf: (row: Row) => Money,
  rows?: readonly Row[],
): TableColumn<Row> => ({
  kind: 'money',
  title,
  text: (row) => money(amountOf(row)),
  total: rows && money(sum(rows.map(amountOf))),
});
