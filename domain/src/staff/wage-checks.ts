import * as z from 'zod';
import { view } from '../access/permissions';
import { route } from '../api/route';
import type { Period } from '../calendar/dates';
import { sum, type Money } from '../money/decimal';
import { entry } from '../timesheet/contract';
import { entryAmount } from '../timesheet/rules';
import { person } from './contract';

const checkedDay = entry.pick({
  date: true,
  day_type: true,
  overtime_hours: true,
  overtime_rate: true,
  project_id: true,
  second_project_id: true,
});

const wageCheck = person.extend({
  days: z.array(checkedDay).meta({ description: 'Their days at zero, or those since they came back, oldest first' }),
});
export type WageCheck = z.output<typeof wageCheck>;

export const wageChecksRoute = route({
  method: 'GET',
  path: '/wage-checks',
  summary: 'List the people who need a wage, and the returned leavers whose wage is to be confirmed',
  access: view('staff'),
  response: z.object({ items: z.array(wageCheck) }),
});

/** The days that a total adds up. `project_id` is `none` for those with no project. */
export interface DaysOfTotal extends Partial<Period> {
  staff_id?: string;
  project_id?: string;
}

/** Those whose days stand at zero in a total. */
export function unpricedIn(checks: readonly WageCheck[], { staff_id, project_id, from, to }: DaysOfTotal): WageCheck[] {
  const counts = (day: WageCheck['days'][number]): boolean =>
    day.date >= (from ?? day.date) &&
    day.date <= (to ?? day.date) &&
    (!project_id || [day.project_id ?? 'none', day.second_project_id].includes(project_id));
  return checks.filter(({ id, needs_wage, days }) => needs_wage && id === (staff_id ?? id) && days.some(counts));
}

export const totalAt = (wage: Money, { days }: WageCheck): Money => sum(days.map((day) => entryAmount(wage, day)));
