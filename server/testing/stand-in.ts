import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { openServerDatabase } from '../src/db/database';
import { openMemoryDatabase } from '../src/embedded/engine';
import { migrate } from '../src/upkeep/migrate';
import { buildServer } from '../src/http/server';
import { addFaultSwitch } from './fault-switch';

/** A new, empty database on the PostgreSQL server at `serverUrl`. */
export async function createServerDatabase(serverUrl) {
  const name = `test_${randomBytes(6).toString('hex')}`;
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

/** In memory, or on PostgreSQL when TEST_DATABASE_URL is set. */
export async function openEmptyDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl ? openServerDatabase(await createServerDatabase(serverUrl)) : openMemoryDatabase();
}

/** The real server on a throw-away database. */
export async function startStandIn({ port = 0, ...options } = {}) {
  const database = await openEmptyDatabase();
  await migrate(database);
  const server = buildServer({ database, signUpsADay: Number.MAX_SAFE_INTEGER, ...options });
  addFaultSwitch(server);
  // A test that is busy for a minute would else send its next request down a connection that has just been closed.
  server.server.keepAliveTimeout = server.server.timeout = 0;
  const origin = await server.listen({ host: '127.0.0.1', port });

  return {
    origin,
    database,
    /** Stops the database's clock at an instant, or lets it run again. */
    setClock: (instant?) =>
      database.connect((db) =>
        db.script(`create or replace function clock() returns timestamptz language sql stable
                   return ${instant ? `'${instant}'::timestamptz` : 'now()'}`),
      ),
    async stop() {
      server.server.closeAllConnections();
      await server.close();
      await database.close();
    },
  };
}
