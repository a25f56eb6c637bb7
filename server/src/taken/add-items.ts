import type { NewWorkItem } from '@timesheet/domain/taken/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { namingRows } from '../db/refusals';

/** Adds items to a project in the given order. */
export function addItems(
  db: Queries,
  projectId: string,
  items: NewWorkItem[],
): Promise<{ ids: string[]; change_id: string }> {
  const write = db.one<{ ids: string[]; change_id: string }>(sql`
    with added as (
      insert into work_items (project_id, description, unit, quantity, unit_price, date)
      select ${projectId}::uuid, description, unit, quantity, unit_price, date
      from json_to_recordset(${JSON.stringify(items)})
           as given (description text, unit text, quantity numeric, unit_price numeric, date date)
      returning id)
    select array_agg(id) as ids, current_change() as change_id from added`);
  return namingRows('items', items, write);
}
