import { backupRoutes, type BackupStatus } from '@timesheet/domain/backups/contract';
import sql from 'sql-template-tag';
import { endpoint, type Endpoint } from '../http/endpoint';

export const backupEndpoints: Endpoint[] = [
  endpoint(backupRoutes.status, ({ db }) => db.one<BackupStatus>(sql`select * from backup_status()`)),
];
