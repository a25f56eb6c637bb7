import type { Received } from '@timesheet/domain/api/route';
import type { historyRoutes } from '@timesheet/domain/history/contract';
import sql, { join, type Sql } from 'sql-template-tag';

type Query = Received<typeof historyRoutes.list>['query'];

export interface HistoryFilter extends Omit<Query, 'row_id' | 'limit' | 'cursor'> {
  rowIds?: readonly string[];
}

/** A change's id, and a row's place within it. */
export type Place = readonly [change: Sql | string, seq: string];

/** Later than any change. */
export const endOfHistory = '9'.repeat(18);

const subjectsOf = ({ staff_id, cash_account_id }: HistoryFilter): string[] =>
  [staff_id, cash_account_id].filter((id) => id !== undefined);

const topicsOf = ({ entity }: HistoryFilter): Sql => sql`(select my_topics(${entity ?? null}))::text[]`;

const allOf = (...conditions: (Sql | undefined)[]): Sql =>
  join([sql`true`, ...conditions.filter((condition) => condition !== undefined)], ' and ');

// Spelt out, since a parameter would not match the indexes of deletions.
const deletions = ({ action }: HistoryFilter): Sql => allOf(action && sql`h.action = 'delete'`);

const isAbout = (subject: string): Sql => sql`
  (select true from history_subjects s
   where s.subject_id = ${subject} and s.topic = h.topic and s.change_id = h.change_id and s.seq = h.seq)`;

/** The `change_id`, `seq`, `entity` and `action` of the rows of one change that a filter picks. Its dates are not checked. */
export function rowsOfChange(filter: HistoryFilter, change: Sql | string): Sql {
  const [subject, ...others] = subjectsOf(filter);
  const { rowIds, entity } = filter;
  if (subject && !rowIds) {
    return sql`
      select h.change_id, h.seq, split_part(h.topic, ':', 1) as entity, h.action from history_subjects h
      where h.subject_id = ${subject} and h.topic = any (${topicsOf(filter)}) and h.change_id = ${change}
        and ${allOf(deletions(filter), ...others.map(isAbout))}`;
  }
  const picked = allOf(
    rowIds && sql`h.row_id = any (${rowIds})`,
    entity && sql`h.entity = ${entity}`,
    deletions(filter),
    ...subjectsOf(filter).map(isAbout),
  );
  return sql`select h.change_id, h.seq, h.entity, h.action from history h where h.change_id = ${change} and ${picked}`;
}

/** Whether a filter picks whole parts of changes, so that `history_parts` can answer for it. */
export const picksWholeParts = (filter: HistoryFilter): boolean => !filter.rowIds && subjectsOf(filter).length === 0;

export const partsOfChange = (filter: HistoryFilter, change: Sql): Sql => sql`
  select * from history_parts h
  where h.change_id = ${change} and ${allOf(filter.entity && sql`h.entity = ${filter.entity}`, deletions(filter))}`;

export const boundsOf = ({ from, to }: HistoryFilter): { start: Sql; end: Sql } => ({
  start: from ? sql`(select first_change_of(${from}))` : sql`0`,
  end: to ? sql`(select first_change_of(${to}::date + 1))` : sql`${endOfHistory}::bigint`,
});

/** The `change_id` of the newest changes before one, for a filter that picks whole parts. */
export function wholeChangesBefore(filter: HistoryFilter, before: Sql, most: number): Sql {
  const { start, end } = boundsOf(filter);
  return sql`
    select distinct latest.change_id from unnest(${topicsOf(filter)}) wanted, lateral (
      select distinct h.topic, h.change_id from history_parts h
      where h.topic >= wanted and (h.topic, h.change_id) < (wanted, least(${before}, ${end})) and ${deletions(filter)}
      order by h.topic desc, h.change_id desc limit ${most}) latest
    where latest.change_id >= ${start} order by latest.change_id desc limit ${most}`;
}

/** The `change_id` and `seq` of the newest rows before a place. Each filter reads the index that suits it. */
export function keysBefore(filter: HistoryFilter, [change, seq]: Place, most: number): Sql {
  const { rowIds, change_id, entity } = filter;
  const [subject, ...others] = subjectsOf(filter);
  const { start, end } = boundsOf(filter);
  const place = sql`least(${change}::bigint, ${end}), case when ${change}::bigint < ${end} then ${seq}::bigint else 0 end`;
  const newest = (rows: Sql): Sql => sql`
    select change_id, seq from (${rows}) found where change_id >= ${start}
    order by change_id desc, seq desc limit ${most}`;

  if (change_id) {
    return newest(sql`select * from (${rowsOfChange(filter, change_id)}) h where (change_id, seq) < (${place})`);
  }

  // Only the index that starts with `column` gives this order, so no plan reads another and passes rows over.
  const newestOfEach = (values: Sql, table: Sql, column: Sql, condition: Sql): Sql =>
    newest(sql`
      select latest.* from unnest(${values}) wanted, lateral (
        select h.change_id, h.seq from ${table} h
        where ${column} >= wanted and (${column}, h.change_id, h.seq) < (wanted, ${place})
          and ${condition} and ${deletions(filter)}
        order by ${column} desc, h.change_id desc, h.seq desc limit ${most}) latest`);

  if (rowIds) {
    const picked = allOf(entity && sql`h.entity = ${entity}`, ...subjectsOf(filter).map(isAbout));
    return newestOfEach(sql`${rowIds}::uuid[]`, sql`history`, sql`h.row_id`, picked);
  }
  if (!subject) {
    // One more change, since the one that the place is in may have no row left.
    return sql`
      select latest.* from (${wholeChangesBefore(filter, sql`${change}::bigint + 1`, most + 1)}) changes, lateral (
        select change_id, seq from (${rowsOfChange(filter, sql`changes.change_id`)}) h
        where (change_id, seq) < (${place}) order by seq desc limit ${most}) latest
      order by changes.change_id desc, latest.seq desc limit ${most}`;
  }
  const about = allOf(sql`h.subject_id = ${subject}`, ...others.map(isAbout));
  return newestOfEach(topicsOf(filter), sql`history_subjects`, sql`h.topic`, about);
}
