import { once } from 'node:events';
import { finished } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { LruMap } from 'toad-cache';
import { asMember, revisionFor, type Caller } from '../db/as-member';
import type { Database, Mode, Queries } from '../db/database';
import { Turns } from '../db/turns';
import { hashSecret } from '../members/secrets';
import { Refusal } from '../refusal';

interface Session {
  token: string;
  company: string;
}

const minute = 60_000;
const modeOf = ({ method }: FastifyRequest): Mode => (['GET', 'HEAD'].includes(method) ? 'read' : 'write');

/** Gives each company its share of the server's memory and connections, and a stranger none. */
export class Admission {
  // A session never changes company. This only picks a queue: each transaction checks the session afresh.
  private readonly companies = new LruMap<string>(10_000, minute);
  private readonly inMemory = new Turns(16);
  private readonly admitted = new WeakMap<FastifyRequest, Session>();

  constructor(
    private readonly database: Database,
    private readonly formatCheck: string,
  ) {}

  /** For what runs outside a member's transaction. */
  async requireFormat(): Promise<void> {
    await this.database.connect((db) => db.script(this.formatCheck));
  }

  /** Comes before the body is read. The turn lasts until the answer has left, or the client has. */
  async admit(request: FastifyRequest, { raw: response }: FastifyReply): Promise<void> {
    const session = await this.sessionOf(request);
    this.admitted.set(request, session);
    // A pipelined request would never hear that its connection has closed.
    if (!response.socket) await once(response, 'socket');
    await new Promise<void>((proceed) => {
      void this.inMemory.run(`${session.company} ${modeOf(request)}`, () => {
        proceed();
        return new Promise((ended) => finished(response, ended));
      });
    });
  }

  /** An admitted request's transaction. It waits for its company's others without holding a connection. */
  transact<Result>(request: FastifyRequest, work: (db: Queries, caller: Caller) => Promise<Result>): Promise<Result> {
    const { token, company } = this.admitted.get(request) as Session;
    const mode = modeOf(request);
    const unlessLeft: typeof work = (db, caller) => {
      // Whoever gave up waiting has been told that it failed, and may since have saved something else.
      if (request.socket.destroyed) throw new Refusal('unreadable_request');
      return work(db, caller);
    };
    return this.database.turns[mode].run(company, () =>
      asMember(this.database, token, mode, unlessLeft, this.formatCheck),
    );
  }

  /** For an admitted request that needs nothing else. */
  readRevision(request: FastifyRequest): Promise<string> {
    const { token, company } = this.admitted.get(request) as Session;
    return this.database.turns.read.run(company, () => revisionFor(this.database, token, this.formatCheck));
  }

  private async sessionOf({ headers }: FastifyRequest): Promise<Session> {
    const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
    if (!token) throw new Refusal('not_signed_in');
    const hash = hashSecret(token);
    const known = this.companies.get(hash);
    if (known) return { token, company: known };
    const [found] = await this.database.connect((db) =>
      db.script<{ company_id: string }>(
        `${this.formatCheck}; select company_id from private.sessions where token_hash = ${pg.escapeLiteral(hash)}`,
      ),
    );
    if (!found) throw new Refusal('not_signed_in');
    this.companies.set(hash, found.company_id);
    return { token, company: found.company_id };
  }
}
