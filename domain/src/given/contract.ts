import * as z from 'zod';
import { edit, view } from '../access/permissions';
import {
  bulkRows,
  day,
  description,
  fails,
  id,
  longText,
  money,
  name,
  optionalText,
  out,
  positiveMoney,
  quantity,
  shortText,
} from '../api/fields';
import {
  changesTo,
  crudRoutes,
  effectiveDate,
  idFilters,
  pageOf,
  paging,
  period,
  route,
  shortRows,
} from '../api/route';

const totals = { agreed: out.money, paid: out.money, balance: out.money };

/** The figures of paying for measured work. */
export const workDone = {
  done: out.money.meta({
    description:
      'Progress; a job marked Done in full, and a job with neither up to what was paid for it, or for a project with no progress',
  }),
  retention: out.money.meta({ description: 'Held from the progress of jobs that are not Done' }),
  due: out.money.nullable().meta({
    description:
      'Done less retention and paid; negative when paid ahead of the work, null if the contractor has no progress',
  }),
};

const leftToPay = out.money.meta({
  description: 'Its share of what the contractor is owed, after their money for the project and on account',
});

/** Over a contractor's projects, `left_to_pay` less `paid_ahead` adds up to their balance. */
export const projectShare = {
  left_to_pay: leftToPay,
  paid_ahead: out.money.meta({ description: 'Its share of what the contractor was paid beyond all their jobs' }),
};

const contractor = z.object({
  id: out.id,
  name: out.text,
  trade: out.text,
  phone: out.text.nullable(),
  ...totals,
  ...workDone,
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
  rowBytes: shortRows,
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

const terms = {
  agreed_amount: out.money,
  quantity: out.text.nullable(),
  unit_price: out.money.nullable().meta({ description: "The contractor's own" }),
};

const assignment = z.object({
  ...whoAndWhere,
  work_item_id: out.id.nullable(),
  client_price: out.hiddenMoney,
  item_agreed: out.money.nullable().meta({ description: 'What all assignments of the same work item add up to' }),
  description: out.text,
  ...terms,
  unit: out.text.nullable(),
  retention_percent: out.count,
  paid: out.money.meta({ description: 'Only the payments that name this assignment' }),
  balance: out.money,
  left_to_pay: leftToPay,
  progress: out.money.meta({ description: 'What its progress entries add up to' }),
  measured_quantity: out.text.nullable().meta({ description: 'Their quantities together, if each has one' }),
  ...workDone,
  earlier_terms: z
    .array(z.object({ until: out.day, ...terms }))
    .meta({ description: 'The terms that held before each revision, oldest first' }),
  date: out.day,
  status: status.meta({ description: 'A job with progress is at least `in_progress`' }),
  version: out.count,
});
export type Assignment = z.output<typeof assignment>;

/** Stands for "no project" where a project's id is expected in a filter or a URL. */
export const noProject = 'none';
export const projectOrNone = z.union([z.literal(noProject), id]);

const placeFilters = {
  ...idFilters('contractor_id'),
  taken_project_id: projectOrNone.optional(),
};

const workFilters = {
  ...placeFilters,
  status: status.optional(),
  unpaid: z.literal('true').optional().meta({ description: 'Only work that still has something to pay' }),
};

const placeFields = { contractor_id: id, taken_project_id: id.nullish(), date: day.optional() };
const jobFields = {
  description: longText.min(1),
  agreed_amount: money,
  quantity: quantity.nullish(),
  unit: optionalText.optional(),
  unit_price: money.nullish(),
  retention_percent: z
    .number(fails('invalid_number'))
    .min(0, fails('invalid_percent'))
    .max(100, fails('invalid_percent'))
    .multipleOf(0.01, fails('too_many_decimals'))
    .optional(),
  status: status.optional(),
  work_item_id: id.nullish(),
};
const newJob = z
  .strictObject({
    ...jobFields,
    agreed_amount: money.optional().meta({ description: 'Left out, it is the quantity times the unit price' }),
  })
  .refine(
    (job) => job.agreed_amount ?? (job.unit_price && (job.quantity ?? job.work_item_id)),
    fails('required', 'agreed_amount'),
  );
const assignmentFields = { ...placeFields, ...jobFields };

export const assignmentRoutes = {
  ...crudRoutes({
    path: '/assignments',
    noun: 'an assignment',
    readers: view('given'),
    writers: edit('given'),
    row: assignment,
    filters: {
      ...workFilters,
      ...idFilters('work_item_id'),
      ...period,
      paid: z.literal('true').optional().meta({ description: 'Only jobs that hold money paid for them by name' }),
    },
    create: newJob.safeExtend(placeFields),
    update: changesTo({ ...assignmentFields, ...effectiveDate }),
  }),
  createMany: route({
    method: 'POST',
    path: '/assignments/bulk',
    summary: 'Assign several jobs to one contractor, all or nothing',
    access: edit('given'),
    body: z.strictObject({ ...placeFields, jobs: bulkRows(newJob) }),
    response: z.object({ items: z.array(assignment) }),
    creates: true,
  }),
};

const progressEntry = z.object({
  id: out.id,
  assignment_id: out.id,
  job: out.text.meta({ description: "How the job's description begins" }),
  contractor_id: out.id,
  taken_project_id: out.id.nullable(),
  date: out.day,
  amount: out.money.meta({ description: 'The value of the work done since the last entry' }),
  quantity: out.text.nullable(),
  unit: out.text.nullable().meta({ description: "The job's" }),
  retention_percent: out.count.meta({ description: "The job's" }),
  description: out.text,
  version: out.count,
});
export type ProgressEntry = z.output<typeof progressEntry>;

const progressFields = {
  assignment_id: id,
  date: day.meta({ description: "An earlier one than the job's moves the job back to it" }),
  amount: positiveMoney,
  quantity: quantity.nullish().meta({ description: "Left out, it is the amount's share of the job's quantity" }),
  description,
  revise_to: money.optional().meta({
    description: "A new agreed amount from the entry's date. The job's quantity changes in step, so its price holds",
  }),
  expected_agreed: money.optional().meta({
    description: 'With `revise_to`: the amount that the sender saw agreed for that date. Any other is refused',
  }),
};
const expected_progress = money
  .optional()
  .meta({ description: "The job's `progress` as the sender saw it. Any other is refused" });

export const progressRoutes = crudRoutes({
  path: '/progress-entries',
  noun: 'a progress entry',
  readers: view('given'),
  writers: edit('given'),
  row: progressEntry,
  filters: { ...placeFilters, ...idFilters('assignment_id'), ...period },
  create: z.strictObject({ ...progressFields, expected_progress }),
  update: changesTo(progressFields),
});

const measuredJob = z.object({
  id: out.id,
  taken_project_id: out.id.nullable(),
  description: out.text,
  unit: out.text.nullable(),
  unit_price: out.money.nullable(),
  retention_percent: out.count,
  is_done: z.boolean(),
  earlier_quantity: out.text.nullable(),
  quantity: out.text.nullable().meta({ description: 'Measured in the period' }),
  total_quantity: out.text.nullable(),
  done: workDone.done,
  retention: workDone.retention,
});
export type MeasuredJobLine = z.output<typeof measuredJob>;

export const measuredJobsRoute = route({
  method: 'GET',
  path: '/contractors/:id/measured-jobs',
  summary: "List a contractor's jobs that have progress, as they stood at the end of a period",
  access: view('given'),
  query: z.object({ ...paging, ...period, taken_project_id: placeFilters.taken_project_id }),
  response: pageOf(measuredJob),
});

const givenProject = z.object({
  ...whoAndWhere,
  ...totals,
  ...projectShare,
  ...workDone,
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
    query: z.object({
      ...paging,
      ...workFilters,
      job_status: status.optional().meta({ description: 'Only rows with at least one job of this status' }),
    }),
    response: pageOf(givenProject).extend({
      totals: givenTotals.nullable().meta({ description: 'Of all rows that match, on the first page' }),
    }),
  }),
};
