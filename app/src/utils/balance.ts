import type { PaymentKind } from '@timesheet/domain/cash/rules';
import { absolute, signOf, type Money } from '@timesheet/domain/money/decimal';
import type { Locale } from './locale';

interface WordedBalance {
  /** "Owed", "Paid ahead" or "Settled". */
  word: string;
  /** Without a sign. */
  amount: string;
  /** Both together: "Owed ₺1,500.00". */
  text: string;
  isAhead: boolean;
}

/** A balance in words, so that its meaning never rests on a sign or a colour. */
export function wordBalance({ t, money }: Locale, balance: Money, kind: PaymentKind = 'staff_payment'): WordedBalance {
  const sign = signOf(balance);
  const side = kind === 'collection' ? 'client' : 'payee';
  const word = sign === 0 ? t('balance.settled') : t(`balance.${side}.${sign > 0 ? 'owed' : 'ahead'}`);
  const amount = money(absolute(balance));
  return { word, amount, text: sign === 0 ? word : `${word} ${amount}`, isAhead: sign < 0 };
}
