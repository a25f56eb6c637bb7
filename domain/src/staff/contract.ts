import * as z from 'zod';
import { edit, viewOrOwn } from '../access/permissions';
import {
  balance,
  bulkRows,
  changeId,
  day,
  description,
  fails,
  id,
  money,
  name,
  optionalText,
  out,
  signedMoney,
} from '../api/fields';
import { changesTo, crudRoutes, idFilters, period, route, shortRows } from '../api/route';
import { iban } from './iban';

export const person = z.object({
  id: out.id,
  name: out.text,
  daily_wage: out.hiddenMoney,
  start_date: out.day,
  active: z.boolean(),
  needs_wage: z.boolean().meta({ description: 'They were added by name alone, and their days stand at zero' }),
  confirm_wage_from: out.day.nullable().meta({
    description: 'For a leaver who was brought back without `staff` edit: the day after their last one before that',
  }),
  earned: out.hiddenMoney,
  balance: out.hiddenMoney,
  phone: out.text.nullable(),
  iban: out.text.nullable(),
  version: out.count,
});
export type Person = z.output<typeof person>;

const personFields = {
  name,
  daily_wage: money,
  start_date: day,
  active: z.boolean().optional(),
  phone: optionalText.optional(),
  iban: iban.optional(),
};

export const newPerson = z.strictObject({ ...personFields, opening_balance: signedMoney.optional() });
export type NewPerson = z.output<typeof newPerson>;

const personRoutes = crudRoutes({
  path: '/staff',
  noun: 'a staff member',
  readers: viewOrOwn('staff', 'timesheet'),
  writers: edit('staff'),
  row: person,
  rowBytes: shortRows,
  filters: {},
  create: newPerson.extend({
    daily_wage: money.optional().meta({ description: 'Required, unless `needs_wage` is true' }),
    needs_wage: z.boolean().optional(),
  }),
  update: changesTo({
    ...personFields,
    wage_from: day,
    confirm_wage_from: z.null().meta({ description: 'Confirms the wage as it stands' }),
    expected_total: balance.meta({ description: 'What a first wage will make of their days; another total gets 409' }),
  }),
});

/** `timesheet` edit may add a person by name alone, and make a leaver active. All else needs `staff` edit. */
export const staffRoutes = {
  ...personRoutes,
  create: { ...personRoutes.create, access: edit('staff', 'timesheet') },
  update: { ...personRoutes.update, access: edit('staff', 'timesheet') },
};

export const addPeopleRoute = route({
  method: 'POST',
  path: '/staff/bulk',
  summary: 'Add many staff members, all or nothing',
  access: edit('staff'),
  body: z.strictObject({ staff: bulkRows(newPerson) }),
  response: z.object({ items: z.array(person), change_id: out.text.meta({ description: 'Undoes this save' }) }),
  creates: true,
});

const wage = z.object({
  id: out.id,
  staff_id: out.id,
  amount: out.money,
  from_date: out.day,
  to_date: out.day.nullable().meta({ description: 'The day before the next change, or null for the last wage' }),
  is_first: z.boolean().meta({ description: 'The first wage also covers every day before `from_date`' }),
  has_entries: z.boolean().meta({ description: 'Whether a timesheet entry lies in its period' }),
  last_entry: out.day.nullable().meta({ description: 'The date of the latest one' }),
  version: out.count,
});
export type Wage = z.output<typeof wage>;

// A wage is added by changing a person's `daily_wage`, so there is no `create`.
const { create: _create, ...savedWageRoutes } = crudRoutes({
  path: '/wages',
  noun: 'a wage over its whole period',
  readers: viewOrOwn('staff'),
  writers: edit('staff'),
  row: wage,
  rowBytes: shortRows,
  filters: idFilters('staff_id'),
  create: z.never(),
  update: changesTo({ amount: money }),
});

export const expectedTotal = balance
  .optional()
  .meta({ description: "The preview's `new_total`; another total gets 409" });

export const repricing = z.object({
  changed: out.count,
  old_total: out.money,
  new_total: out.money,
  change_id: out.text.optional().meta({ description: 'Undoes this repricing, if it changed anything' }),
});
export type Repricing = z.output<typeof repricing>;

export const wageRoutes = {
  ...savedWageRoutes,
  reprice: route({
    method: 'POST',
    path: '/staff/:id/reprice',
    summary: "Copy the wages that now apply into a person's saved entries, or preview the totals",
    access: edit('staff'),
    body: z
      .strictObject({ from: day, to: day, preview: z.boolean().default(false), expected_total: expectedTotal })
      .refine(({ from, to }) => from <= to, fails('ends_before_start', 'to')),
    response: repricing,
  }),
  repriceChange: route({
    method: 'POST',
    path: '/wages/reprice',
    summary: 'Reprice the open days that a change of wages covers, or preview the totals',
    access: edit('staff'),
    body: z.strictObject({ change_id: changeId, preview: z.boolean().optional(), expected_total: expectedTotal }),
    response: repricing,
  }),
};

export const adjustmentKinds = ['opening', 'bonus', 'deduction'] as const;

const adjustment = z.object({
  id: out.id,
  staff_id: out.id,
  date: out.day,
  kind: z.enum(adjustmentKinds),
  amount: out.money,
  description: out.text,
  version: out.count,
});
export type Adjustment = z.output<typeof adjustment>;

const adjustmentFields = {
  staff_id: id,
  date: day,
  kind: z.enum(adjustmentKinds),
  amount: signedMoney,
  description,
};

export const adjustmentRoutes = crudRoutes({
  path: '/staff-adjustments',
  noun: 'an opening balance, bonus or deduction',
  readers: viewOrOwn('staff'),
  writers: edit('staff'),
  row: adjustment,
  filters: { ...idFilters('staff_id'), ...period },
  create: z.strictObject(adjustmentFields),
  update: changesTo(adjustmentFields),
});
