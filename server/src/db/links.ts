import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import { Refusal } from '../refusal';
import type { Queries } from './database';
import { brokenLinkOf } from './refusals';

const tablesOfColumns = {
  cash_account_id: 'cash_accounts',
  staff_id: 'staff',
  contractor_id: 'contractors',
  project_id: 'taken_projects',
  assignment_id: 'assignments',
  work_item_id: 'work_items',
} as const;

type LinkColumn = keyof typeof tablesOfColumns;

/** An id that a request wants stored in a column with a foreign key. `path` is its place in the request. */
export interface Link {
  column: LinkColumn;
  id: string | null | undefined;
  path: string;
}

/** The links that may be at fault if their column is refused. A column with one id needs no look-up. */
async function suspects(db: Queries, links: Link[], column: LinkColumn): Promise<Link[]> {
  const inColumn = links.filter((link) => link.column === column && link.id);
  const ids = [...new Set(inColumn.map(({ id }) => id))];
  if (ids.length < 2) return inColumn;
  const table = raw(pg.escapeIdentifier(tablesOfColumns[column]));
  const found = await db.all<{ id: string }>(sql`select id from ${table} where id = any (${ids})`);
  const known = new Set<Link['id']>(found.map(({ id }) => id));
  return inColumn.filter(({ id }) => !known.has(id));
}

/**
 * Runs a write, and if a foreign key refuses it, points at the ids that do not exist. They are looked up first,
 * because under row security the error names no value, and it ends the transaction.
 */
export async function namingUnknownIds<Result>(
  db: Queries,
  links: Link[],
  write: () => Promise<Result>,
): Promise<Result> {
  const doubtful: Link[] = [];
  for (const column of new Set(links.map((link) => link.column))) doubtful.push(...(await suspects(db, links, column)));
  try {
    return await write();
  } catch (error) {
    const unknown = doubtful.filter(({ column }) => column === brokenLinkOf(error));
    if (unknown.length === 0) throw error;
    throw new Refusal('not_found', { fields: Object.fromEntries(unknown.map(({ path }) => [path, 'not_found'])) });
  }
}
