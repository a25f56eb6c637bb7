import { greater, lesser, negate, signOf, subtract, zero, type Money } from '../money/decimal';

/** What is left to pay, and for measured work what its progress has earned and is not paid yet. */
export interface Debt {
  balance: Money;
  due?: Money | null;
  /** What has been paid for it, and so can come back. */
  paid?: Money;
}

export interface Payment {
  party: Debt;
  /** The job or project that the payment names. */
  work?: Debt;
  /** What is due when no work is named. */
  dueOnAccount?: Money;
  /** What can be paid without a warning, where that is not the balance: the rest of an offer. */
  expected?: Money;
  /** The money comes back from the party. */
  isBack: boolean;
  amount?: Money;
}

export interface Payable {
  /** The amount that settles the party, or the work if that is less. */
  all: Money;
  /** The part of it that is due now. */
  due: Money;
  /** By how much the typed amount passes each. */
  pastAll: Money;
  pastDue: Money;
}

/** What a payment form may offer, and what it warns of. No figure is below zero. */
export function payable({ party, work, dueOnAccount, expected, isBack, amount = zero }: Payment): Payable {
  const past = (limit: Money): Money => greater(subtract(amount, limit), zero);
  if (isBack) {
    const ahead = greater(negate(work && signOf(work.balance) < 0 ? work.balance : party.balance), zero);
    const paid = (work ?? party).paid;
    return { all: ahead, due: ahead, pastAll: paid ? past(greater(paid, zero)) : zero, pastDue: zero };
  }
  const all = greater(expected ?? lesser(party.balance, (work ?? party).balance), zero);
  const dueForWork = work ? work.due : dueOnAccount;
  const due = dueForWork && party.due ? greater([dueForWork, party.due, all].reduce(lesser), zero) : all;
  return { all, due, pastAll: past(all), pastDue: past(due) };
}
