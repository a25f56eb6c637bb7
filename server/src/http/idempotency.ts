import { createHmac } from 'node:crypto';
import { limits } from '@timesheet/domain/api/fields';
import type { Route } from '@timesheet/domain/api/route';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { hashSecret } from '../members/secrets';
import { Refusal } from '../refusal';

/** Stored in place of an answer that is longer than a page. It is no JSON, so no answer equals it. */
const notKept = 'not kept';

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
  if (first === notKept) throw new Refusal('already_saved');
  if (first !== null) return first;

  const answer = await write();
  const { secrets } = route;
  const stored = secrets
    ? JSON.stringify(JSON.parse(answer), (field, value: unknown) => (secrets.includes(field) ? null : value))
    : answer;
  const fits = Buffer.byteLength(stored) <= limits.pageBytes;
  await db.run(sql`select remember_answer(${keyHash}, ${requestHash}, ${fits ? stored : notKept})`);
  return answer;
}
