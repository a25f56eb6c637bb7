import * as z from 'zod';
import { view } from '../access/permissions';
import { day, out } from '../api/fields';
import { route } from '../api/route';

const balance = z.object({
  id: out.id,
  name: out.text,
  balance: out.money,
  in_books: z.boolean().meta({ description: 'It has a balance or a line by then' }),
});
const hidden = { description: 'Null when the member may not see them' };
const balances = z.array(balance).nullable().meta(hidden);
const person = balance.extend({
  daily_wage: out.money.nullable().meta({ description: 'On that day, for someone who has an entry by then' }),
});

const closingBalances = z.object({
  staff: z.array(person).nullable().meta(hidden),
  contractors: balances,
  projects: balances,
  accounts: balances,
});
export type ClosingBalances = z.output<typeof closingBalances>;

export const closingBalancesRoute = route({
  method: 'GET',
  path: '/closing-balances',
  summary: 'Read the balance of every person, contractor, taken project and account at the end of a day',
  access: view('staff', 'given', 'taken', 'cash'),
  query: z.object({ date: day.optional().meta({ description: 'Today, if left out' }) }),
  response: closingBalances,
});
