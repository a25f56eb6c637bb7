// Sign-up, sign-in and invitations happen before there is a member, so these run as the database's owner.
import type { Received } from '@timesheet/domain/api/route';
import type { authRoutes } from '@timesheet/domain/members/contract';
import sql from 'sql-template-tag';
import { isPaused } from '../backups/paused-members';
import { inTransaction, type Database, type Queries } from '../db/database';
import type { PublicContext } from '../http/endpoint';
import type { KeyedRequest } from '../http/idempotency';
import { Refusal } from '../refusal';
import { hashCode, hashPassword, hashSecret, isPassword, newToken } from './secrets';

type Request<Name extends 'signUp' | 'signIn' | 'acceptInvite'> = Received<(typeof authRoutes)[Name]> & PublicContext;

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
async function addOrProveUser(db: Queries, claim: Claim, passwordHash: string): Promise<string | undefined> {
  const added = await db.first<{ id: string }>(sql`
    insert into private.users (email, password_hash) values (${claim.email}, ${passwordHash})
    on conflict (email) do nothing returning id`);
  return added?.id ?? provenUser(db, claim);
}

async function startSession(db: Queries, { company_id, member_id }: Membership): Promise<string> {
  const token = newToken();
  await db.run(sql`
    insert into private.sessions (token_hash, company_id, member_id) values (${hashSecret(token)}, ${company_id}, ${member_id})`);
  return token;
}

async function admittedBefore(db: Queries, claim: Claim, keyed: KeyedRequest): Promise<Membership | undefined> {
  const userId = await provenUser(db, claim);
  if (!userId) return undefined;
  return db.first(sql`
    select company_id, m.id as member_id from members m join private.answers a using (company_id, user_id)
    where user_id = ${userId} and m.status = 'active' and a.key_hash = ${keyed.keyHash} and a.request_hash = ${keyed.requestHash}`);
}

/** Lets someone in once for an `Idempotency-Key`. No token is stored, so a repeat gets a new session instead. */
async function admitOnce(
  { database, keyed, body }: Request<'signUp' | 'acceptInvite'>,
  admit: (db: Queries, claim: Claim, passwordHash: string) => Promise<Membership>,
  joining?: string,
): Promise<string> {
  const [claim, passwordHash] = await Promise.all([
    checkClaim(database, body.email, body.password),
    hashPassword(body.password),
  ]);
  const enter = async (db: Queries): Promise<string> => {
    const membership = (keyed && (await admittedBefore(db, claim, keyed))) ?? (await admit(db, claim, passwordHash));
    if (keyed) {
      await db.run(sql`
        insert into private.answers (company_id, user_id, key_hash, request_hash, body, modules_seen)
        select company_id, user_id, ${keyed.keyHash}, ${keyed.requestHash}, '', '{}' from members
        where company_id = ${membership.company_id} and id = ${membership.member_id}
        on conflict do nothing`);
    }
    return startSession(db, membership);
  };
  // Joining takes the company's lock, and so waits with its other writers.
  return joining
    ? database.turns.write.run(joining, () => inTransaction(database, enter))
    : inTransaction(database, enter);
}

/** Someone whose access was removed cannot sign in, so they are asked for their password instead of being sent there. */
async function takenEmail(db: Queries, { email }: Claim): Promise<Refusal> {
  const canSignIn = await db.run(sql`
    select from private.users u join members m on m.user_id = u.id where u.email = ${email} and m.status = 'active'`);
  return new Refusal('email_taken', {
    fields: canSignIn ? { email: 'email_taken' } : { password: 'password_of_login' },
  });
}

export function signUp(request: Request<'signUp'>): Promise<string> {
  const { body } = request;
  return admitOnce(request, async (db, claim, passwordHash) => {
    const userId = await addOrProveUser(db, claim, passwordHash);
    if (!userId) throw await takenEmail(db, claim);
    const membership = await db.one<Membership>(sql`
      with company as (
        insert into companies (name, needs_name, owner_id, currency, time_zone)
        values (${body.company_name || body.email.replace(/@.*/, '')}, ${!body.company_name}, ${userId},
                ${body.currency}, ${body.time_zone})
        returning id, owner_id)
      insert into members (company_id, user_id, name, role, status)
      select id, owner_id, ${body.owner_name || null}, 'owner', 'active' from company
      returning company_id, id as member_id`);
    await db.run(sql`select private.join_pool(${membership.company_id}, ${request.network})`);
    return membership;
  });
}

export async function signIn({ database, body }: Request<'signIn'>): Promise<string> {
  const claim = await checkClaim(database, body.email, body.password);
  return inTransaction(database, async (db) => {
    const userId = await provenUser(db, claim);
    if (!userId) throw new Refusal('wrong_credentials');
    const membership = await db.first<Membership>(sql`
      select company_id, id as member_id from members where user_id = ${userId} and status = 'active' for share`);
    if (!membership) throw new Refusal((await isPaused(db, userId)) ? 'access_paused' : 'access_revoked');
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

/** An e-mail has one company at a time. Someone who signed up by mistake may give theirs up while it is empty. */
async function freeToJoin(db: Queries, userId: string, joining: string, mayDelete = false): Promise<void> {
  const active = await db.first<{ company_id: string }>(sql`
    select company_id from members where user_id = ${userId} and status = 'active'`);
  if (!active) return;
  const { company_id } = active;
  if (company_id === joining) throw new Refusal('email_taken', { fields: { email: 'member_here' } });

  await db.run(sql`select private.lock_company(${company_id})`);
  const empty = await db.first<{ name: string }>(sql`
    select name from companies c
    where id = ${company_id} and owner_id = ${userId}
      and not exists (select from members where company_id = c.id and role <> 'owner' and user_id is not null
                      union all select from staff where company_id = c.id
                      union all select from cash_accounts where company_id = c.id
                      union all select from clients where company_id = c.id
                      union all select from contractors where company_id = c.id
                      union all select from notes where company_id = c.id)`);
  if (!empty) throw new Refusal('email_taken', { fields: { email: 'member_elsewhere' } });
  if (!mayDelete) throw new Refusal('owns_empty_company', { params: { company: empty.name } });
  await db.run(sql`select private.erase_company(${company_id})`);
}

export async function acceptCode(request: Request<'acceptInvite'>): Promise<string> {
  const codeHash = hashCode(request.body.code);
  const inviter = await request.database.connect((db) =>
    db.first<{ company_id: string }>(sql`select company_id from private.codes where code_hash = ${codeHash}`),
  );
  const join = async (db: Queries, claim: Claim, passwordHash: string): Promise<Membership> => {
    await db.run(sql`select private.lock_company(company_id) from private.codes where code_hash = ${codeHash}`);
    const code = await db.first<Membership & { used: boolean; expired: boolean; user_id: string | null }>(sql`
      select c.company_id, c.member_id, c.used, (c.expires_at <= clock()) is true as expired, m.user_id
      from private.codes c join members m on m.company_id = c.company_id and m.id = c.member_id
      where c.code_hash = ${codeHash}`);
    if (!code) throw Refusal.at('code', 'wrong_code');
    if (code.used || code.expired) throw Refusal.at('code', code.used ? 'code_used' : 'code_expired');

    if (code.user_id) {
      if (code.user_id !== claim.user?.id) throw Refusal.at('email', 'code_for_other_email');
      await resetPassword(db, code.user_id, passwordHash);
    } else {
      // An invitation names nobody, so it must not let its holder take over a removed user's login.
      const userId = await addOrProveUser(db, claim, passwordHash);
      if (!userId) throw new Refusal('email_taken', { fields: { password: 'password_of_login' } });
      await freeToJoin(db, userId, code.company_id, request.body.delete_empty_company);
      await db.run(sql`
        update members set user_id = ${userId}, status = 'active' where company_id = ${code.company_id} and id = ${code.member_id}`);
    }
    await db.run(sql`update private.codes set used = true where code_hash = ${codeHash}`);
    return code;
  };
  return admitOnce(request, join, inviter?.company_id);
}
