import { createHash } from 'node:crypto';
import pg from 'pg';
import type { Sql } from 'sql-template-tag';

/** Statements on one connection. Values always travel as parameters of a `sql` template. */
export interface Queries {
  all<Row>(query: Sql): Promise<Row[]>;
  first<Row>(query: Sql): Promise<Row | undefined>;
  /** For a query that always gives a row. */
  one<Row>(query: Sql): Promise<Row>;
  /** Answers how many rows were changed. */
  run(query: Sql): Promise<number>;
  /** Several statements in one round trip, without parameters. Answers the rows of the last. */
  script<Row>(text: string): Promise<Row[]>;
}

export interface Database {
  /** A connection as the database's owner, whom no policy binds, outside any transaction. */
  connect<Result>(work: (db: Queries) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const { builtins, getTypeParser } = pg.types;
const parseInstant: (text: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);

const types = new pg.TypeOverrides();
// A calendar day must never become an instant.
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseInstant(text).toISOString());

function queriesOn(client: pg.PoolClient): Queries {
  // A named statement is planned once a connection; planning through the policies costs more than most queries.
  const send = ({ text, values }: Sql): Promise<pg.QueryResult> =>
    client.query({ name: createHash('sha1').update(text).digest('base64'), text, values });
  const all = async <Row>(query: Sql): Promise<Row[]> => (await send(query)).rows;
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
export function databaseOn(config: pg.PoolConfig, afterClose?: () => Promise<void>): Database {
  const pool = new pg.Pool({ ...config, types, idleTimeoutMillis: 0 });
  // A lost connection fails its query and leaves the pool. Without listeners it would also end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return {
    async connect(work) {
      const client = await pool.connect();
      try {
        return await work(queriesOn(client));
      } finally {
        client.release();
      }
    },
    async close() {
      await pool.end();
      await afterClose?.();
    },
  };
}

export const openServerDatabase = (url: string): Database =>
  // Compiling a plan takes longer than any of this server's queries.
  databaseOn({
    connectionString: url,
    max: 10,
    connectionTimeoutMillis: 10_000,
    options: '-c jit=off -c datestyle=ISO',
  });

/** Runs `work` in a transaction that `opening` begins. It gets the rows of the opening's last statement. */
export function inTransaction<Result, Row = never>(
  database: Database,
  work: (db: Queries, opened: Row[]) => Promise<Result>,
  opening = 'begin',
): Promise<Result> {
  return database.connect(async (db) => {
    try {
      const result = await work(db, await db.script<Row>(opening));
      await db.script('commit');
      return result;
    } catch (error) {
      // On a lost connection the rollback fails too, and the first error is the one that explains it.
      await db.script('rollback').catch(() => undefined);
      throw error;
    }
  });
}
