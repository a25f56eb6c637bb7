import { route } from '@timesheet/domain/api/route';
import * as z from 'zod';
import { endpoint, type Endpoint } from './endpoint';
import { Refusal } from '../refusal';

const health = route({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 while the database is ready',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});

export const healthEndpoint: Endpoint = endpoint(health, async ({ database }) => {
  await database
    .connect((db) => db.script('select 1'))
    .catch(() => Promise.reject(new Refusal('database_unavailable')));
  return { status: 'ok' } as const;
});
