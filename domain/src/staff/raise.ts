import * as z from 'zod';
import { edit } from '../access/permissions';
import { bulkRows, day, id, money, out } from '../api/fields';
import { route } from '../api/route';
import { add, scale, signOf, toUnits, type Money } from '../money/decimal';
import { expectedTotal } from './contract';

const newWage = z.strictObject({
  staff_id: id,
  amount: money,
  expected_amount: money.optional().meta({ description: 'The wage that applied on the date; another one gets 409' }),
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
  summary: 'Give many people a new wage from one date, all or nothing',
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
