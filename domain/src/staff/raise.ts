import * as z from 'zod';
import { edit } from '../access/permissions';
import { bulkRows, day, id, money, out } from '../api/fields';
import { route } from '../api/route';
import { addDays, type Day } from '../calendar/dates';
import { add, scale, signOf, subtract, toCents, toUnits, type Money } from '../money/decimal';
import { expectedTotal, type Wage } from './contract';
import { wageOn } from './rules';

const laterWage = z.strictObject({ id, amount: money, expected_amount: money.optional() });
export type LaterWage = z.output<typeof laterWage>;

const newWage = z.strictObject({
  staff_id: id,
  amount: money,
  expected_amount: money.optional().meta({ description: 'The wage that applied on the date; another one gets 409' }),
  later: bulkRows(laterWage).optional().meta({ description: "New amounts for the person's wages after the date" }),
});
export type NewWage = z.output<typeof newWage>;

function checkPeople(wages: NewWage[], context: z.RefinementCtx): void {
  const seen = new Set<string>();
  wages.forEach(({ staff_id }, index) => {
    if (seen.has(staff_id))
      context.addIssue({ code: 'custom', message: 'duplicate_person', path: [index, 'staff_id'] });
    seen.add(staff_id);
  });
}

const raiseResult = z.object({
  written: out.count,
  changed: out.count.meta({ description: 'How many saved days were repriced' }),
  old_total: out.money,
  new_total: out.money,
  change_id: out.text.optional().meta({ description: 'Undoes the wages and the repricing. A preview has none' }),
});
export type RaiseResult = z.output<typeof raiseResult>;

export const raiseRoute = route({
  method: 'POST',
  path: '/wages/bulk',
  summary: 'Give many people a new wage from one date, all or nothing. It never replaces a first wage',
  access: edit('staff'),
  body: z.strictObject({
    from: day,
    wages: bulkRows(newWage).superRefine(checkPeople),
    reprice: z.boolean().default(false).meta({ description: 'Also reprices the open days that the new wages cover' }),
    preview: z.boolean().default(false).meta({ description: 'Answers the same, and saves nothing' }),
    expected_total: expectedTotal,
  }),
  response: raiseResult,
});

export type RaiseKind = 'percent' | 'amount';

/** A wage after a raise, rounded once, half up. A percentage has at most three decimals. Nothing if it would fall below zero. */
export function raised(wage: Money, kind: RaiseKind, by: string): Money | undefined {
  if (kind === 'amount') return signOf(add(wage, by)) < 0 ? undefined : add(wage, by);
  const share = 100_000n + toUnits(by, 3);
  return share < 0n ? undefined : scale(wage, share, 100_000n);
}

/** How one person's wages stand around a raise's date. */
export interface WagesAround {
  /** The wage of the day before, which the raise applies to. */
  base: Money;
  /** The wage of the date itself. */
  standing: Money;
  /** A wage already starts on the date, and the raise takes its place. */
  hasOwn: boolean;
  later: Wage[];
}

/** Takes a person's wages in date order. */
export function wagesAround(wages: readonly Wage[], from: Day): WagesAround | undefined {
  const [before, standing] = [wageOn(wages, addDays(from, -1)), wageOn(wages, from)];
  if (!before || !standing) return undefined;
  const later = wages.slice(wages.indexOf(standing) + 1);
  return { base: before.amount, standing: standing.amount, hasOwn: standing !== before, later };
}

/**
 * Later wages rise as the wage before them does, by `by` or by what the user typed in its place. They stay where a wage
 * already starts on the date, since they may have risen with that one, and are then listed only to be repriced.
 */
export function raisedLater(
  { base, hasOwn, later }: WagesAround,
  amount: Money,
  kind: RaiseKind,
  by: string | undefined,
): LaterWage[] {
  function follow(wage: Money): Money | undefined {
    if (by && raised(base, kind, by) === amount) return raised(wage, kind, by);
    return kind === 'percent' && signOf(base) > 0
      ? scale(wage, toCents(amount), toCents(base))
      : raised(wage, 'amount', subtract(amount, base));
  }
  return later.map((wage) => ({
    id: wage.id,
    amount: hasOwn ? wage.amount : (follow(wage.amount) ?? amount),
    expected_amount: wage.amount,
  }));
}
