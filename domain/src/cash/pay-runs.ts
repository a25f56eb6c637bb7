import * as z from 'zod';
import { view, type Access } from '../access/permissions';
import { out } from '../api/fields';
import { pageOf, paging, route } from '../api/route';
import { statementLine } from '../statements/contract';

const access: Access = { allOf: [view('cash'), view('staff')] };

const run = z.object({
  id: out.id,
  up_to: out.day,
  date: out.day,
  account_name: out.text,
  count: out.count,
  total: out.money,
});
export type PayRun = z.output<typeof run>;

const payment = z.object({
  id: out.id.meta({ description: "The movement's id" }),
  staff_id: out.id,
  name: out.text,
  iban: out.text.nullable(),
  date: out.day,
  amount: out.money,
});
export type RunPayment = z.output<typeof payment>;

const wholeRun = run.extend({ payments: z.array(payment) });
export type WholePayRun = z.output<typeof wholeRun>;

const slip = payment.extend({
  brought_forward: out.money,
  lines: z
    .array(statementLine.pick({ date: true, kind: true, description: true, amount: true, entry: true, movement: true }))
    .meta({ description: 'Days and adjustments up to the cut-off, and the payments before this one' }),
  left: out.money.meta({ description: 'Owed for the days up to the cut-off once this payment was made' }),
});
export type Slip = z.output<typeof slip>;

const slips = z.object({
  from: out.day.meta({
    description: "The day after the last earlier cut-off, or else the first of the cut-off's month",
  }),
  to: out.day,
  items: z.array(slip),
});
export type Slips = z.output<typeof slips>;

export const payRunRoutes = {
  list: route({
    method: 'GET',
    path: '/pay-runs',
    summary: 'List the pay days that still have payments, newest first',
    access,
    query: z.object(paging),
    response: pageOf(run),
  }),
  get: route({
    method: 'GET',
    path: '/pay-runs/:id',
    summary: 'Read a pay day with its payments as they now stand',
    access,
    response: wholeRun,
  }),
  slips: route({
    method: 'GET',
    path: '/pay-runs/:id/slips',
    summary: "Read a pay day's slips, one a person",
    access,
    response: slips,
  }),
};
