import { createHmac } from 'node:crypto';
import type { Route } from '@timesheet/domain/api/route';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { hashSecret } from '../members/secrets';

/** What is stored of a request that has an `Idempotency-Key`. */
export interface KeyedRequest {
  keyHash: string;
  requestHash: string;
}

export const keyedRequest = (key: string, route: Route, input: object): KeyedRequest => ({
  keyHash: hashSecret(key),
  // Keyed by the key, which is not stored, so that the hash gives away no password.
  requestHash: createHmac('sha256', key)
    .update(`${route.method} ${route.path} ${JSON.stringify(input)}`)
    .digest('hex'),
});

/** Runs a write once for its key, and gives the first answer to every repeat. The company's lock queues repeats. */
export async function onceForKey(
  db: Queries,
  key: string,
  route: Route,
  input: object,
  write: () => Promise<string>,
): Promise<string> {
  const { keyHash, requestHash } = keyedRequest(key, route, input);
  const { first } = await db.one<{ first: string | null }>(
    sql`select recall_answer(${keyHash}, ${requestHash}) as first`,
  );
  if (first !== null) return first;

  const answer = await write();
  const { secrets } = route;
  const stored = secrets
    ? JSON.stringify(JSON.parse(answer), (field, value: unknown) => (secrets.includes(field) ? null : value))
    : answer;
  await db.run(sql`select remember_answer(${keyHash}, ${requestHash}, ${stored})`);
  return answer;
}
