import type { NewWorkItem } from '@timesheet/domain/taken/contract';
import type { Queries } from '../db/database';
import { insertRows, type Inserted } from '../db/insert-rows';
import { namingRows } from '../db/refusals';

/** Adds items to a project in the given order. */
export function addItems(db: Queries, projectId: string, items: NewWorkItem[]): Promise<Inserted> {
  const rows = items.map((item) => ({ ...item, project_id: projectId }));
  return namingRows('items', items, insertRows(db, 'work_items', rows));
}
