import { accountRoutes, movementRoutes, type CashAccount, type Movement } from '@timesheet/domain/cash/contract';
import { namingRows } from '../db/refusals';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { addMovements, addTransfer, changeMovement, movements, removeMovement } from './movements';
import { payDayEndpoint } from './pay-day';

const accounts = new Table<CashAccount>('cash_accounts', 'cash_account_rows');

export const cashEndpoints: Endpoint[] = [
  ...crudEndpoints(accounts, accountRoutes),
  ...crudEndpoints(movements, { list: movementRoutes.list, get: movementRoutes.get }),
  endpoint(movementRoutes.create, async ({ db, body }) => (await addMovements(db, [body])).items[0] as Movement),
  endpoint(movementRoutes.update, ({ db, id, body }) => changeMovement(db, id, body)),
  endpoint(movementRoutes.remove, ({ db, id }) => removeMovement(db, id)),
  endpoint(movementRoutes.transfer, ({ db, body }) => addTransfer(db, body)),
  payDayEndpoint,
  endpoint(movementRoutes.createMany, ({ db, body }) =>
    namingRows(
      'movements',
      body.movements,
      addMovements(db, body.movements, (index, field) => `movements.${index}.${field}`),
    ),
  ),
];
