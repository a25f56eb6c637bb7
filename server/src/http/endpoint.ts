import type { AnswerOf, CrudRoutes, Received, Route } from '@timesheet/domain/api/route';
import type { Caller } from '../db/as-member';
import type { Database, Queries } from '../db/database';
import type { PageRequest } from '../db/paging';
import type { Columns, Table } from '../db/table';

export interface MemberContext {
  /** The request's one transaction, under the member's policies. */
  db: Queries;
  caller: Caller;
}

export interface PublicContext {
  database: Database;
}

type ContextOf<R extends Route> = R['access'] extends 'public' ? PublicContext : MemberContext;

export interface Endpoint {
  route: Route;
  handle(request: object): Promise<unknown>;
}

export const endpoint = <R extends Route>(
  route: R,
  handle: (request: Received<R> & ContextOf<R>) => Promise<AnswerOf<R>>,
): Endpoint => ({ route, handle });

type Request = MemberContext & { id: string; query: PageRequest & Columns; body: Columns };

/** The plain handler for each of the given routes. A feature leaves out the ones that it handles itself. */
export function crudEndpoints<Row extends { id: string }>(
  table: Table<Row>,
  routes: Partial<Record<keyof CrudRoutes, Route>>,
): Endpoint[] {
  const handlers: Record<keyof CrudRoutes, (request: Request) => Promise<unknown>> = {
    list: ({ db, query }) => table.list(db, query),
    get: ({ db, id }) => table.get(db, id),
    create: ({ db, body }) => table.create(db, body),
    update: ({ db, id, body }) => table.update(db, id, body),
    remove: ({ db, id }) => table.remove(db, id),
  };
  return Object.entries(handlers).flatMap(([action, handle]) => {
    const route = routes[action as keyof CrudRoutes];
    return route ? [{ route, handle }] : [];
  });
}
