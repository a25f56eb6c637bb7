import * as z from 'zod';
import { out } from '../api/fields';
import { route } from '../api/route';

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
