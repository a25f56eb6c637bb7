import type { Day } from '../calendar/dates';
import { add, negate, signOf, subtract, zero, type Money } from '../money/decimal';
import type { CashAccount, CountPlace } from './contract';
import { usualDirection, type Direction, type MovementKind } from './rules';

/** What a movement does to balances. A transfer is one leg, with the other leg's account. */
export interface Flow {
  kind: MovementKind;
  direction: Direction;
  amount: Money;
  cash_account_id: string | null;
  other_account_id?: string | null;
  date: Day;
  already_counted?: boolean | null;
  other_counted?: boolean;
  before_count?: boolean;
  /** Of a saved one. */
  place?: number;
}

/** A new movement has no `before`, and a deleted one no `after`. */
export interface FlowChange {
  before?: Flow;
  after?: Flow;
}

type Account = Pick<CashAccount, 'id' | 'balance' | 'added_on' | 'last_count'>;

export function standsBefore({ date, before_count, place = Infinity }: Flow, count: CountPlace): boolean {
  if (date !== count.date) return date < count.date;
  return count.at_day_end || before_count === true || place < count.place;
}

/** What a movement adds to an account's book, apart from what its opening balance already includes. */
function movedInto(account: Account, flow: Flow | undefined): Money {
  if (!flow) return zero;
  const isCounted = (flow.already_counted || flow.other_counted) && flow.date <= account.added_on;
  if (isCounted) return zero;
  const amount = flow.direction === 'in' ? flow.amount : negate(flow.amount);
  return subtract(
    flow.cash_account_id === account.id ? amount : zero,
    flow.other_account_id === account.id ? amount : zero,
  );
}

const isBehindCount = ({ last_count }: Account, flow: Flow | undefined): boolean =>
  Boolean(flow && last_count && standsBefore(flow, last_count));

const cashInto = (account: Account, flow: Flow | undefined): Money =>
  isBehindCount(account, flow) ? zero : movedInto(account, flow);

function settledBy(flow: Flow | undefined): Money {
  if (!flow) return zero;
  return flow.direction === usualDirection(flow.kind) ? flow.amount : negate(flow.amount);
}

export interface AccountEffect<Moved> {
  account: Moved;
  after: Money;
  /** The change lowers the account and leaves it below zero. */
  overdraws: boolean;
}

/** The accounts whose balances the change moves. */
export function accountEffects<Moved extends Account>(
  accounts: readonly Moved[],
  { before, after }: FlowChange,
): AccountEffect<Moved>[] {
  return accounts.flatMap((account) => {
    const by = subtract(cashInto(account, after), cashInto(account, before));
    const balance = add(account.balance, by);
    return signOf(by) === 0 ? [] : [{ account, after: balance, overdraws: signOf(by) < 0 && signOf(balance) < 0 }];
  });
}

/** The accounts in which a count takes up some of the change. */
export const accountsHeldByCount = <Held extends Account>(
  accounts: readonly Held[],
  { before, after }: FlowChange,
): Held[] =>
  accounts.filter((account) =>
    [before, after].some((flow) => isBehindCount(account, flow) && signOf(movedInto(account, flow)) !== 0),
  );

/** The counts whose differences the change moves. `counts` holds all from its earlier date on. */
export function countEffects<Count extends CountPlace & { cash_account_id: string }>(
  accounts: readonly Account[],
  counts: readonly Count[],
  { before, after }: FlowChange,
): { count: Count; after: Money }[] {
  return accounts.flatMap((account) => {
    const own = counts
      .filter((count) => count.cash_account_id === account.id)
      .sort((a, b) => a.date.localeCompare(b.date));
    const takenUp = (count: Count, flow: Flow | undefined): Money =>
      flow && own.find((one) => standsBefore(flow, one)) === count ? movedInto(account, flow) : zero;
    return own.flatMap((count) => {
      const by = subtract(takenUp(count, before), takenUp(count, after));
      return signOf(by) === 0 ? [] : [{ count, after: add(count.difference, by) }];
    });
  });
}

/** What is left between the company and the other party once the change is made. */
export const partyBalanceAfter = (balance: Money, { before, after }: FlowChange): Money =>
  subtract(add(balance, settledBy(before)), settledBy(after));
