import type { Received } from '@timesheet/domain/api/route';
import type { Day } from '@timesheet/domain/calendar/dates';
import type { Money } from '@timesheet/domain/money/decimal';
import type { Wage } from '@timesheet/domain/staff/contract';
import { raiseRoute, type NewWage, type RaiseResult } from '@timesheet/domain/staff/raise';
import sql from 'sql-template-tag';
import { currentChange } from '../db/current-change';
import type { Queries } from '../db/database';
import { Refusal } from '../refusal';
import { checkTotal, repriceCovered } from './repricing';

type NewWages = Pick<NewWage, 'staff_id' | 'amount'>[];

/** Sets wages from a date until each person's next change. Saved entries keep their snapshots. */
export async function changeWages(db: Queries, wages: NewWages, date: Day, { keepsFirst = false } = {}): Promise<void> {
  const ids = wages.map(({ staff_id }) => staff_id);
  // A first wage that still has a date would read as a later change, and cut the new wage short.
  await db.run(sql`
    update wages w set from_date = null
    where staff_id = any (${ids}::uuid[]) and (from_date >= ${date} or ${date} = (select start_date from staff where id = w.staff_id))
      and not exists (select from wages earlier
                      where earlier.staff_id = w.staff_id and coalesce(earlier.from_date, '-infinity') < w.from_date)`);
  // Unless it is to be kept, a change on the start date replaces the first wage, while there is no change up to then.
  await db.run(sql`
    insert into wages (staff_id, from_date, amount)
    select given.id, case when ${keepsFirst} or ${date} <> (select start_date from staff where id = given.id)
                            or exists (select from wages where staff_id = given.id and from_date <= ${date}) then ${date}::date end, amount
    from unnest(${ids}::uuid[], ${wages.map(({ amount }) => amount)}::numeric[]) given (id, amount)
    on conflict (company_id, staff_id, from_date) do update set amount = excluded.amount`);
}

async function checkPeople(db: Queries, wages: NewWage[], date: Day): Promise<void> {
  const standing = await db.all<{ id: string; amount: Money }>(sql`
    select s.id, wage.amount from staff s, wage_on(s.company_id, s.id, ${date}::date) wage
    where s.id = any (${wages.map(({ staff_id }) => staff_id)}::uuid[])`);
  const amounts = new Map(standing.map(({ id, amount }) => [id, amount]));
  wages.forEach(({ staff_id, expected_amount }, index) => {
    const amount = amounts.get(staff_id);
    if (amount === undefined) throw Refusal.at(`wages.${index}.staff_id`, 'not_found');
    if (expected_amount && expected_amount !== amount) throw Refusal.at(`wages.${index}.amount`, 'wage_moved');
  });
}

/** Gives the date of each person's last wage that it changed. */
async function changeLaterWages(db: Queries, wages: NewWage[], from: Day): Promise<Map<string, Day>> {
  const given = wages.flatMap(({ staff_id, later = [] }, index) => later.map((wage) => ({ ...wage, staff_id, index })));
  if (given.length === 0) return new Map();
  const ids = given.map(({ id }) => id);
  const rows = await db.all<Pick<Wage, 'id' | 'staff_id' | 'amount' | 'from_date'>>(
    sql`select id, staff_id, amount, from_date from wages where id = any (${ids}::uuid[]) and from_date > ${from} order by from_date`,
  );
  const standing = new Map(rows.map((row) => [row.id, row]));
  for (const { id, staff_id, index, expected_amount } of given) {
    const wage = standing.get(id);
    if (wage?.staff_id !== staff_id || (expected_amount && expected_amount !== wage.amount))
      throw Refusal.at(`wages.${index}.amount`, 'wage_moved');
  }
  const amounts = Object.fromEntries(given.map(({ id, amount }) => [id, amount]));
  await db.run(sql`
    update wages set amount = (${JSON.stringify(amounts)}::jsonb ->> id::text)::numeric where id = any (${ids}::uuid[])`);
  return new Map(rows.map(({ staff_id, from_date }) => [staff_id, from_date]));
}

export async function raiseWages(db: Queries, body: Received<typeof raiseRoute>['body']): Promise<RaiseResult> {
  const { from, wages, preview } = body;
  await checkPeople(db, wages, from);
  if (preview) await db.run(sql`savepoint preview`);
  await changeWages(db, wages, from, { keepsFirst: true });
  const latest = await changeLaterWages(db, wages, from);
  const people = wages.map(({ staff_id }) => ({ staff_id, earliest: from, latest: latest.get(staff_id) ?? from }));
  const totals = await repriceCovered(db, body.reprice ? people : [], preview);
  checkTotal(totals, body.expected_total);
  if (preview) await db.run(sql`rollback to savepoint preview`);
  return { written: wages.length, ...totals, ...(!preview && (await currentChange(db))) };
}
