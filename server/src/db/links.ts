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

const idsOf = (links: Link[]): Link['id'][] => [...new Set(links.map(({ id }) => id))];
const linksIn = (links: Link[], column: string | undefined): Link[] =>
  links.filter((link) => link.column === column && link.id);

/** Those of one column's links that are at fault. One id needs no look-up. */
async function unknownAmong(db: Queries, links: Link[]): Promise<Link[]> {
  const [first] = links;
  if (!first || idsOf(links).length === 1) return links;
  await db.script('rollback to savepoint linking');
  const table = raw(pg.escapeIdentifier(tablesOfColumns[first.column]));
  const found = await db.all<{ id: string }>(sql`select id from ${table} where id = any (${idsOf(links)})`);
  const known = new Set<Link['id']>(found.map(({ id }) => id));
  return links.filter(({ id }) => !known.has(id));
}

/** Runs a write, and if a foreign key refuses it, points at the ids that do not exist. Under row security its error names none. */
export async function namingUnknownIds<Result>(
  db: Queries,
  links: Link[],
  write: () => Promise<Result>,
): Promise<Result> {
  const mayLookUp = Object.keys(tablesOfColumns).some((column) => idsOf(linksIn(links, column)).length > 1);
  if (mayLookUp) await db.script('savepoint linking');
  try {
    return await write();
  } catch (error) {
    const unknown = await unknownAmong(db, linksIn(links, brokenLinkOf(error)));
    if (unknown.length === 0) throw error;
    throw new Refusal('not_found', { fields: Object.fromEntries(unknown.map(({ path }) => [path, 'not_found'])) });
  }
}
