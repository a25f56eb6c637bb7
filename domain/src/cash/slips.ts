import * as z from 'zod';
import { viewOrOwn } from '../access/permissions';
import { out } from '../api/fields';
import { pageOf, paging, route } from '../api/route';
import { subtract, sum, type Money } from '../money/decimal';
import { statementLine } from '../statements/contract';
import { workedDays } from '../timesheet/rules';
import { payRunReaders, runPayment } from './pay-runs';

const line = statementLine
  .pick({ date: true, kind: true, description: true, amount: true, entry: true, movement: true })
  .extend({
    late: z
      .literal(true)
      .optional()
      .meta({ description: 'A change behind the starting slip. `amount` is the difference' }),
    change: z.enum(['added', 'changed', 'deleted']).optional().meta({ description: 'On a late line' }),
  });
export type SlipLine = z.output<typeof line>;

const slip = runPayment.extend({
  from: out.day.meta({ description: "The day after the starting slip's cut-off, or else the first of the month" }),
  to: out.day,
  brought_forward: out.money.meta({ description: 'What the starting slip left' }),
  lines: z.array(line).meta({
    description: 'Days, adjustments and payments since the starting slip, up to the cut-off and this payment',
  }),
  left: out.money.meta({ description: 'Owed for the days up to the cut-off once this payment was made' }),
  balance: out.money.nullable().meta({ description: 'The whole balance that day, where it was not `left`' }),
  payment_now: z
    .object({ date: out.day.nullable(), amount: out.money })
    .nullable()
    .meta({ description: 'The payment as it stands, if it has changed since. One that has gone has no date' }),
});
export type Slip = z.output<typeof slip>;

const runSlips = z.object({
  from: out.day.meta({ description: "The earliest of the slips' own" }),
  to: out.day,
  items: z.array(slip),
});
export type Slips = z.output<typeof runSlips>;

export const slipRoutes = {
  ofRun: route({
    method: 'GET',
    path: '/pay-runs/:id/slips',
    summary: "Read a pay day's slips, one a person, as they were when it was paid",
    access: payRunReaders,
    response: runSlips,
  }),
  ofPerson: route({
    method: 'GET',
    path: '/staff/:id/slips',
    summary: "List a person's slips, newest first",
    access: viewOrOwn('staff'),
    query: z.object(paging),
    response: pageOf(slip),
  }),
};

/** Brought forward + earned + adjusted + late − paid = left. */
export type SlipSummary = Record<'earned' | 'adjusted' | 'late' | 'paid', Money> & { days: number };

export function summaryOf({ lines, amount }: Slip): SlipSummary {
  const total = (counted: SlipLine[]): Money => sum(counted.map((each) => each.amount));
  const own = lines.filter(({ late }) => !late);
  return {
    days: workedDays(own.flatMap(({ entry }) => entry ?? [])),
    earned: total(own.filter(({ entry }) => entry)),
    adjusted: total(own.filter(({ entry, movement }) => !entry && !movement)),
    late: total(lines.filter(({ late }) => late)),
    paid: subtract(amount, total(own.filter(({ movement }) => movement))),
  };
}
