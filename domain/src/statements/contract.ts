import * as z from 'zod';
import { view, viewOrOwn, type Access } from '../access/permissions';
import { out } from '../api/fields';
import { pageOf, paging, period, route } from '../api/route';

const line = z.object({
  id: out.id,
  date: out.day,
  kind: out.text,
  description: out.text,
  amount: out.money,
  balance: out.money,
});
export type StatementLine = z.output<typeof line>;

const query = z.object({ ...paging, ...period });
const statement = pageOf(line).extend({ opening_balance: out.money, closing_balance: out.money });
export type Statement = z.output<typeof statement>;

export interface StatementRoute {
  method: 'GET';
  path: `${string}/:id/statement`;
  summary: string;
  access: Access;
  query: typeof query;
  response: typeof statement;
}

const statementOf = (path: string, noun: string, access: Access): StatementRoute =>
  route({
    method: 'GET',
    path: `${path}/:id/statement`,
    summary: `Read the statement of ${noun}`,
    access,
    query,
    response: statement,
  });

export const statementRoutes = {
  staff: statementOf('/staff', 'a staff member', viewOrOwn('staff')),
  account: statementOf('/cash-accounts', 'a cash account', view('cash')),
  contractor: statementOf('/contractors', 'a contractor', view('given')),
  client: statementOf('/clients', 'a client', view('taken')),
  project: statementOf('/taken-projects', 'a taken project', view('taken')),
};
