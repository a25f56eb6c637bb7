import type { Me } from '@timesheet/domain/members/contract';
import pg from 'pg';
import sql from 'sql-template-tag';
import { Refusal } from '../refusal';
import { hashSecret } from '../members/secrets';
import { inTransaction, type Database, type Mode, type Queries } from './database';

export interface Caller extends Omit<Me, 'company' | 'currency_is_fixed' | 'session_id' | 'recovery_code'> {
  company_id: string;
  /** Changes with anything in the company, and with each new day. */
  revision: string;
}

const renewSession = (database: Database, tokenHash: string): Promise<number> =>
  database.connect((db) =>
    db.run(sql`update private.sessions set last_used_at = clock() where token_hash = ${tokenHash}`),
  );

/** Every open screen keeps asking this, so it is one statement, without a transaction around it. */
export async function revisionFor(database: Database, token: string): Promise<string> {
  const tokenHash = hashSecret(token);
  const found = await database.connect((db) =>
    db.first<{ revision: string; session_is_idle: boolean }>(sql`select * from private.find_revision(${tokenHash})`),
  );
  if (!found) throw new Refusal('not_signed_in');
  if (found.session_is_idle) await renewSession(database, tokenHash);
  return found.revision;
}

/** One transaction under the member's policies. Reads see one snapshot; a write holds the company's lock. */
export async function asMember<Result>(
  database: Database,
  token: string,
  mode: Mode,
  work: (db: Queries, caller: Caller) => Promise<Result>,
): Promise<Result> {
  const tokenHash = hashSecret(token);
  let sessionIsIdle = false;
  try {
    return await inTransaction<Result, Caller & { session_is_idle: boolean }>(
      database,
      (db, [caller]) => {
        if (!caller) throw new Refusal('not_signed_in');
        sessionIsIdle = caller.session_is_idle;
        return work(db, caller);
      },
      `begin isolation level ${mode === 'read' ? 'repeatable read read only' : 'read committed'};
       set local role timesheet_runtime;
       select * from begin_request(${pg.escapeLiteral(tokenHash)}, ${mode === 'write'})`,
    );
  } finally {
    if (sessionIsIdle) await renewSession(database, tokenHash);
  }
}
