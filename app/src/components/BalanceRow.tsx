import type { PaymentKind } from '@timesheet/domain/cash/rules';
import { signOf, type Money } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { wordBalance } from '@/utils/balance';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  remark?: string;
  balance: Money;
  /** Whose balance it is, which picks its words. */
  kind: PaymentKind;
  onPress(): void;
}

/** A person, contractor or client in a list, with their balance in words. */
export function BalanceRow({ balance, kind, ...row }: Props): ReactElement {
  const { word, amount, isAhead } = wordBalance(useLocale(), balance, kind);
  const color = isAhead ? 'orange' : signOf(balance) === 0 ? 'muted' : 'text';
  return <ListRow {...row} value={amount} valueNote={word} valueColor={color} />;
}
