import * as z from 'zod';
import { edit, orHolder } from '../access/permissions';
import { balance, day, id, out, signedMoney } from '../api/fields';
import { crudRoutes, idFilters, period } from '../api/route';
import { countPlace } from './contract';
import { movementKinds } from './rules';

const count = countPlace.extend({
  id: out.id,
  cash_account_id: out.id,
  balance: out.money.meta({ description: 'What the account really held' }),
  first_difference: out.money,
  created_by: out.id.nullable(),
  created_by_name: out.text.nullable(),
  created_at: out.instant,
  version: out.count,
});
export type CashCount = z.output<typeof count>;

const change = z.object({
  at: out.instant,
  changed_by_name: out.text.nullable(),
  action: z.enum(['create', 'update', 'delete']),
  kind: z.enum([...movementKinds, 'opening', 'count']),
  row_id: out.id,
  date: out.day.nullable(),
  amount: out.money.meta({ description: 'What it added to the difference' }),
});
export type CountChange = z.output<typeof change>;

const { list, get, create, remove } = crudRoutes({
  path: '/cash-counts',
  noun: 'a count of a cash account',
  readers: orHolder('view', 'cash'),
  writers: edit('cash'),
  row: count,
  filters: { ...idFilters('cash_account_id'), ...period },
  create: z.strictObject({
    cash_account_id: id,
    date: day,
    balance: signedMoney,
    expected_balance: balance
      .optional()
      .meta({ description: "The account's balance at the end of that day, or now, as the form saw it" }),
  }),
  update: z.never(),
});

export const countRoutes = {
  list,
  get: {
    ...get,
    response: count.extend({
      changes: z.array(change).meta({ description: 'What has changed behind it, oldest first. Empty without `cash`' }),
    }),
  },
  create: { ...create, response: count.extend({ change_id: out.text.meta({ description: 'Undoes this save' }) }) },
  remove,
};
