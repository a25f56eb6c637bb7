import type { AnswerOf, CrudRoutes, Received, Route } from '@timesheet/domain/api/route';
import type { Caller } from '../db/as-member';
import type { Database, Queries } from '../db/database';
import type { PageRequest } from '../db/paging';
import type { Relations } from '../db/relations';
import type { Columns, Filter, RowOf, Table, ViewWith } from '../db/table';
import type { KeyedRequest } from './idempotency';

export interface MemberContext {
  /** The request's one transaction, under the member's policies. */
  db: Queries;
  caller: Caller;
}

export interface PublicContext {
  database: Database;
  keyed?: KeyedRequest;
  /** The caller's address, or their IPv6 /64. */
  network: string;
}

type ContextOf<R extends Route> = R['access'] extends 'public' ? PublicContext : MemberContext;

export interface Endpoint {
  route: Route;
  handle(request: object): Promise<unknown>;
  needsOnlyRevision?: true;
}

export const endpoint = <R extends Route>(
  route: R,
  handle: (request: Received<R> & ContextOf<R>) => Promise<AnswerOf<R>>,
): Endpoint => ({ route, handle });

/** For what any member may ask and every open screen does. It takes no input, and its request opens no transaction. */
export const revisionEndpoint = <R extends Route & { access: 'member'; query?: never; body?: never }>(
  route: R,
  handle: (request: Pick<Caller, 'revision'>) => Promise<AnswerOf<R>>,
): Endpoint => ({ route, handle, needsOnlyRevision: true });

type Action = keyof CrudRoutes;
type Request = MemberContext & { id: string; query: PageRequest & { version?: number }; body: Columns };

type InputFields<R extends Route> =
  | (Received<R> extends { body: infer Body } ? keyof Body : never)
  | (Received<R> extends { query: infer Query } ? keyof Query : never);

/** A route fits a table that answers its rows, and has a column for each of its fields. */
type Fitting<R, Row, Column> = R extends Route
  ? [InputFields<R>, Row] extends [Column, R extends { response: object } ? RowOf<R> : unknown]
    ? R
    : never
  : never;

/** The plain handler for each of the given routes. A feature leaves out the ones that it handles itself. */
export function crudEndpoints<
  R extends Route,
  Name extends keyof Relations,
  View extends ViewWith<keyof RowOf<R>>,
  Routes extends Partial<Record<Action, Route>>,
>(
  table: Table<R, Name, View>,
  routes: Routes & {
    [A in Action & keyof Routes]: Fitting<Routes[A], RowOf<R>, A extends 'list' ? Filter<View> : Relations[Name]>;
  },
): Endpoint[] {
  const handlers: Record<Action, (request: Request) => Promise<unknown>> = {
    list: ({ db, query }) => table.list<PageRequest>(db, query as never),
    get: ({ db, id }) => table.get(db, id),
    create: ({ db, body }) => table.create(db, body as never),
    update: ({ db, id, body }) => table.update(db, id, body as never),
    remove: ({ db, id, query }) => table.remove(db, id, query.version),
  };
  return Object.entries(handlers).flatMap(([action, handle]) => {
    const route = routes[action as Action];
    return route ? [{ route, handle }] : [];
  });
}
