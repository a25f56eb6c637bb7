import { movementKinds } from '../cash/rules';
import { add, type Money } from '../money/decimal';
import { adjustmentKinds } from '../staff/contract';

export const lineSources = [
  'entry',
  'movement',
  'adjustment',
  'account',
  'count',
  'assignment',
  'work_item',
  'project',
] as const;
export const lineKinds = [
  'entry',
  ...adjustmentKinds,
  ...movementKinds,
  'count',
  'assignment',
  'revision',
  'work_item',
  'cancellation',
  'resumption',
] as const;

export type LineKind = (typeof lineKinds)[number];

export const isLineKind = (kind: string): kind is LineKind => lineKinds.some((known) => known === kind);

interface Whole {
  opening_balance: Money;
  closing_balance: Money;
  items: readonly { amount: Money; balance: Money }[];
}

/** Whether each line, oldest first, follows from the one before, and the last gives the closing balance. */
export const addsUp = ({ opening_balance, closing_balance, items }: Whole): boolean =>
  items.every(({ amount, balance }, index) => add(items[index - 1]?.balance ?? opening_balance, amount) === balance) &&
  (items.at(-1)?.balance ?? opening_balance) === closing_balance;
