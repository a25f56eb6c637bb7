import { historyRoutes } from '@timesheet/domain/history/contract';
import sql from 'sql-template-tag';
import { endpoint, type Endpoint } from '../http/endpoint';

export const historyEndpoints: Endpoint[] = [
  endpoint(historyRoutes.undo, ({ db, body }) => db.one(sql`select undo_change(${body.change_id}) as undone`)),
];
