import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { backUpAndMigrate, backUpIfDue } from '../backups/backups';
import type { Database } from '../db/database';
import { readFormatCheck } from '../upkeep/format-check';
import { reclaimSpace, tidy } from '../upkeep/tidy';
import { reportUntrustedProxy } from '../http/proxies';
import { buildServer } from '../http/server';
import { log } from '../log';
import type { Settings } from '../settings';
import { withDatabaseToServe } from './open-database';
import { stopSignal } from './stopping';
import { DatabaseWatch } from './watch-database';

const minute = 60 * 1000;

/** Does the chores now and then every hour, until the signal. A database that is away, or another release's, gets none. */
async function doChores(
  database: Database,
  watch: DatabaseWatch,
  backupDir: string,
  signal: AbortSignal,
): Promise<void> {
  const report = ({ message }: Error): void => void (signal.aborted || log(message));
  while (!signal.aborted) {
    const isReady = await watch.ask();
    if (isReady) {
      await tidy(database).catch(report);
      await backUpIfDue(database, backupDir, signal).catch(report);
    }
    await sleep(isReady ? 60 * minute : minute, undefined, { signal }).catch(report);
  }
}

async function keepReclaiming(database: Database, signal: AbortSignal): Promise<void> {
  while (await sleep(minute, true, { signal }).catch(() => false)) {
    await reclaimSpace(database).catch(({ message }: Error) => log(`Upkeep failed: ${message}`));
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
      dailyWriteMb: settings.DAILY_WRITE_MB,
      proxies: settings.TRUST_PROXY,
      crashReportUrl: settings.BUGSNAG_NOTIFY_URL,
    });
    const watch = new DatabaseWatch(database, await readFormatCheck());
    watch.listenTo(server);
    reportUntrustedProxy(server, log);
    const address = await server.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
      throw new Error(`Cannot listen there (${error.message}). Set PORT or HOST to something else.`);
    });
    const stopping = stopSignal();
    console.log(`Open ${address}`);
    await Promise.all([
      doChores(database, watch, settings.BACKUP_DIR, stopping),
      keepReclaiming(database, stopping),
      watch.keepAsking(stopping),
      once(stopping, 'abort').then(() => drain(server)),
    ]);
  });
}
