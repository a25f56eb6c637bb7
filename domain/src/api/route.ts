import * as z from 'zod';
import type { Access } from '../access/permissions';
import { day, fails, id, limits, out, version } from './fields';

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

/** One route, from which come the server's validation, OpenAPI, the typed client and the forms' checks. */
export interface Route {
  method: Method;
  /** Under `/api`. The only parameter is `:id`. */
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without one, the answer is 204. */
  response?: z.ZodType;
  /** The row that a `stale_version` refusal carries, where it is not the answer. */
  current?: z.ZodType;
  creates?: boolean;
  /** For a list whose rows can be far larger than a long text: about the most that one takes. */
  rowBytes?: number;
  /** Fields of the answer that are shown once: a repeated request gets `null` for them. */
  secrets?: readonly string[];
}

export const route = <const Definition extends Route>(definition: Definition): Definition => definition;

type IdOf<R extends Route> = R['path'] extends `${string}:id${string}` ? { id: string } : unknown;
type QuerySent<R> = R extends { query: infer Query extends z.ZodType }
  ? Partial<z.input<Query>> extends z.input<Query>
    ? { query?: z.input<Query> }
    : { query: z.input<Query> }
  : unknown;

export type BodyOf<R> = R extends { body: infer Body extends z.ZodType } ? z.input<Body> : undefined;
export type AnswerOf<R> = R extends { response: infer Response extends z.ZodType } ? z.output<Response> : void;

/** Refuses a key that is not allowed, also in a value that is not written out in the call. */
export type Only<Given, Allowed> = Given & Record<Exclude<keyof Given, Allowed>, never>;

/** What a client sends to a route. */
export type Sent<R extends Route> = IdOf<R> &
  QuerySent<R> &
  (R extends { body: z.ZodType } ? { body: BodyOf<R> } : unknown);

/** What a handler gets, once it is checked. */
export type Received<R extends Route> = IdOf<R> &
  (R extends { query: infer Query extends z.ZodType } ? { query: z.output<Query> } : unknown) &
  (R extends { body: infer Body extends z.ZodType } ? { body: z.output<Body> } : unknown);

export const pathOf = (definition: Pick<Route, 'path'>, sent: { id?: string }): string =>
  definition.path.replace(':id', encodeURIComponent(sent.id ?? ''));

export const statusOf = (definition: Route): number => (definition.creates ? 201 : definition.response ? 200 : 204);

export interface Page<Row> {
  items: Row[];
  next_cursor: string | null;
}

/** The `rowBytes` of a list that holds names and no long text, and so is read in one step. */
export const shortRows = 8000;

export const pageSize = z.coerce.number<number>().int().min(1).max(limits.page);
export const paging = { limit: pageSize.default(100), cursor: z.string().max(200, fails('invalid_cursor')).optional() };
export const period = { from: day.optional(), to: day.optional() };

export const pageOf = <Row extends z.ZodType>(
  row: Row,
): z.ZodObject<{ items: z.ZodArray<Row>; next_cursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(row), next_cursor: out.text.nullable() });

/** Optional filters on a list's `…_id` fields. */
export const idFilters = <const Name extends string>(...names: Name[]): Record<Name, z.ZodOptional<typeof id>> =>
  Object.fromEntries(names.map((name) => [name, id.optional()])) as Record<Name, z.ZodOptional<typeof id>>;

type Changes<Shape extends z.ZodRawShape> = z.ZodObject<
  { -readonly [Field in keyof Shape]: z.ZodOptional<Shape[Field]> } & { version: z.ZodOptional<typeof version> },
  z.core.$strict
>;

/** The body of a `PATCH`: any of the fields, and the version that the sender last saw. */
export const changesTo = <Shape extends z.ZodRawShape>(fields: Shape): Changes<Shape> =>
  z.strictObject({ ...fields, version }).partial() as Changes<Shape>;

/** For an edit that can change money. */
export const effectiveDate = {
  effective_date: day.meta({ description: 'The day from which a change of money holds. Today, if left out' }),
};

const seenVersion = z.object({ version: z.coerce.number<number>().pipe(version).optional() });

interface Resource<Path, Row, Filters, Create, Update> {
  path: Path;
  /** Completes the routes' summaries: "a contractor". */
  noun: string;
  readers: Access;
  writers: Access;
  row: Row;
  filters: Filters;
  rowBytes?: number;
  create: Create;
  update: Update;
}

interface Described {
  summary: string;
  access: Access;
  rowBytes?: number;
}

export interface CrudRoutes<
  Path extends string = string,
  Row extends z.ZodType = z.ZodType,
  Filters extends z.ZodRawShape = z.ZodRawShape,
  Create extends z.ZodType = z.ZodType,
  Update extends z.ZodType = z.ZodType,
> {
  list: Described & {
    method: 'GET';
    path: Path;
    query: z.ZodObject<typeof paging & Filters>;
    response: ReturnType<typeof pageOf<Row>>;
  };
  get: Described & { method: 'GET'; path: `${Path}/:id`; response: Row };
  create: Described & { method: 'POST'; path: Path; body: Create; response: Row; creates: true };
  update: Described & { method: 'PATCH'; path: `${Path}/:id`; body: Update; response: Row };
  remove: Described & { method: 'DELETE'; path: `${Path}/:id`; query: typeof seenVersion; current: Row };
}

export function crudRoutes<
  const Path extends string,
  Row extends z.ZodType,
  Filters extends z.ZodRawShape,
  Create extends z.ZodType,
  Update extends z.ZodType,
>(resource: Resource<Path, Row, Filters, Create, Update>): CrudRoutes<Path, Row, Filters, Create, Update> {
  const { path, noun, row: response } = resource;
  const reading = { method: 'GET', access: resource.readers } as const;
  const access = resource.writers;
  const one = `${path}/:id` as const;
  const query = z.object({ ...paging, ...resource.filters }) as z.ZodObject<typeof paging & Filters>;
  return {
    list: {
      ...reading,
      path,
      summary: `List, each row ${noun}`,
      query,
      response: pageOf(response),
      rowBytes: resource.rowBytes,
    },
    get: { ...reading, path: one, summary: `Read ${noun}`, response },
    create: { method: 'POST', path, access, summary: `Add ${noun}`, body: resource.create, response, creates: true },
    update: { method: 'PATCH', path: one, access, summary: `Change ${noun}`, body: resource.update, response },
    remove: { method: 'DELETE', path: one, access, summary: `Delete ${noun}`, query: seenVersion, current: response },
  };
}
