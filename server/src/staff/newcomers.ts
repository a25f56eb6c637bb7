import { allows, edit } from '@timesheet/domain/access/permissions';
import type { Received } from '@timesheet/domain/api/route';
import type { Money } from '@timesheet/domain/money/decimal';
import type { staffRoutes } from '@timesheet/domain/staff/contract';
import { wageChecksRoute, type WageCheck } from '@timesheet/domain/staff/wage-checks';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { endpoint, type Endpoint, type MemberContext } from '../http/endpoint';
import { Refusal } from '../refusal';
import { addPeople } from './add-people';

type Body<Action extends 'create' | 'update'> = Received<(typeof staffRoutes)[Action]>['body'];

/** Adds a person with their wage, or by name alone, and gives their id. */
export async function addPerson(
  { db, caller }: MemberContext,
  { needs_wage, name, start_date, ...details }: Body<'create'>,
): Promise<string> {
  const [detail] = Object.keys(details);
  if (needs_wage && !detail)
    return (await db.one<{ id: string }>(sql`select add_by_name(${name}, ${start_date}) as id`)).id;
  if (!allows(caller, edit('staff'))) throw new Refusal('not_permitted');
  if (needs_wage && detail) throw Refusal.at(detail, 'only_name');
  const { daily_wage } = details;
  if (daily_wage === undefined) throw new Refusal('invalid_input', { fields: { daily_wage: 'required' } });
  return String((await addPeople(db, [{ ...details, name, start_date, daily_wage }])).ids[0]);
}

/** The one change to a person that `timesheet` edit may make. */
export const onlyBringsBack = (body: Body<'update'>): boolean =>
  body.active === true && Object.keys(body).every((field) => field === 'active' || field === 'version');

/** The database then prices all their days. */
export async function giveFirstWage(db: Queries, id: string, wage: Money, expected: Money | undefined): Promise<void> {
  await db.run(sql`insert into wages (staff_id, amount) values (${id}, ${wage})`);
  const { earned } = await db.one<{ earned: Money }>(sql`select earned from staff_totals where staff_id = ${id}`);
  if (expected !== undefined && expected !== earned)
    throw new Refusal('total_moved', { params: { new_total: earned } });
}

export const wageChecksEndpoint: Endpoint = endpoint(wageChecksRoute, async ({ db }) => {
  const checks = await db.all<WageCheck>(sql`
    select person.*,
           (select coalesce(json_agg(day order by date), '[]')
            from (select date, day_type, overtime_hours, overtime_rate, project_id, second_project_id from timesheet_entries
                  where staff_id = s.id and date >= coalesce(s.confirm_wage_from, '-infinity')) day) as days
    from staff s, lateral (select * from staff_rows where id = s.id offset 0) person
    where s.needs_wage or s.confirm_wage_from is not null order by s.seq`);
  return { items: checks.filter(({ active, days }) => active || days.length > 0) };
});
