import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { backUpAndMigrate, backUpIfDue } from '../backups/backups';
import type { Database } from '../db/database';
import { tidy } from '../upkeep/tidy';
import { buildServer } from '../http/server';
import type { Settings } from '../settings';
import { withDatabaseToServe } from './open-database';
import { stopSignal } from './stopping';

const hour = 60 * 60 * 1000;

/** Does the chores now and then every hour, until the signal. */
async function doChores(database: Database, backupDir: string, signal: AbortSignal): Promise<void> {
  const report = ({ message }: Error): void => void (signal.aborted || console.error(message));
  while (!signal.aborted) {
    await tidy(database).catch(report);
    await backUpIfDue(database, backupDir, signal).catch(report);
    await sleep(hour, undefined, { signal }).catch(report);
  }
}

/** Lets the requests that have begun finish, without waiting on connections that are only being kept alive. */
async function drain(server: FastifyInstance): Promise<void> {
  setInterval(() => server.server.closeIdleConnections(), 50).unref();
  await server.close();
}

export async function serve(settings: Settings): Promise<void> {
  await withDatabaseToServe(settings, async (database) => {
    await backUpAndMigrate(database, settings.BACKUP_DIR);
    const server = buildServer({
      database,
      signUpIsOpen: settings.SIGNUP === 'open',
      proxies: settings.TRUST_PROXY,
      crashReportUrl: settings.BUGSNAG_NOTIFY_URL,
    });
    const address = await server.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
      throw new Error(`Cannot listen there (${error.message}). Set PORT or HOST to something else.`);
    });
    const stopping = stopSignal();
    console.log(`Open ${address}`);
    await Promise.all([
      doChores(database, settings.BACKUP_DIR, stopping),
      once(stopping, 'abort').then(() => drain(server)),
    ]);
  });
}
