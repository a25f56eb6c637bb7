import type { NewPerson } from '@timesheet/domain/staff/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { insertRows, type Inserted } from '../db/insert-rows';

/** Adds people with their first wages and opening balances. Gives their ids in the same order. */
export async function addPeople(db: Queries, people: NewPerson[]): Promise<Inserted> {
  const rows = people.map(({ daily_wage: _wage, opening_balance: _balance, ...columns }) => columns);
  const added = await insertRows(db, 'staff', rows);

  const given = sql`
    json_to_recordset(${JSON.stringify(people.map((person, index) => ({ ...person, id: added.ids[index] })))})
    as given (id uuid, start_date date, daily_wage numeric, opening_balance numeric)`;
  await db.run(sql`insert into wages (staff_id, amount) select id, daily_wage from ${given}`);
  // An opening balance stands at the start date, or at the nearest day that may be written.
  await db.run(sql`
    insert into staff_adjustments (staff_id, date, kind, amount)
    select id, least(greatest(start_date, (select closed_through + 1 from companies)), (select today())), 'opening', opening_balance
    from ${given} where opening_balance <> 0`);
  return added;
}
