import * as z from 'zod';
import { edit, view, viewOrOwn } from '../access/permissions';
import { bulkRows, day, fails, id, limits, month, optionalText, out, version } from '../api/fields';
import { changesTo, crudRoutes, idFilters, pageOf, pageSize, paging, period, route, shortRows } from '../api/route';
import { lengthInDays } from '../calendar/dates';
import { monthSheet } from './month-sheet';
import { dayTypes, isOvertimeAllowed, longestSaveInDays, overtimeRates, sitesOf } from './rules';

export const entry = z.object({
  id: out.id,
  staff_id: out.id,
  staff_name: out.text,
  date: out.day,
  day_type: z.enum(dayTypes),
  overtime_hours: out.count,
  overtime_rate: z.literal(overtimeRates),
  project_id: out.id.nullable(),
  project_name: out.text.nullable(),
  second_project_id: out.id.nullable(),
  second_project_name: out.text.nullable(),
  note: out.text.nullable(),
  wage_snapshot: out.hiddenMoney,
  amount: out.hiddenMoney,
  created_by: out.id.nullable(),
  created_by_name: out.text.nullable(),
  created_at: out.instant,
  version: out.count,
});
export type Entry = z.output<typeof entry>;

const markFields = {
  day_type: z.enum(dayTypes),
  overtime_hours: z.number().refine(isOvertimeAllowed, fails('overtime_range')).optional(),
  overtime_rate: z.literal(overtimeRates).optional(),
  project_id: id.nullish(),
  second_project_id: id.nullish().meta({ description: 'Takes half of a full or double day' }),
  note: optionalText.optional(),
};

const newEntry = z
  .strictObject({
    staff_id: id,
    date: day,
    ...markFields,
    replaces_version: version.optional().meta({
      description: 'Overwrites the standing entry only if it still has this version; else the day is skipped',
    }),
    replaces_id: id.optional().meta({
      description:
        'The entry that the sender saw on this day. No other is overwritten, and if none stands the save is refused',
    }),
  })
  .refine(
    (mark) => mark.day_type !== 'absent' || !mark.overtime_hours,
    fails('overtime_on_absent_day', 'overtime_hours'),
  )
  .refine(
    (mark) => !mark.second_project_id || sitesOf(mark).second_project_id !== null,
    fails('cannot_split_day', 'second_project_id'),
  );
export type NewEntry = z.output<typeof newEntry>;

function checkDates(entries: NewEntry[], context: z.RefinementCtx): void {
  const seen = new Set<string>();
  entries.forEach(({ staff_id, date }, index) => {
    if (seen.has(staff_id + date))
      context.addIssue({ code: 'custom', message: 'duplicate_day', path: [index, 'date'] });
    seen.add(staff_id + date);
  });
  const dates = entries.map(({ date }) => date).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  if (from && to && lengthInDays({ from, to }) > longestSaveInDays) context.addIssue('range_too_long');
}

/** One person on one day. `daily_wage` is what a save would pay: the standing entry's, else the one that applies. */
const personDay = z.object({
  id: out.id,
  staff_id: out.id,
  name: out.text,
  start_date: out.day,
  daily_wage: out.hiddenMoney,
  entry: entry.nullable(),
});
export type PersonDay = z.output<typeof personDay>;

const crewMember = personDay.extend({
  active: z.boolean(),
  usual_project_id: out.id.nullable().meta({
    description:
      'The active project that has most of their last three worked days before the date; in a tie, the latest',
  }),
  last_worked_on: out.day.nullable(),
});
export type CrewMember = z.output<typeof crewMember>;

const datedDay = personDay.extend({
  date: out.day,
  usual_project_id: out.id.nullable().meta({ description: "As in the crew of the period's first day" }),
});
export type DatedDay = z.output<typeof datedDay>;

const siteDay = z.object({
  project_id: out.id.nullable(),
  project_name: out.text.nullable(),
  entered: out.count,
  waiting: out.count.meta({ description: 'Those who usually work there and have no entry yet' }),
});
export type SiteDay = z.output<typeof siteDay>;

const missingSite = z.object({
  project_id: out.id,
  project_name: out.text,
  dates: z.array(out.day),
  people: out.count.meta({ description: 'How many of those who usually work there lack one of these days' }),
});
export type MissingSite = z.output<typeof missingSite>;

const lastChange = z.object({
  id: out.id,
  action: z.enum(['entered', 'changed', 'repriced', 'deleted']),
  changed_by_name: out.text.nullable(),
  name: out.text.nullable().meta({ description: "A deleted person's" }),
});
export type LastChange = z.output<typeof lastChange>;

// Entries are added only in bulk, so there is no `create`.
const { create: _create, ...singleEntryRoutes } = crudRoutes({
  path: '/timesheet',
  noun: 'a timesheet entry',
  readers: viewOrOwn('timesheet'),
  writers: edit('timesheet'),
  row: entry,
  rowBytes: shortRows,
  filters: { ...idFilters('staff_id', 'project_id', 'second_project_id'), ...period },
  create: newEntry,
  update: changesTo(markFields),
});

export const timesheetRoutes = {
  ...singleEntryRoutes,
  crew: route({
    method: 'GET',
    path: '/timesheet/crew',
    summary: 'List the active people and anyone else with an entry on a date, each with their wage and that entry',
    access: view('timesheet'),
    query: z.object({
      ...paging,
      limit: pageSize.default(limits.page),
      date: day,
      ...idFilters('staff_id', 'usual_project_id'),
      inactive: z.stringbool().default(false).meta({ description: 'Lists all inactive people too' }),
    }),
    response: pageOf(crewMember),
    rowBytes: shortRows,
  }),
  sites: route({
    method: 'GET',
    path: '/timesheet/sites',
    summary: 'List the sites that are being worked on, each with how many are entered on a date',
    access: view('timesheet'),
    query: z.object({ date: day }),
    response: z.object({ items: z.array(siteDay) }),
  }),
  missedDays: route({
    method: 'GET',
    path: '/timesheet/missed-days',
    summary: 'List the open working days on which nobody was entered, and those on which a site is missing',
    access: view('timesheet'),
    query: z.object({
      from: day.optional().meta({ description: 'By default the period is two weeks long, and at most 366 days' }),
      to: day.optional().meta({ description: 'By default, and at the latest, yesterday' }),
    }),
    response: z.object({ dates: z.array(out.day), sites: z.array(missingSite) }),
  }),
  lastChanges: route({
    method: 'GET',
    path: '/timesheet/last-changes',
    summary: 'Find who last changed some entries, or deleted them or their people',
    access: view('timesheet'),
    query: z.object({
      ids: z
        .string()
        .transform((ids) => ids.split(','))
        .pipe(z.array(id).max(50))
        .meta({ description: 'Up to 50 ids of entries or people, between commas' }),
    }),
    response: z.object({ items: z.array(lastChange) }),
  }),
  lastCrew: route({
    method: 'GET',
    path: '/timesheet/last-crew',
    summary: 'Find who was marked on the last day before a date, on one project or on any',
    access: view('timesheet'),
    query: z.object({
      before: day,
      ...idFilters('project_id'),
      usual: z.stringbool().default(false).meta({
        description: 'Leaves out the absent, and passes over days with under half of the usual number of people',
      }),
    }),
    response: z.object({ date: out.day.nullable(), staff_ids: z.array(out.id) }),
  }),
  days: route({
    method: 'GET',
    path: '/timesheet/days',
    summary: "List every date of a period, each with one person's wage and entry",
    access: viewOrOwn('timesheet', 'staff'),
    query: z
      .object({ staff_id: id, from: day, to: day })
      .refine(({ from, to }) => from <= to, fails('ends_before_start', 'to'))
      .refine((dates) => lengthInDays(dates) <= longestSaveInDays, fails('range_too_long', 'to')),
    response: z.object({ items: z.array(datedDay) }),
  }),
  month: route({
    method: 'GET',
    path: '/timesheet/month',
    summary: 'Read the month sheet: people by days, with their totals',
    access: view('timesheet'),
    query: z.object({
      month,
      ...idFilters('project_id'),
      balances: z.stringbool().default(true).meta({ description: 'Without them only the month itself is read' }),
    }),
    response: monthSheet,
  }),
  save: route({
    method: 'POST',
    path: '/timesheet/bulk',
    summary: 'Save many entries, all or nothing; days that already have one are skipped',
    access: edit('timesheet'),
    body: z.strictObject({
      entries: bulkRows(newEntry).superRefine(checkDates),
      overwrite: z.boolean().default(false),
      move_start_date: z.boolean().default(false),
    }),
    response: z.object({
      written: out.count,
      skipped: out.count,
      skipped_entries: z.array(entry),
      skipped_changes: z.array(lastChange).optional().meta({ description: 'The last change to each skipped entry' }),
      change_id: out.text.meta({ description: 'Undoes this save' }),
    }),
  }),
};

export type SaveResult = z.output<typeof timesheetRoutes.save.response>;
