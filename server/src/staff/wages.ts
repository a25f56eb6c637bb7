import type { Received } from '@timesheet/domain/api/route';
import type { Day, Period } from '@timesheet/domain/calendar/dates';
import type { Money } from '@timesheet/domain/money/decimal';
import type { Repricing } from '@timesheet/domain/staff/contract';
import { raiseRoute, type NewWage, type RaiseResult } from '@timesheet/domain/staff/raise';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { Refusal } from '../refusal';

type NewWages = Pick<NewWage, 'staff_id' | 'amount'>[];

/** Sets wages from a date until each person's next change. Saved entries keep their snapshots. */
export async function changeWages(db: Queries, wages: NewWages, date: Day): Promise<void> {
  const ids = wages.map(({ staff_id }) => staff_id);
  // A first wage that still has a date would read as a later change, and cut the new wage short.
  await db.run(sql`
    update wages w set from_date = null
    where staff_id = any (${ids}::uuid[]) and (from_date >= ${date} or ${date} = (select start_date from staff where id = w.staff_id))
      and not exists (select from wages earlier
                      where earlier.staff_id = w.staff_id and coalesce(earlier.from_date, '-infinity') < w.from_date)`);
  // A change on the start date replaces the first wage, while there is no change up to then.
  await db.run(sql`
    insert into wages (staff_id, from_date, amount)
    select given.id, case when ${date} <> (select start_date from staff where id = given.id)
                            or exists (select from wages where staff_id = given.id and from_date <= ${date}) then ${date}::date end, amount
    from unnest(${ids}::uuid[], ${wages.map(({ amount }) => amount)}::numeric[]) given (id, amount)
    on conflict (company_id, staff_id, from_date) do update set amount = excluded.amount`);
}

const currentChange = (db: Queries): Promise<{ change_id: string }> =>
  db.one(sql`select current_change()::text as change_id`);

function checkTotal({ new_total }: Repricing, expected: Money | undefined): void {
  if (expected !== undefined && expected !== new_total) throw new Refusal('total_moved', { params: { new_total } });
}

export async function reprice(
  db: Queries,
  staffId: string,
  { from, to, preview, expected_total }: Period & { preview: boolean; expected_total?: Money },
): Promise<Repricing> {
  const totals = await db.one<Repricing>(sql`select * from reprice(${[staffId]}, ${from}, ${[to]}, ${preview})`);
  checkTotal(totals, expected_total);
  return preview || totals.changed === 0 ? totals : { ...totals, ...(await currentChange(db)) };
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

export async function raiseWages(db: Queries, body: Received<typeof raiseRoute>['body']): Promise<RaiseResult> {
  const { from, wages, preview } = body;
  await checkPeople(db, wages, from);
  if (preview) await db.run(sql`savepoint preview`);
  await changeWages(db, wages, from);
  // Only the open days that the new wages cover.
  const totals = await db.one<Repricing>(sql`
    select totals.*
    from (select array_agg(person) as people,
                 array_agg(coalesce((select min(from_date) - 1 from wages where staff_id = person and from_date > ${from}), 'infinity')) as last_days
          from unnest(${body.reprice ? wages.map(({ staff_id }) => staff_id) : []}::uuid[]) person) wanted,
         reprice(people, greatest(${from}::date, (select closed_through + 1 from companies)), last_days, ${preview}) totals`);
  checkTotal(totals, body.expected_total);
  if (preview) await db.run(sql`rollback to savepoint preview`);
  return { written: wages.length, ...totals, ...(!preview && (await currentChange(db))) };
}
