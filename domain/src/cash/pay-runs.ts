import * as z from 'zod';
import { view, type Access } from '../access/permissions';
import { out } from '../api/fields';
import { pageOf, paging, route } from '../api/route';

export const payRunReaders: Access = { allOf: [view('cash'), view('staff')] };

const run = z.object({
  id: out.id,
  up_to: out.day,
  date: out.day,
  account_name: out.text,
  count: out.count,
  total: out.money,
});
export type PayRun = z.output<typeof run>;

export const runPayment = z.object({
  id: out.id.meta({ description: "The movement's id" }),
  staff_id: out.id,
  name: out.text,
  iban: out.text.nullable(),
  date: out.day,
  amount: out.money,
});

const standingPayment = runPayment.extend({
  cash_account_id: out.id,
  account_name: out.text,
  already_counted: z.boolean(),
});
export type RunPayment = z.output<typeof standingPayment>;

const wholeRun = run.extend({ payments: z.array(standingPayment) });
export type WholePayRun = z.output<typeof wholeRun>;

export const payRunRoutes = {
  list: route({
    method: 'GET',
    path: '/pay-runs',
    summary: 'List the pay days that still have payments, newest first',
    access: payRunReaders,
    query: z.object(paging),
    response: pageOf(run),
  }),
  get: route({
    method: 'GET',
    path: '/pay-runs/:id',
    summary: 'Read a pay day with its payments as they now stand',
    access: payRunReaders,
    response: wholeRun,
  }),
};
