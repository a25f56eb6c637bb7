import { authRoutes } from '@timesheet/domain/members/contract';
import sql from 'sql-template-tag';
import { endpoint, type Endpoint } from '../http/endpoint';
import { Refusal } from '../refusal';
import { acceptCode, signIn, signUp } from './accounts';
import { hashPassword, isPassword } from './secrets';

export const authEndpoints: Endpoint[] = [
  endpoint(authRoutes.signUp, ({ database, body }) => signUp(database, body)),
  endpoint(authRoutes.signIn, ({ database, body }) => signIn(database, body)),
  endpoint(authRoutes.acceptInvite, ({ database, body }) => acceptCode(database, body)),

  endpoint(authRoutes.signOut, async ({ db }) => {
    await db.run(sql`select end_my_session()`);
  }),

  endpoint(authRoutes.changePassword, async ({ db, body }) => {
    const { hash } = await db.one<{ hash: string }>(sql`select my_password_hash() as hash`);
    if (!(await isPassword(body.current_password, hash))) throw Refusal.at('current_password', 'wrong_password');
    await db.run(sql`select change_my_password(${await hashPassword(body.new_password)})`);
  }),
];
