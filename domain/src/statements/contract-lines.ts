import * as z from 'zod';
import { view } from '../access/permissions';
import { out } from '../api/fields';
import { idFilters, pageOf, paging, period, route } from '../api/route';
import { statementLine } from './contract';

const contractLine = statementLine
  .pick({ id: true, date: true, kind: true, description: true, amount: true, source_id: true, project_id: true })
  .extend({
    subject_id: out.id.meta({ description: 'The contractor or the taken project whose statement it is on' }),
    quantity: out.text.nullable(),
    unit: out.text.nullable(),
    unit_price: out.money.nullable(),
  });
export type ContractLine = z.output<typeof contractLine>;

const linesOf = {
  method: 'GET',
  query: z.object({ ...paging, ...period, ...idFilters('source_id', 'project_id', 'subject_id') }),
  response: pageOf(contractLine),
} as const;

/** What was agreed, as the statements have it: each first amount and each later change at its own date. */
export const contractLineRoutes = {
  given: route({
    ...linesOf,
    path: '/assignment-lines',
    summary: "List the jobs and revisions on all contractors' statements, oldest first",
    access: view('given'),
  }),
  taken: route({
    ...linesOf,
    path: '/work-item-lines',
    summary: "List the work items, revisions and cancellations on all projects' statements, oldest first",
    access: view('taken'),
  }),
};
