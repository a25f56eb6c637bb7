// `npm run typecheck` fails if one of these wrong wirings is accepted.
import { clientRoutes, workItemRoutes } from '@timesheet/domain/taken/contract';
import type { Queries } from '../db/database';
import { Table } from '../db/table';
import { crudEndpoints } from './endpoint';

export function wrongWirings(db: Queries): unknown[] {
  const clients = new Table(clientRoutes.list, 'clients', 'client_rows');
  const misspelt = { name: 'Deniz', fone: null };
  return [
    // @ts-expect-error Another record's routes.
    crudEndpoints(clients, workItemRoutes),
    // @ts-expect-error Another record's table behind the right view.
    crudEndpoints(new Table(workItemRoutes.list, 'clients', 'work_item_rows'), workItemRoutes),
    // @ts-expect-error A view that lacks the contract's fields.
    new Table(workItemRoutes.list, 'work_items', 'client_rows'),
    // @ts-expect-error A misspelt column.
    clients.create(db, misspelt),
    // @ts-expect-error A misspelt filter.
    clients.list(db, { limit: 1, nmae: 'Deniz' }),
  ];
}
