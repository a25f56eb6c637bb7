import * as z from 'zod';
import { edit, viewOrOwn } from '../access/permissions';
import { day, id, longText, money, name, out, signedMoney } from '../api/fields';
import { changesTo, crudRoutes, idFilters, period } from '../api/route';

const person = z.object({
  id: out.id,
  name: out.text,
  daily_wage: out.hiddenMoney,
  start_date: out.day,
  active: z.boolean(),
  balance: out.hiddenMoney,
  version: out.count,
});
export type Person = z.output<typeof person>;

const personFields = { name, daily_wage: money, start_date: day, active: z.boolean().optional() };

export const staffRoutes = crudRoutes({
  path: '/staff',
  noun: 'a staff member',
  readers: viewOrOwn('staff', 'timesheet'),
  writers: edit('staff'),
  row: person,
  filters: {},
  create: z.strictObject({ ...personFields, opening_balance: signedMoney.optional() }),
  update: changesTo({ ...personFields, wage_from: day }),
});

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
  description: longText.optional(),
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
