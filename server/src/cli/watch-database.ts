import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { DatabaseUnavailable, type Database } from '../db/database';
import { log, secondsSince } from '../log';

const askEvery = 2000;
const patience = 10_000;

/** Logs the database's going and returning, once each, whether many requests meet it or none does. */
export class DatabaseWatch {
  private outage?: { since: number; reasons: Set<string> };

  constructor(
    private readonly database: Database,
    private readonly formatCheck: string,
  ) {}

  /** An outage can end between two questions. */
  listenTo(server: FastifyInstance): void {
    server.addHook('onError', (_request, _reply, error, done) => {
      if (error instanceof DatabaseUnavailable) this.lost(error.message);
      done();
    });
  }

  /** Whether the database answers, and is still this release's. */
  async ask(): Promise<boolean> {
    const silence = setTimeout(() => this.lost('The database is not answering: it is silent.'), patience);
    try {
      await this.database.connect((db) => db.script(this.formatCheck));
      if (this.outage) log(`The database is back, after ${secondsSince(this.outage.since)}.`);
      this.outage = undefined;
      return true;
    } catch (error) {
      this.lost((error as Error).message);
      return false;
    } finally {
      clearTimeout(silence);
    }
  }

  /** The embedded engine cannot go without its process. */
  async keepAsking(signal: AbortSignal): Promise<void> {
    while (this.database.url && (await sleep(askEvery, true, { signal }).catch(() => false))) await this.ask();
  }

  private lost(message: string): void {
    this.outage ??= { since: Date.now(), reasons: new Set() };
    // What follows the colon differs from one connection to the next.
    const [reason = ''] = message.split(':');
    if (!this.outage.reasons.has(reason)) log(message);
    this.outage.reasons.add(reason);
  }
}
