import { authRoutes, companyRoutes, memberRoutes, type Me, type Member } from '@timesheet/domain/members/contract';
import sql from 'sql-template-tag';
import type { Caller } from '../db/as-member';
import type { Queries } from '../db/database';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { Refusal } from '../refusal';
import { hashCode, newCode } from './secrets';

const companies = new Table(companyRoutes.update, 'companies', 'companies');
const members = new Table(memberRoutes.list, 'members', 'member_rows');

async function withNewCode(db: Queries, id: string): Promise<Member & { invite_code: string }> {
  const code = newCode();
  await db.run(sql`select issue_code(${id}, ${hashCode(code)})`);
  return { ...(await members.get(db, id)), invite_code: code };
}

export const describeCaller = async (db: Queries, caller: Caller): Promise<Me> => ({
  ...caller,
  ...(await db.one<Omit<Me, keyof Caller | 'company'>>(sql`
    select currency_is_fixed(), my_session_id() as session_id, my_recovery_code_state() as recovery_code`)),
  company: await companies.get(db, caller.company_id),
});

export const memberEndpoints: Endpoint[] = [
  endpoint(authRoutes.me, ({ db, caller }) => describeCaller(db, caller)),
  endpoint(companyRoutes.update, ({ db, caller, body }) =>
    companies.update(db, caller.company_id, { ...body, needs_name: body.name ? false : undefined }),
  ),

  ...crudEndpoints(members, { list: memberRoutes.list }),
  endpoint(memberRoutes.newCode, ({ db, id }) => withNewCode(db, id)),
  endpoint(memberRoutes.invite, async ({ db, body }) => withNewCode(db, await members.insert(db, body))),

  endpoint(memberRoutes.update, async ({ db, id, body }) => {
    const { role, permissions } = await members.get(db, id);
    if (role === 'owner' && body.permissions) throw Refusal.at('permissions', 'owner_is_fixed');
    // Edit on Cash covers every account, so whoever gets it stops holding one.
    const box = body.permissions?.cash === 'edit' && { cash_account_id: null };
    return members.update(db, id, { ...box, ...body, permissions: { ...permissions, ...body.permissions } });
  }),
];
