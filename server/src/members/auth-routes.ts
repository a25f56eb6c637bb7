import { authRoutes, companyRoutes, type NewSession } from '@timesheet/domain/members/contract';
import sql from 'sql-template-tag';
import { asMember } from '../db/as-member';
import type { Queries } from '../db/database';
import { endpoint, type Endpoint, type PublicContext } from '../http/endpoint';
import { Refusal } from '../refusal';
import { acceptCode, signIn, signUp } from './accounts';
import { describeCaller } from './routes';
import { hashCode, hashPassword, isPassword, newCode } from './secrets';

/** Says who has come in, so that a client needs no second request, which could fail after a code is used up. */
const withMe = async ({ database }: PublicContext, token: string): Promise<NewSession> => ({
  token,
  me: await asMember(database, token, 'read', describeCaller),
});

async function requirePassword(db: Queries, field: string, password: string): Promise<void> {
  const { hash } = await db.one<{ hash: string }>(sql`select my_password_hash() as hash`);
  if (!(await isPassword(password, hash))) throw Refusal.at(field, 'wrong_password');
}

export const authEndpoints: Endpoint[] = [
  endpoint(authRoutes.signUp, async (request) => withMe(request, await signUp(request))),
  endpoint(authRoutes.signIn, async (request) => withMe(request, await signIn(request))),
  endpoint(authRoutes.acceptInvite, async (request) => withMe(request, await acceptCode(request))),

  endpoint(authRoutes.signOut, async ({ db }) => {
    await db.run(sql`select end_my_session()`);
  }),

  endpoint(authRoutes.endSession, async ({ database, body }) => {
    await database.connect((db) => db.run(sql`delete from private.sessions where id = ${body.session_id}`));
  }),

  endpoint(authRoutes.makeRecoveryCode, async ({ db, body }) => {
    await requirePassword(db, 'password', body.password);
    const code = newCode();
    await db.run(sql`select issue_recovery_code(${hashCode(code)})`);
    return { code };
  }),

  endpoint(authRoutes.declineRecoveryCode, async ({ db }) => {
    await db.run(sql`select decline_recovery_code()`);
  }),

  endpoint(authRoutes.changePassword, async ({ db, body }) => {
    await requirePassword(db, 'current_password', body.current_password);
    await db.run(sql`select change_my_password(${await hashPassword(body.new_password)})`);
  }),

  endpoint(authRoutes.deleteLogin, async ({ db, body }) => {
    await requirePassword(db, 'password', body.password);
    await db.run(sql`select delete_my_login()`);
  }),

  endpoint(companyRoutes.remove, async ({ db, body }) => {
    await requirePassword(db, 'password', body.password);
    await db.run(sql`select delete_my_company()`);
  }),

  endpoint(companyRoutes.wasDeleted, ({ database, query }) =>
    database.connect((db) =>
      db.one<{ deleted: boolean }>(sql`
        select exists (select from private.deleted_companies where id_hash = md5(${query.company_id}::uuid::text)) as deleted`),
    ),
  ),
];
