import { historyRoutes } from '@timesheet/domain/history/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { endpoint, type Endpoint } from '../http/endpoint';
import { listChangesFor, listRowsFor } from './held';
import { previewUndo, undo } from './undo';

/** A person's wages are rows of their own, but users change them on the person's form. */
async function withWages(db: Queries, rowId: string): Promise<string[]> {
  const wages = await db.all<{ id: string }>(sql`select id from wages where staff_id = ${rowId}`);
  return [rowId, ...wages.map(({ id }) => id)];
}

export const historyEndpoints: Endpoint[] = [
  endpoint(historyRoutes.list, ({ db, caller, query: { row_id, limit, cursor, ...filter } }) =>
    listRowsFor(db, caller, { ...filter, rowIds: row_id ? [row_id] : undefined }, { limit, cursor }),
  ),
  endpoint(historyRoutes.changes, async ({ db, caller, query: { row_id, limit, cursor, ...filter } }) =>
    listChangesFor(
      db,
      caller,
      { ...filter, rowIds: row_id ? await withWages(db, row_id) : undefined },
      { limit, cursor },
    ),
  ),
  endpoint(historyRoutes.undo, ({ db, body }) => undo(db, body)),
  endpoint(historyRoutes.previewUndo, ({ db, body }) => previewUndo(db, body.change_id)),
];
