import { pausedRoutes } from '@timesheet/domain/backups/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { Refusal } from '../refusal';

const paused = new Table(pausedRoutes.list, 'members', 'paused_member_rows');

/** As the database's owner, at sign-in. */
export const isPaused = async (db: Queries, userId: string): Promise<boolean> =>
  (await db.run(sql`
    select from private.paused_members p join members m on m.company_id = p.company_id and m.id = p.member_id
    where m.user_id = ${userId}`)) > 0;

export const pausedEndpoints: Endpoint[] = [
  ...crudEndpoints(paused, { list: pausedRoutes.list }),

  endpoint(pausedRoutes.letIn, async ({ db, body: { member_ids } }) => {
    await db.run(sql`
      update members set status = 'active' where id = any (array(select id from member_pauses where id = any (${member_ids})))`);
    // A stale list must not bring back someone whom the owner has left out or removed meanwhile.
    const active = await db.run(sql`select from members where id = any (${member_ids}) and status = 'active'`);
    if (active < new Set(member_ids).size) throw new Refusal('member_revoked');
    await db.run(sql`select end_pauses()`);
  }),
];
