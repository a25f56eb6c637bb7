import * as z from 'zod';
import { edit, view } from '../access/permissions';
import { day, id, longText, money, name, optionalText, out, shortText } from '../api/fields';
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
  description: out.text,
  agreed_amount: out.money,
  paid: out.money,
  balance: out.money,
  date: out.day,
  status,
  version: out.count,
});
export type Assignment = z.output<typeof assignment>;

const assignmentFields = {
  contractor_id: id,
  description: longText.min(1),
  agreed_amount: money,
  date: day.optional(),
  status: status.optional(),
  taken_project_id: id.nullish(),
  work_item_id: id.nullish(),
};

export const assignmentRoutes = crudRoutes({
  path: '/assignments',
  noun: 'an assignment',
  readers: view('given'),
  writers: edit('given'),
  row: assignment,
  filters: { ...idFilters('contractor_id', 'taken_project_id', 'work_item_id'), status: status.optional() },
  create: z.strictObject(assignmentFields),
  update: changesTo(assignmentFields),
});

const givenProject = z.object({
  ...whoAndWhere,
  ...totals,
  jobs: out.count,
  jobs_done: out.count,
  status: status.nullable(),
});
export type GivenProject = z.output<typeof givenProject>;

export const givenProjectRoutes = {
  list: route({
    method: 'GET',
    path: '/given-projects',
    summary: 'List one row for each project and contractor',
    access: view('given'),
    query: z.object({ ...paging, ...idFilters('contractor_id', 'taken_project_id'), status: status.optional() }),
    response: pageOf(givenProject),
  }),
};
