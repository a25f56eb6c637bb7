import * as z from 'zod';
import { view } from '../access/permissions';
import { day, out } from '../api/fields';
import { route } from '../api/route';

const balances = z
  .array(z.object({ id: out.id, name: out.text, balance: out.money }))
  .nullable()
  .meta({ description: 'Null when the member may not see them' });

const closingBalances = z.object({ staff: balances, contractors: balances, projects: balances, accounts: balances });
export type ClosingBalances = z.output<typeof closingBalances>;

export const closingBalancesRoute = route({
  method: 'GET',
  path: '/closing-balances',
  summary: 'Read the balance of every person, contractor, taken project and account at the end of a day',
  access: view('staff', 'given', 'taken', 'cash'),
  query: z.object({ date: day.optional().meta({ description: 'Today, if left out' }) }),
  response: closingBalances,
});
