import sql from 'sql-template-tag';
import type { Queries } from './database';

/** The id under which History keeps this request's changes, and Undo takes them back. */
export const currentChange = (db: Queries): Promise<{ change_id: string }> =>
  db.one(sql`select current_change() as change_id`);
