import type { NewPerson } from '@timesheet/domain/staff/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';

/** Adds people with their first wages and opening balances. Gives their ids in the same order. */
export async function addPeople(db: Queries, people: NewPerson[]): Promise<{ ids: string[]; change_id: string }> {
  const added = await db.one<{ ids: string[]; change_id: string }>(sql`
    with added as (
      insert into staff (name, start_date, active, phone, iban)
      select name, start_date, active is not false, phone, iban
      from json_to_recordset(${JSON.stringify(people)}) as given (name text, start_date date, active boolean, phone text, iban text)
      returning id, seq)
    select array_agg(id order by seq) as ids, current_change() as change_id from added`);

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
