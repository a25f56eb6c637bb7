import type { Day } from '../calendar/dates';
import { signOf } from '../money/decimal';
import type { CashAccount } from './contract';

/** How a form raises whether the account's opening balance already includes a movement. */
export type Counting = 'ask' | 'offer' | 'none';

export function countingFor({ added_on, opening_balance }: CashAccount, date: Day): Counting {
  if (date > added_on) return 'none';
  return date < added_on && signOf(opening_balance) !== 0 ? 'ask' : 'offer';
}

/** What the form saves for the user's answer. It is `null` while a question stands open. */
export const countedBy = (counting: Counting, answer: boolean | null): boolean | null =>
  counting === 'ask' ? answer : counting === 'offer' && answer === true;
