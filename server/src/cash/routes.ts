import { accountRoutes, movementRoutes } from '@timesheet/domain/cash/contract';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { countEndpoints } from './counts';
import { addMovement, addMovements, addTransfer, changeMovement, movements, removeMovement } from './movements';
import { payDayEndpoint } from './pay-day';
import { payRunEndpoints } from './pay-runs';

const accounts = new Table(accountRoutes.list, 'cash_accounts', 'cash_account_rows');

export const cashEndpoints: Endpoint[] = [
  ...crudEndpoints(accounts, accountRoutes),
  ...crudEndpoints(movements, { list: movementRoutes.list, get: movementRoutes.get }),
  endpoint(movementRoutes.create, ({ db, caller, body }) => addMovement(db, caller, body)),
  endpoint(movementRoutes.update, ({ db, caller, id, body }) => changeMovement(db, caller, id, body)),
  endpoint(movementRoutes.remove, ({ db, id, query }) => removeMovement(db, id, query.version)),
  endpoint(movementRoutes.transfer, ({ db, body }) => addTransfer(db, body)),
  endpoint(movementRoutes.createMany, ({ db, caller, body }) => addMovements(db, caller, body)),
  ...countEndpoints,
  payDayEndpoint,
  ...payRunEndpoints,
];
