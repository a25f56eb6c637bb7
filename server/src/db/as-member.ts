import type { Me } from '@timesheet/domain/members/contract';
import pg from 'pg';
import sql from 'sql-template-tag';
import { Refusal } from '../refusal';
import { hashSecret } from '../members/secrets';
import { inTransaction, type Database, type Mode, type Queries } from './database';

export interface Caller extends Omit<Me, 'company' | 'currency_is_fixed'> {
  company_id: string;
  /** Changes with anything in the company, and with each new day. */
  revision: string;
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
    if (sessionIsIdle) {
      await database.connect((db) =>
        db.run(sql`update private.sessions set last_used_at = clock() where token_hash = ${tokenHash}`),
      );
    }
  }
}
