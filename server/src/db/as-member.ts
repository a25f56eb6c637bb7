import type { Me } from '@timesheet/domain/members/contract';
import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import { Refusal } from '../refusal';
import { hashSecret } from '../members/secrets';
import { inTransaction, type Database, type Mode, type Queries } from './database';

export interface Caller extends Omit<Me, 'company' | 'currency_is_fixed' | 'session_id' | 'recovery_code'> {
  company_id: string;
  /** Changes with anything in the company, and with each new day. */
  revision: string;
  /** For a write: how much of the daily allowance was used before it. */
  bytes_today?: number;
}

const renewSession = (database: Database, tokenHash: string): Promise<number> =>
  database.connect((db) =>
    db.run(sql`update private.sessions set last_used_at = clock() where token_hash = ${tokenHash}`),
  );

/** Every open screen keeps asking this, so it is one statement, without a transaction around it. */
export async function revisionFor(database: Database, token: string, formatCheck: string): Promise<string> {
  const tokenHash = hashSecret(token);
  const found = await database.connect((db) =>
    db.first<{ revision: string; session_is_idle: boolean }>(
      sql`select found.* from (${raw(formatCheck)}) checked, private.find_revision(${tokenHash}) found`,
    ),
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
  formatCheck = '',
): Promise<Result> {
  const isWrite = mode === 'write';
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
      `begin isolation level ${isWrite ? 'read committed' : 'repeatable read read only'};
       ${formatCheck};
       set local role timesheet_runtime;
       select *${isWrite ? ', bytes_today()' : ''} from begin_request(${pg.escapeLiteral(tokenHash)}, ${isWrite})`,
      isWrite ? 'select charge_allowance(); commit' : 'commit',
    );
  } finally {
    if (sessionIsIdle) await renewSession(database, tokenHash);
  }
}
