import type { PaymentKind } from '@timesheet/domain/cash/rules';
import { absolute, signOf, sum, type Money } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { wordBalance } from '@/utils/balance';
import type { Locale } from '@/utils/locale';
import type { ListColumns } from './Columns';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  remark?: string;
  balance: Money;
  /** Whose balance it is, which picks its words. */
  kind: PaymentKind;
  /** In a list with columns: the figures that stand before the balance's two. */
  cells?: readonly string[] | false;
  onPress(): void;
}

/** A person, contractor or client in a list, with their balance in words. */
export function BalanceRow({ balance, kind, cells, ...row }: Props): ReactElement {
  const { word, amount, isAhead } = wordBalance(useLocale().brief, balance, kind);
  const color = isAhead ? 'orange' : signOf(balance) === 0 ? 'muted' : 'text';
  const sides = isAhead ? ['', amount] : [amount, ''];
  return <ListRow {...row} cells={cells && [...cells, ...sides]} value={amount} valueNote={word} valueColor={color} />;
}

/** What is owed and what is paid ahead are added up apart, as on Home. */
export function balanceColumns({ t, money }: Locale, balances: Money[]): ListColumns['columns'] {
  const totalOf = (sign: number): string =>
    money(absolute(sum(balances.filter((balance) => signOf(balance) === sign))));
  return [
    { title: t('balance.payee.owed'), total: totalOf(1) },
    { title: t('balance.payee.ahead'), total: totalOf(-1) },
  ];
}
