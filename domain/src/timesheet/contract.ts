import * as z from 'zod';
import { edit, viewOrOwn } from '../access/permissions';
import { bulkRows, day, fails, id, out, version } from '../api/fields';
import { changesTo, crudRoutes, idFilters, period, route } from '../api/route';
import { lengthInDays } from '../calendar/dates';
import { dayTypes, longestSaveInDays, mostOvertimeHours, overtimeRates } from './rules';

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
  wage_snapshot: out.hiddenMoney,
  amount: out.hiddenMoney,
  created_by: out.id.nullable(),
  created_by_name: out.text.nullable(),
  created_at: out.instant,
  version: out.count,
});
export type Entry = z.output<typeof entry>;

const overtimeHours = z
  .number()
  .min(0, fails('overtime_range'))
  .max(mostOvertimeHours, fails('overtime_range'))
  .refine((hours) => Math.round(hours * 10) / 10 === hours, fails('overtime_range'));

const markFields = {
  day_type: z.enum(dayTypes),
  overtime_hours: overtimeHours.optional(),
  overtime_rate: z.literal(overtimeRates).optional(),
  project_id: id.nullish(),
};

const newEntry = z
  .strictObject({
    staff_id: id,
    date: day,
    ...markFields,
    replaces_version: version
      .optional()
      .meta({
        description: 'Overwrites the standing entry only if it still has this version; else the day is skipped',
      }),
  })
  .refine(
    (mark) => mark.day_type !== 'absent' || !mark.overtime_hours,
    fails('overtime_on_absent_day', 'overtime_hours'),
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

// Entries are added only in bulk, so there is no `create`.
const { create: _create, ...singleEntryRoutes } = crudRoutes({
  path: '/timesheet',
  noun: 'a timesheet entry',
  readers: viewOrOwn('timesheet'),
  writers: edit('timesheet'),
  row: entry,
  filters: { ...idFilters('staff_id', 'project_id'), ...period },
  create: newEntry,
  update: changesTo(markFields),
});

export const timesheetRoutes = {
  ...singleEntryRoutes,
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
      change_id: out.text.meta({ description: 'Undoes this save' }),
    }),
  }),
};
