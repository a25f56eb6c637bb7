// Sign-up, sign-in and invitations happen before there is a member, so these run as the database's owner.
import type { Received } from '@timesheet/domain/api/route';
import type { authRoutes } from '@timesheet/domain/members/contract';
import sql from 'sql-template-tag';
import { inTransaction, type Database, type Queries } from '../db/database';
import { Refusal } from '../refusal';
import { hashCode, hashPassword, hashSecret, isPassword, newToken } from './secrets';

type Body<Name extends 'signUp' | 'signIn' | 'acceptInvite'> = Received<(typeof authRoutes)[Name]>['body'];

interface User {
  id: string;
  password_hash: string;
}

interface Membership {
  company_id: string;
  member_id: string;
}

/** What is known of an e-mail and password. Hashing is slow, so it is done before any transaction begins. */
interface Claim {
  email: string;
  user: User | undefined;
  passwordMatches: boolean;
}

async function checkClaim(database: Database, email: string, password: string): Promise<Claim> {
  const user = await database.connect((db) =>
    db.first<User>(sql`select id, password_hash from private.users where email = ${email}`),
  );
  return { email, user, passwordMatches: await isPassword(password, user?.password_hash) };
}

/** The id of the claim's user, locked, unless their password has changed since it was checked. */
async function provenUser(db: Queries, { user, passwordMatches }: Claim): Promise<string | undefined> {
  if (!user || !passwordMatches) return undefined;
  const unchanged = await db.run(sql`
    select from private.users where id = ${user.id} and password_hash = ${user.password_hash} for no key update`);
  return unchanged ? user.id : undefined;
}

/** An e-mail that is already known can be used again only with its password. */
async function addOrProveUser(db: Queries, claim: Claim, passwordHash: string): Promise<string> {
  const added = await db.first<{ id: string }>(sql`
    insert into private.users (email, password_hash) values (${claim.email}, ${passwordHash})
    on conflict (email) do nothing returning id`);
  const userId = added?.id ?? (await provenUser(db, claim));
  if (!userId) throw Refusal.at('email', 'email_taken');
  return userId;
}

async function startSession(db: Queries, { company_id, member_id }: Membership): Promise<{ token: string }> {
  const token = newToken();
  await db.run(sql`
    insert into private.sessions (token_hash, company_id, member_id) values (${hashSecret(token)}, ${company_id}, ${member_id})`);
  return { token };
}

export async function signUp(database: Database, body: Body<'signUp'>): Promise<{ token: string }> {
  const [claim, passwordHash] = await Promise.all([
    checkClaim(database, body.email, body.password),
    hashPassword(body.password),
  ]);
  return inTransaction(database, async (db) => {
    const userId = await addOrProveUser(db, claim, passwordHash);
    const membership = await db.one<Membership>(sql`
      with company as (
        insert into companies (name, owner_id, currency, time_zone)
        values (${body.company_name || body.email.replace(/@.*/, '')}, ${userId}, ${body.currency}, ${body.time_zone})
        returning id, owner_id)
      insert into members (company_id, user_id, role, status) select id, owner_id, 'owner', 'active' from company
      returning company_id, id as member_id`);
    return startSession(db, membership);
  });
}

export async function signIn(database: Database, { email, password }: Body<'signIn'>): Promise<{ token: string }> {
  const claim = await checkClaim(database, email, password);
  return inTransaction(database, async (db) => {
    const userId = await provenUser(db, claim);
    if (!userId) throw new Refusal('wrong_credentials');
    const membership = await db.first<Membership>(sql`
      select company_id, id as member_id from members where user_id = ${userId} and status = 'active' for share`);
    if (!membership) throw new Refusal('access_revoked');
    return startSession(db, membership);
  });
}

/** Sets a password without knowing the old one, and ends every session that the old one started. */
export async function resetPassword(db: Queries, userId: string, passwordHash: string): Promise<void> {
  await db.run(sql`update private.users set password_hash = ${passwordHash} where id = ${userId}`);
  await db.run(sql`
    delete from private.sessions s using members m
    where m.user_id = ${userId} and m.status = 'active' and s.company_id = m.company_id and s.member_id = m.id`);
}

/** Frees someone who signed up by mistake to join their real company. */
const removeEmptyCompany = (db: Queries, ownerId: string, joining: string): Promise<number> =>
  db.run(sql`
    delete from companies c
    where owner_id = ${ownerId} and id <> ${joining}
      and not exists (select from members where company_id = c.id and role <> 'owner' and user_id is not null
                      union all select from staff where company_id = c.id
                      union all select from cash_accounts where company_id = c.id
                      union all select from clients where company_id = c.id
                      union all select from contractors where company_id = c.id
                      union all select from notes where company_id = c.id)`);

export async function acceptCode(database: Database, body: Body<'acceptInvite'>): Promise<{ token: string }> {
  const [claim, passwordHash] = await Promise.all([
    checkClaim(database, body.email, body.password),
    hashPassword(body.password),
  ]);
  const codeHash = hashCode(body.code);
  return inTransaction(database, async (db) => {
    await db.run(sql`select private.lock_company(company_id) from private.codes where code_hash = ${codeHash}`);
    const code = await db.first<Membership & { used: boolean; expired: boolean; user_id: string | null }>(sql`
      select c.company_id, c.member_id, c.used, c.expires_at <= clock() as expired, m.user_id
      from private.codes c join members m on m.company_id = c.company_id and m.id = c.member_id
      where c.code_hash = ${codeHash}`);
    if (!code) throw Refusal.at('code', 'wrong_code');
    if (code.used || code.expired) throw Refusal.at('code', code.used ? 'code_used' : 'code_expired');

    if (code.user_id) {
      if (code.user_id !== claim.user?.id) throw Refusal.at('email', 'code_for_other_email');
      await resetPassword(db, code.user_id, passwordHash);
    } else {
      const userId = await addOrProveUser(db, claim, passwordHash);
      await removeEmptyCompany(db, userId, code.company_id);
      await db.run(sql`
        update members set user_id = ${userId}, status = 'active' where company_id = ${code.company_id} and id = ${code.member_id}`);
    }
    await db.run(sql`update private.codes set used = true where code_hash = ${codeHash}`);
    return startSession(db, code);
  });
}
