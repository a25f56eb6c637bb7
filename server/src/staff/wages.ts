import type { Day, Period } from '@timesheet/domain/calendar/dates';
import type { Money } from '@timesheet/domain/money/decimal';
import type { Person, Repricing } from '@timesheet/domain/staff/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';

/** Sets the wage from a date until the next change. Saved entries keep their snapshots. */
export async function changeWage(db: Queries, person: Person, amount: Money, date: Day): Promise<void> {
  // The first wage covers every earlier day. Once the start date has moved back, its own date has to say so,
  // or it would read as a later change and cut the new wage short.
  await db.run(sql`
    update wages set from_date = ${person.start_date}
    where staff_id = ${person.id} and from_date > ${person.start_date}
      and from_date = (select min(from_date) from wages where staff_id = ${person.id})`);
  // Nothing is earned before the start date, so a change up to then replaces the wage that the person starts on.
  await db.run(sql`
    insert into wages (staff_id, from_date, amount)
    select ${person.id}, case when ${date}::date > ${person.start_date} or bool_or(from_date = ${date}::date)
                              then ${date}::date else max(from_date) end, ${amount}
    from wages where staff_id = ${person.id} and from_date <= ${person.start_date}
    on conflict (company_id, staff_id, from_date) do update set amount = excluded.amount`);
}

export async function reprice(
  db: Queries,
  staffId: string,
  { from, to, preview }: Period & { preview: boolean },
): Promise<Repricing> {
  const totals = await db.one<Repricing>(sql`select * from reprice(${staffId}, ${from}, ${to}, ${preview})`);
  if (preview || totals.changed === 0) return totals;
  return { ...totals, ...(await db.one<{ change_id: string }>(sql`select current_change()::text as change_id`)) };
}
