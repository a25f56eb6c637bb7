import { add, negate, signOf, subtract, zero, type Money } from '../money/decimal';
import { usualDirection, type Direction, type MovementKind } from './rules';

/** What a movement does to balances. A transfer is one leg, with the other leg's account. */
export interface Flow {
  kind: MovementKind;
  direction: Direction;
  amount: Money;
  cash_account_id: string | null;
  other_account_id?: string | null;
  already_counted?: boolean | null;
}

/** A new movement has no `before`, and a deleted one no `after`. */
export interface FlowChange {
  before?: Flow;
  after?: Flow;
}

function cashInto(accountId: string, flow: Flow | undefined): Money {
  if (!flow || flow.already_counted) return zero;
  const amount = flow.direction === 'in' ? flow.amount : negate(flow.amount);
  return subtract(
    flow.cash_account_id === accountId ? amount : zero,
    flow.other_account_id === accountId ? amount : zero,
  );
}

function settledBy(flow: Flow | undefined): Money {
  if (!flow) return zero;
  return flow.direction === usualDirection(flow.kind) ? flow.amount : negate(flow.amount);
}

export interface AccountEffect<Account> {
  account: Account;
  after: Money;
  /** The change lowers the account and leaves it below zero. */
  overdraws: boolean;
}

/** The accounts whose balances the change moves. */
export function accountEffects<Account extends { id: string; balance: Money }>(
  accounts: readonly Account[],
  { before, after }: FlowChange,
): AccountEffect<Account>[] {
  return accounts.flatMap((account) => {
    const by = subtract(cashInto(account.id, after), cashInto(account.id, before));
    const balance = add(account.balance, by);
    return signOf(by) === 0 ? [] : [{ account, after: balance, overdraws: signOf(by) < 0 && signOf(balance) < 0 }];
  });
}

/** What is left between the company and the other party once the change is made. */
export const partyBalanceAfter = (balance: Money, { before, after }: FlowChange): Money =>
  subtract(add(balance, settledBy(before)), settledBy(after));
