import * as z from 'zod';
import { edit, view } from '../access/permissions';
import {
  bulkRows,
  day,
  fails,
  id,
  limits,
  longText,
  money,
  name,
  optionalText,
  out,
  quantity,
  shortText,
} from '../api/fields';
import { changesTo, crudRoutes, effectiveDate, idFilters, pageOf, paging, route } from '../api/route';

const client = z.object({
  id: out.id,
  name: out.text,
  phone: out.text.nullable(),
  tax_no: out.text.nullable(),
  balance: out.money,
  receivable: out.money.meta({ description: 'The sum of the projects that have money to collect' }),
  received_ahead: out.money.meta({ description: 'The sum of the others. `balance` is the difference' }),
  version: out.count,
});
export type Client = z.output<typeof client>;

const clientFields = { name, phone: optionalText.optional(), tax_no: optionalText.optional() };

export const clientRoutes = crudRoutes({
  path: '/clients',
  noun: 'a client',
  readers: view('taken'),
  writers: edit('taken'),
  row: client,
  filters: {},
  create: z.strictObject(clientFields),
  update: changesTo(clientFields),
});

export const projectStatuses = ['offer', 'active', 'done', 'cancelled'] as const;

const project = z.object({
  id: out.id,
  client_id: out.id.nullable(),
  client_name: out.text.nullable(),
  name: out.text,
  status: z.enum(projectStatuses),
  start_date: out.day.nullable(),
  total: out.hiddenMoney,
  collected: out.hiddenMoney,
  balance: out.hiddenMoney,
  version: out.count,
});
export type Project = z.output<typeof project>;

const projectFields = { client_id: id, name, status: z.enum(projectStatuses).optional(), start_date: day.nullish() };

export const projectRoutes = crudRoutes({
  path: '/taken-projects',
  noun: 'a taken project',
  readers: view('taken', 'given', 'timesheet'),
  writers: edit('taken'),
  row: project,
  filters: idFilters('client_id'),
  create: z.strictObject(projectFields),
  update: changesTo({ ...projectFields, ...effectiveDate }),
});

const workItem = z.object({
  id: out.id,
  project_id: out.id,
  description: out.text,
  unit: out.text,
  quantity: out.text,
  unit_price: out.hiddenMoney,
  total: out.hiddenMoney,
  date: out.day,
  contractor_names: z.array(out.text).nullable().meta({ description: 'Who does it. Null without `given`' }),
  version: out.count,
});
export type WorkItem = z.output<typeof workItem>;

const workItemFields = {
  description: longText.min(1),
  unit: shortText,
  quantity,
  unit_price: money,
  date: day.optional(),
};

export const workItemRoutes = crudRoutes({
  path: '/work-items',
  noun: 'a work item',
  readers: view('taken', 'given'),
  writers: edit('taken'),
  row: workItem,
  filters: idFilters('project_id'),
  create: z.strictObject({ project_id: id, ...workItemFields }),
  update: changesTo({ ...workItemFields, ...effectiveDate }),
});

export const newWorkItem = z.strictObject(workItemFields);
export type NewWorkItem = z.output<typeof newWorkItem>;

export const addItemsRoute = route({
  method: 'POST',
  path: '/work-items/bulk',
  summary: 'Add many work items to a project in the given order, all or nothing',
  access: edit('taken'),
  body: z.strictObject({ project_id: id, items: bulkRows(newWorkItem) }),
  response: z.object({ items: z.array(workItem), change_id: out.text.meta({ description: 'Undoes this save' }) }),
  creates: true,
});

const offerLetter = z.object({
  id: out.id,
  project_id: out.id,
  number: out.text.meta({ examples: ['2027-001'] }),
  date: out.day,
  valid_until: out.day,
  terms: out.text,
  project_name: out.text,
  client: client.pick({ name: true, phone: true, tax_no: true }),
  lines: z.array(
    z.object({ description: out.text, unit: out.text, quantity: out.text, unit_price: out.money, total: out.money }),
  ),
  total: out.money,
});
export type OfferLetter = z.output<typeof offerLetter>;

const newOfferLetter = z
  .strictObject({ project_id: id, date: day, valid_until: day, terms: longText.default('') })
  .refine((letter) => letter.valid_until >= letter.date, fails('ends_before_start', 'valid_until'));
export type NewOfferLetter = z.output<typeof newOfferLetter>;

export const offerLetterRoutes = {
  list: route({
    method: 'GET',
    path: '/offer-letters',
    summary: 'List offer letters, the last issued first',
    access: view('taken'),
    query: z.object({ ...paging, ...idFilters('project_id') }),
    response: pageOf(offerLetter),
    rowBytes: limits.letterBytes,
  }),
  create: route({
    method: 'POST',
    path: '/offer-letters',
    summary: "Issue an offer letter with the year's next number and the project's items as they stand",
    access: edit('taken'),
    body: newOfferLetter,
    response: offerLetter,
    creates: true,
  }),
};
