import { allows, edit } from '@timesheet/domain/access/permissions';
import { addPeopleRoute, staffRoutes, wageRoutes, type Wage } from '@timesheet/domain/staff/contract';
import { raiseRoute } from '@timesheet/domain/staff/raise';
import { defaultWageDate } from '@timesheet/domain/staff/rules';
import sql from 'sql-template-tag';
import { namingField } from '../db/refusals';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { Refusal } from '../refusal';
import { addPeople } from './add-people';
import { adjustmentEndpoints } from './adjustments';
import { addPerson, giveFirstWage, onlyBringsBack, wageChecksEndpoint } from './newcomers';
import { reprice, repriceChange } from './repricing';
import { changeWages, raiseWages } from './wages';

const staff = new Table(staffRoutes.list, 'staff', 'staff_rows');
const wages = new Table(wageRoutes.list, 'wages', 'wage_rows', { by: ['date', 'seq'] });
const { create, update, ...plainRoutes } = staffRoutes;

export const staffEndpoints: Endpoint[] = [
  ...crudEndpoints(staff, plainRoutes),
  ...crudEndpoints(wages, wageRoutes),
  ...adjustmentEndpoints,
  wageChecksEndpoint,

  endpoint(create, async ({ db, caller, body }) => staff.get(db, await addPerson({ db, caller }, body))),

  endpoint(addPeopleRoute, async ({ db, body }) => {
    const { ids, change_id } = await addPeople(db, body.staff);
    return { items: await staff.getMany(db, ids), change_id };
  }),

  endpoint(update, async ({ db, caller, id, body }) => {
    const { daily_wage, wage_from, expected_total, ...changes } = body;
    if (!allows(caller, edit('staff'))) {
      if (!onlyBringsBack(body)) throw new Refusal('not_permitted');
      await staff.getUnchanged(db, id, body.version);
      await db.run(sql`select bring_back(${id})`);
      return staff.get(db, id);
    }
    if (wage_from && daily_wage === undefined) throw Refusal.at('daily_wage', 'required');
    const person = await staff.update(db, id, changes);
    if (person.needs_wage && daily_wage !== undefined) {
      await giveFirstWage(db, id, daily_wage, expected_total);
      return staff.get(db, id);
    }
    if (daily_wage === undefined || (daily_wage === person.daily_wage && !wage_from)) return person;
    const standing = await db.all<Wage>(sql`select * from wage_rows where staff_id = ${id}`);
    const from = wage_from ?? defaultWageDate(standing, person.start_date, caller.today);
    await namingField('from_date', 'wage_from', changeWages(db, [{ staff_id: id, amount: daily_wage }], from));
    return staff.get(db, id);
  }),

  endpoint(raiseRoute, ({ db, body }) => namingField('from_date', 'from', raiseWages(db, body))),
  endpoint(wageRoutes.reprice, ({ db, id, body }) => reprice(db, id, body)),
  endpoint(wageRoutes.repriceChange, ({ db, body }) => repriceChange(db, body)),
];
