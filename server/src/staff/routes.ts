import { signOf } from '@timesheet/domain/money/decimal';
import { adjustmentRoutes, staffRoutes, wageRoutes, type Wage } from '@timesheet/domain/staff/contract';
import { defaultWageDate } from '@timesheet/domain/staff/rules';
import sql from 'sql-template-tag';
import { latestDateFirst } from '../db/paging';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { Refusal } from '../refusal';
import { changeWage, reprice } from './wages';

const staff = new Table(staffRoutes.list, 'staff', 'staff_rows');
const wages = new Table(wageRoutes.list, 'wages', 'wage_rows', { by: ['date', 'seq'] });
const adjustments = new Table(adjustmentRoutes.list, 'staff_adjustments', 'staff_adjustments', latestDateFirst);

const { create, update, ...plainRoutes } = staffRoutes;

export const staffEndpoints: Endpoint[] = [
  ...crudEndpoints(staff, plainRoutes),
  ...crudEndpoints(wages, wageRoutes),
  ...crudEndpoints(adjustments, adjustmentRoutes),

  endpoint(create, async ({ db, body: { daily_wage, opening_balance, ...person } }) => {
    const id = await staff.insert(db, person);
    await wages.insert(db, { staff_id: id, from_date: person.start_date, amount: daily_wage });
    if (opening_balance && signOf(opening_balance) !== 0) {
      // It stands at the start date, or at the nearest day that may be written.
      await db.run(sql`
        insert into staff_adjustments (staff_id, date, kind, amount)
        select ${id}, least(greatest(${person.start_date}::date, closed_through + 1), today()), 'opening', ${opening_balance}
        from companies`);
    }
    return staff.get(db, id);
  }),

  endpoint(update, async ({ db, caller, id, body: { daily_wage, wage_from, ...changes } }) => {
    if (wage_from && daily_wage === undefined) throw Refusal.at('daily_wage', 'required');
    const person = await staff.update(db, id, changes);
    if (daily_wage === undefined || (daily_wage === person.daily_wage && !wage_from)) return person;
    const standing = await db.all<Wage>(sql`select * from wage_rows where staff_id = ${id}`);
    await changeWage(db, person, daily_wage, wage_from ?? defaultWageDate(standing, person.start_date, caller.today));
    return staff.get(db, id);
  }),

  endpoint(wageRoutes.reprice, ({ db, id, body }) => reprice(db, id, body)),
];
