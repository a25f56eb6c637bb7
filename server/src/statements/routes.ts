import { closingBalancesRoute } from '@timesheet/domain/statements/closing-balances';
import { bookRoutes, statementRoutes as routes } from '@timesheet/domain/statements/contract';
import { readStanding } from '../given/standing';
import { endpoint, type Endpoint } from '../http/endpoint';
import { accountBookFor, clientBook, contractorBook, projectBook, staffBook } from './books';
import { readClientSides, readClosingBalances } from './closing-balances';
import { contractLineEndpoints } from './contract-lines';
import { readMatchedTotals, readStatement } from './statement';

export const statementEndpoints: Endpoint[] = [
  endpoint(routes.staff, ({ db, id, query }) => readStatement(db, staffBook(id), query)),
  endpoint(routes.account, ({ db, caller, id, query }) => readStatement(db, accountBookFor(caller, id), query)),
  endpoint(bookRoutes.total, ({ db, caller, id, query }) => readMatchedTotals(db, accountBookFor(caller, id), query)),
  endpoint(routes.contractor, async ({ db, caller, id, query }) => ({
    ...(await readStatement(db, contractorBook(id, query.project_id), query)),
    standing: query.cursor ? null : await readStanding(db, id, query, caller.today),
  })),
  endpoint(routes.client, async ({ db, id, query }) => ({
    ...(await readStatement(db, clientBook(id), query)),
    sides: query.cursor ? null : await readClientSides(db, id, query.to),
  })),
  endpoint(routes.project, ({ db, id, query }) => readStatement(db, projectBook(id), query)),
  ...contractLineEndpoints,
  endpoint(closingBalancesRoute, ({ db, caller, query }) =>
    readClosingBalances(db, caller, query.date ?? caller.today),
  ),
];
