import { route } from '@timesheet/domain/api/route';
import sql from 'sql-template-tag';
import * as z from 'zod';
import { endpoint, type Endpoint } from './endpoint';

const backup = z.enum(['ok', 'failing', 'overdue']);

const health = route({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 while the database is ready, with the state of its backups',
  access: 'public',
  response: z.object({ status: z.literal('ok'), backup }),
});

// A day, the hour between two looks, and time to make it. The very first is due from the start of the process.
export const healthEndpoint: Endpoint = endpoint(health, ({ database }) =>
  database.connect((db) =>
    db.one<{ status: 'ok'; backup: z.output<typeof backup> }>(sql`
      select 'ok' as status,
             case when failed_at is not null then 'failing'
                  when coalesce(clock() - last_good_at, make_interval(secs => ${process.uptime()})) > '26 hours' then 'overdue'
                  else 'ok' end as backup
      from private.backups`),
  ),
);
