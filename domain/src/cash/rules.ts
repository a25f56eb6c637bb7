import type { Module } from '../access/permissions';
import { add, greater, subtract, zero, type Money } from '../money/decimal';

export const paymentKinds = ['staff_payment', 'contractor_payment', 'collection'] as const;
export const movementKinds = [...paymentKinds, 'other_income', 'other_expense', 'transfer'] as const;
export const directions = ['in', 'out'] as const;
export const expenseCategories = ['materials', 'machines', 'fuel', 'food', 'transport', 'other'] as const;
export const accountTypes = ['cash', 'bank'] as const;

/** A movement with another party, whose balance it changes. */
export type PaymentKind = (typeof paymentKinds)[number];
export type MovementKind = (typeof movementKinds)[number];
export type ExpenseCategory = (typeof expenseCategories)[number];
export type Direction = (typeof directions)[number];

export const isPaymentKind = (kind: MovementKind): kind is PaymentKind => paymentKinds.some((known) => known === kind);

/** Writing a payment needs `cash` edit and at least view on this module. */
export const partyModules: Record<PaymentKind, Module> = {
  staff_payment: 'staff',
  contractor_payment: 'given',
  collection: 'taken',
};

/** The way that a kind's money normally goes. Money that comes back is the same kind in the other direction. */
export const usualDirection = (kind: MovementKind): Direction =>
  kind === 'collection' || kind === 'other_income' ? 'in' : 'out';

/** Whether the other party's balance is no longer the one that a payment was decided on. */
export function hasMoved(
  { expected_balance, expected_earned }: { expected_balance?: Money; expected_earned?: Money },
  { balance, earned }: { balance: Money; earned?: Money | null },
): boolean {
  const newDays = earned && expected_earned ? greater(subtract(earned, expected_earned), zero) : zero;
  return expected_balance !== undefined && add(expected_balance, newDays) !== balance;
}
