import type { Received } from '@timesheet/domain/api/route';
import type { Day, Period } from '@timesheet/domain/calendar/dates';
import type { Undone } from '@timesheet/domain/history/contract';
import type { Money } from '@timesheet/domain/money/decimal';
import type { Repricing, wageRoutes } from '@timesheet/domain/staff/contract';
import sql from 'sql-template-tag';
import { currentChange } from '../db/current-change';
import type { Queries } from '../db/database';
import { Refusal } from '../refusal';

export function checkTotal({ new_total }: Repricing, expected: Money | undefined): void {
  if (expected !== undefined && expected !== new_total) throw new Refusal('total_moved', { params: { new_total } });
}

async function answer(db: Queries, totals: Repricing, preview: boolean, expected?: Money): Promise<Repricing> {
  checkTotal(totals, expected);
  return preview || totals.changed === 0 ? totals : { ...totals, ...(await currentChange(db)) };
}

export async function reprice(
  db: Queries,
  staffId: string,
  { from, to, preview, expected_total }: Period & { preview: boolean; expected_total?: Money },
): Promise<Repricing> {
  const totals = await db.one<Repricing>(sql`select * from reprice(${[staffId]}, ${[from]}, ${[to]}, ${preview})`);
  return answer(db, totals, preview, expected_total);
}

/** A person whose wages changed, with the first day that this reaches and the date of the last wage that changed. */
export interface ChangedWages {
  staff_id: string;
  earliest: Day;
  latest: Day;
}

/** Reprices each person's open days, from their earliest until their first wage that did not change. */
export const repriceCovered = (db: Queries, people: ChangedWages[], preview: boolean): Promise<Repricing> =>
  db.one(sql`
    select totals.*
    from (select array_agg(person) as people,
                 array_agg(greatest(earliest, (select closed_through + 1 from companies))) as first_days,
                 array_agg(coalesce((select min(from_date) - 1 from wages where staff_id = person and from_date > latest), 'infinity')) as last_days
          from unnest(${people.map(({ staff_id }) => staff_id)}::uuid[], ${people.map(({ earliest }) => earliest)}::date[],
                      ${people.map(({ latest }) => latest)}::date[]) changed (person, earliest, latest)) wanted,
         reprice(people, first_days, last_days, ${preview}) totals`);

const beforeAnyDay = '1900-01-01';

/** Nothing if the change touched no wage of anyone who is still there. */
async function repriceUnder(db: Queries, change: string, preview: boolean): Promise<Repricing | undefined> {
  const people = await db.all<ChangedWages>(sql`
    select staff_id, max(from_date) as latest,
           case when exists (select from wages w where w.staff_id = changed.staff_id
                               and coalesce(w.from_date, '-infinity') < min(changed.from_date))
                then min(from_date) else ${beforeAnyDay}::date end as earliest
    from (select (side ->> 'staff_id')::uuid as staff_id, coalesce((side ->> 'from_date')::date, ${beforeAnyDay}) as from_date
          from history_rows, coalesce(after, before) side
          where change_id = ${change} and entity = 'wages' and before ->> 'amount' is distinct from after ->> 'amount'
            and exists (select from history_parts where change_id = ${change} and entity = 'wages') offset 0) changed
    where (select can_edit('staff')) and exists (select from staff where id = staff_id offset 0) group by staff_id`);
  return people.length > 0 ? repriceCovered(db, people, preview) : undefined;
}

export async function repriceChange(
  db: Queries,
  { change_id, preview = false, expected_total }: Received<typeof wageRoutes.repriceChange>['body'],
): Promise<Repricing> {
  const totals = await repriceUnder(db, change_id, preview);
  if (!totals) throw Refusal.at('change_id', 'not_found');
  return answer(db, totals, preview, expected_total);
}

/** The saved days that this request's change of wages has left at another wage, if any. */
export async function daysLeftBehind(db: Queries): Promise<Undone['to_reprice']> {
  const { change_id } = await currentChange(db);
  const totals = await repriceUnder(db, change_id, true);
  return totals?.changed ? { ...totals, change_id } : undefined;
}
