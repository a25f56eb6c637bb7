import * as z from 'zod';
import { view, type Module } from '../access/permissions';
import { id, out } from '../api/fields';
import { pageOf, paging, route } from '../api/route';
import { expenseCategories } from '../cash/rules';
import { projectOrNone } from '../given/contract';

/** What stands between a contract and its margin, each with the module that shows it. */
export const costModules = {
  other_income: 'cash',
  labour: 'staff',
  contractors: 'given',
  expenses: 'cash',
} as const satisfies Record<string, Module>;
export type CostPart = keyof typeof costModules;

const costs = z.object({
  project_id: out.id.nullable().meta({ description: 'Null for the row of what has no project' }),
  contract: out.money,
  other_income: out.hiddenMoney,
  labour: out.hiddenMoney,
  contractors: out.hiddenMoney,
  expenses: out.hiddenMoney,
  categories: z.array(z.object({ category: z.enum(expenseCategories).nullable(), amount: out.money })).nullable(),
  margin: out.hiddenMoney,
});
export type ProjectCosts = z.output<typeof costs>;

const line = z.object({
  id: out.id,
  date: out.day,
  party_id: out.id.nullable().meta({ description: 'The person or the contractor' }),
  name: out.text.nullable(),
  description: out.text,
  amount: out.money.meta({ description: "What it adds to its part. For a split day, this project's share" }),
});
export type CostLine = z.output<typeof line>;

const project = projectOrNone.meta({ description: '`none` for what has no project' });

export const costRoutes = {
  list: route({
    method: 'GET',
    path: '/project-costs',
    summary: "List each project's contract, costs and margin, and then the costs that have no project",
    access: view('taken'),
    query: z.object({ ...paging, project_id: project.optional() }),
    response: pageOf(costs),
  }),
  lines: route({
    method: 'GET',
    path: '/project-costs/lines',
    summary: "List the rows behind one part of a project's costs, latest first",
    access: view('taken'),
    query: z.object({
      ...paging,
      project_id: project,
      party_id: id.optional(),
      part: z.enum(Object.keys(costModules) as [CostPart]),
      category: z.enum([...expenseCategories, 'none']).optional(),
    }),
    response: pageOf(line),
  }),
};
