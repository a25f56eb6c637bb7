import * as z from 'zod';
import { edit, view } from '../access/permissions';
import { bulkRows, day, id, longText, money, name, optionalText, out, shortText } from '../api/fields';
import { changesTo, crudRoutes, idFilters, pageOf, paging, route } from '../api/route';

const totals = { agreed: out.money, paid: out.money, balance: out.money };

const contractor = z.object({
  id: out.id,
  name: out.text,
  trade: out.text,
  phone: out.text.nullable(),
  ...totals,
  version: out.count,
});
export type Contractor = z.output<typeof contractor>;

const contractorFields = { name, trade: shortText, phone: optionalText.optional() };

export const contractorRoutes = crudRoutes({
  path: '/contractors',
  noun: 'a contractor',
  readers: view('given'),
  writers: edit('given'),
  row: contractor,
  filters: {},
  create: z.strictObject(contractorFields),
  update: changesTo(contractorFields),
});

export const assignmentStatuses = ['assigned', 'in_progress', 'done'] as const;
export type AssignmentStatus = (typeof assignmentStatuses)[number];
const status = z.enum(assignmentStatuses);

const whoAndWhere = {
  id: out.id,
  contractor_id: out.id,
  contractor_name: out.text,
  taken_project_id: out.id.nullable(),
  project_name: out.text.nullable(),
};

const assignment = z.object({
  ...whoAndWhere,
  work_item_id: out.id.nullable(),
  client_price: out.hiddenMoney,
  item_agreed: out.money.nullable().meta({ description: 'What all assignments of the same work item add up to' }),
  description: out.text,
  agreed_amount: out.money,
  paid: out.money.meta({ description: 'Only the payments that name this assignment' }),
  balance: out.money,
  left_to_pay: out.money.meta({ description: 'The balance, but never below zero or above what its project has left' }),
  date: out.day,
  status,
  version: out.count,
});
export type Assignment = z.output<typeof assignment>;

/** Stands for "no project" where a project's id is expected in a filter or a URL. */
export const noProject = 'none';

const workFilters = {
  ...idFilters('contractor_id'),
  taken_project_id: z.union([z.literal(noProject), id]).optional(),
  status: status.optional(),
  unpaid: z.literal('true').optional().meta({ description: 'Only work that still has something to pay' }),
};

const placeFields = { contractor_id: id, taken_project_id: id.nullish(), date: day.optional() };
const jobFields = {
  description: longText.min(1),
  agreed_amount: money,
  status: status.optional(),
  work_item_id: id.nullish(),
};
const assignmentFields = { ...placeFields, ...jobFields };

export const assignmentRoutes = {
  ...crudRoutes({
    path: '/assignments',
    noun: 'an assignment',
    readers: view('given'),
    writers: edit('given'),
    row: assignment,
    filters: { ...workFilters, ...idFilters('work_item_id') },
    create: z.strictObject(assignmentFields),
    update: changesTo(assignmentFields),
  }),
  createMany: route({
    method: 'POST',
    path: '/assignments/bulk',
    summary: 'Assign several jobs to one contractor, all or nothing',
    access: edit('given'),
    body: z.strictObject({ ...placeFields, jobs: bulkRows(z.strictObject(jobFields)) }),
    response: z.object({ items: z.array(assignment) }),
    creates: true,
  }),
};

const givenProject = z.object({
  ...whoAndWhere,
  ...totals,
  jobs: out.count,
  jobs_in_progress: out.count,
  jobs_done: out.count,
  first_jobs: z.array(out.text).meta({ description: 'How the first three descriptions begin' }),
  status: status.nullable(),
});
export type GivenProject = z.output<typeof givenProject>;

const givenTotals = z.object({ agreed: out.money, paid: out.money, owed: out.money, paid_ahead: out.money });
export type GivenTotals = z.output<typeof givenTotals>;

export const givenProjectRoutes = {
  list: route({
    method: 'GET',
    path: '/given-projects',
    summary: 'List one row for each project and contractor, newest first',
    access: view('given'),
    query: z.object({ ...paging, ...workFilters }),
    response: pageOf(givenProject).extend({
      totals: givenTotals.nullable().meta({ description: 'Of all rows that match, on the first page' }),
    }),
  }),
};
