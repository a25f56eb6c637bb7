import pg from 'pg';
import type { Sql } from 'sql-template-tag';
import { queryWithin, type Bound } from './bounded-query';
import { holdsTooManyPlans, preparedName } from './prepared';
import { Turns } from './turns';

export type Mode = 'read' | 'write';

/** Statements on one connection. Values always travel as parameters of a `sql` template. */
export interface Queries {
  /** Throws `PastBound` if the rows outgrow `bound`. */
  all<Row>(query: Sql, bound?: Bound): Promise<Row[]>;
  first<Row>(query: Sql): Promise<Row | undefined>;
  /** For a query that always gives a row. */
  one<Row>(query: Sql): Promise<Row>;
  /** Answers how many rows were changed. */
  run(query: Sql): Promise<number>;
  /** Several statements in one round trip, without parameters. Answers the rows of the last. */
  script<Row>(text: string): Promise<Row[]>;
}

export interface Database {
  /** Set for a PostgreSQL server. */
  url?: string;
  /** Set for an embedded database that is on disk. */
  folder?: string;
  /** Where a company's transactions wait, by its id, so that it never holds all the connections. */
  turns: Record<Mode, Turns>;
  /** A connection as the database's owner, whom no policy binds, outside any transaction. */
  connect<Result>(work: (db: Queries) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Raised by `private.require_format`. */
const isOtherFormat = (error: unknown): boolean => error instanceof pg.DatabaseError && error.code === 'TS503';

/** The database could not be reached, the connection broke, or another process has upgraded it. */
export class DatabaseUnavailable extends Error {
  constructor(cause: unknown) {
    const { message, code } = cause as NodeJS.ErrnoException;
    super(isOtherFormat(cause) ? message : `The database is not answering: ${message || code}`, { cause });
  }
}

// PostgreSQL is stopping, or has ended the session.
const endsConnection = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && /^(57P0|25P03)/.test(error.code ?? '');

const { builtins, getTypeParser } = pg.types;
const parseInstant: (text: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);

const types = new pg.TypeOverrides();
// A calendar day must never become an instant.
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseInstant(text).toISOString());

function queriesOn(client: pg.PoolClient): Queries {
  const send = ({ text, values }: Sql, bound?: Bound): Promise<pg.QueryResult> => {
    const statement = { name: preparedName(client, text), text, values };
    return bound ? queryWithin(client, statement, bound) : client.query(statement);
  };
  const all = async <Row>(query: Sql, bound?: Bound): Promise<Row[]> => (await send(query, bound)).rows;
  return {
    all,
    first: async <Row>(query: Sql) => (await all<Row>(query))[0],
    async one<Row>(query: Sql) {
      const [row] = await all<Row>(query);
      if (row === undefined) throw new Error(`No row from: ${query.text}`);
      return row;
    },
    run: async (query) => (await send(query)).rowCount ?? 0,
    script: async (text) => [await client.query(text)].flat().at(-1)?.rows ?? [],
  };
}

/** Both engines speak the wire protocol to one pool, so the rest of the server cannot tell them apart. */
export function databaseOn(config: pg.PoolConfig & { max: number }, afterClose?: () => Promise<void>): Database {
  const pool = new pg.Pool({ ...config, types, idleTimeoutMillis: 0 });
  const lost = new WeakSet<pg.PoolClient>();
  // A lost connection fails its query and leaves the pool. Without listeners it would also end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => lost.add(client)));
  return {
    turns: { write: new Turns(1), read: new Turns(Math.ceil(config.max / 3)) },
    async connect(work) {
      const client = await pool.connect().catch((error: unknown) => Promise.reject(new DatabaseUnavailable(error)));
      try {
        return await work(queriesOn(client));
      } catch (error) {
        if (endsConnection(error)) lost.add(client);
        throw lost.has(client) || isOtherFormat(error) ? new DatabaseUnavailable(error) : error;
      } finally {
        client.release(lost.has(client) || holdsTooManyPlans(client));
      }
    },
    async close() {
      await pool.end();
      await afterClose?.();
    },
  };
}

export const openServerDatabase = (url: string): Database => ({
  url,
  ...databaseOn({
    connectionString: url,
    max: 10,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Set by a statement, since a pooler refuses start-up parameters. A process that freezes in mid-write must not hold
    // its company's lock for ever, and compiling a plan takes longer than any of this server's queries.
    onConnect: (client) =>
      client.query(`set idle_in_transaction_session_timeout = '60s'; set jit = off; set datestyle = ISO`),
  }),
});

/** Runs `work` in a transaction that `opening` begins and `closing` ends. It gets the rows of the opening's last statement. */
export function inTransaction<Result, Row = never>(
  database: Database,
  work: (db: Queries, opened: Row[]) => Promise<Result>,
  opening = 'begin',
  closing = 'commit',
): Promise<Result> {
  return database.connect(async (db) => {
    try {
      const result = await work(db, await db.script<Row>(opening));
      await db.script(closing);
      return result;
    } catch (error) {
      // On a lost connection the rollback fails too, and the first error is the one that explains it.
      await db.script('rollback').catch(() => undefined);
      throw error;
    }
  });
}

export const closingAfter = <Result>(
  database: Database,
  work: (database: Database) => Promise<Result>,
): Promise<Result> => work(database).finally(() => database.close());
