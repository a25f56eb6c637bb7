import sql from 'sql-template-tag';
import { buildServer } from '../src/http/server';
import { openMigratedDatabase } from './databases';
import { addFaultSwitch } from './fault-switch';

/** The real server on a throw-away database. */
export async function startStandIn({ port = 0, ...options } = {}) {
  const database = await openMigratedDatabase();
  const server = buildServer({ database, signUpsADay: Number.MAX_SAFE_INTEGER, dailyWriteMb: Infinity, ...options });
  addFaultSwitch(server);
  // Leaves one company's members as a restore does.
  server.post('/test/pause-members', ({ body: { company } }) =>
    database.connect((db) =>
      db.all(sql`
        with paused as (update members set status = 'revoked' where company_id = ${company} and status = 'active' and role <> 'owner' returning id)
        insert into private.paused_members select ${company}, id, '2026-10-01 06:30Z' from paused`),
    ),
  );
  // A test that is busy for a minute would else send its next request down a connection that has just been closed.
  server.server.keepAliveTimeout = server.server.timeout = 0;
  const origin = await server.listen({ host: '127.0.0.1', port });

  return {
    origin,
    database,
    listener: server.server,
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
