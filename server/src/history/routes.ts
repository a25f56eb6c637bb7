import { historyRoutes } from '@timesheet/domain/history/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { endpoint, type Endpoint } from '../http/endpoint';
import { listChanges } from './changes';
import { listRows } from './rows';
import { previewUndo, undo } from './undo';

/** A person's wages are rows of their own, but users change them on the person's form. */
async function withWages(db: Queries, rowId: string): Promise<string[]> {
  const wages = await db.all<{ id: string }>(sql`select id from wages where staff_id = ${rowId}`);
  return [rowId, ...wages.map(({ id }) => id)];
}

export const historyEndpoints: Endpoint[] = [
  endpoint(historyRoutes.list, ({ db, query: { row_id, limit, cursor, ...filter } }) =>
    listRows(db, { ...filter, rowIds: row_id ? [row_id] : undefined }, { limit, cursor }),
  ),
  endpoint(historyRoutes.changes, async ({ db, query: { row_id, limit, cursor, ...filter } }) =>
    listChanges(db, { ...filter, rowIds: row_id ? await withWages(db, row_id) : undefined }, { limit, cursor }),
  ),
  endpoint(historyRoutes.undo, ({ db, body }) => undo(db, body)),
  endpoint(historyRoutes.previewUndo, ({ db, body }) => previewUndo(db, body.change_id)),
];
