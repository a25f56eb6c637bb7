import * as z from 'zod';
import { fails, id, limits, out } from '../api/fields';
import { idFilters, pageOf, paging, route } from '../api/route';
import { memberRoutes } from '../members/contract';

const backupStatus = z.object({
  last_good_at: out.instant.nullable(),
  /** Set only while the latest attempt is a failed one. */
  failed_at: out.instant.nullable(),
});
export type BackupStatus = z.output<typeof backupStatus>;

export const backupRoutes = {
  status: route({
    method: 'GET',
    path: '/backups/status',
    summary: 'Read when the last good backup was made, and whether one has failed since',
    access: 'owner',
    response: backupStatus,
  }),
};

const pausedMember = memberRoutes.update.response.extend({ backup_at: out.instant });
export type PausedMember = z.output<typeof pausedMember>;

export const pausedRoutes = {
  list: route({
    method: 'GET',
    path: '/paused-members',
    summary: "List who had access when the restored backup was made, and waits for the owner's word",
    access: 'owner',
    query: z.object({ ...paging, ...idFilters('user_id', 'staff_id', 'cash_account_id') }),
    response: pageOf(pausedMember),
  }),
  letIn: route({
    method: 'POST',
    path: '/paused-members/let-in',
    summary: 'Give these paused members their access back. The others stay removed',
    access: 'owner',
    body: z.strictObject({ member_ids: z.array(id).max(limits.bulkRows, fails('too_many_rows')) }),
  }),
};
