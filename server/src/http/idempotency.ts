import { createHmac } from 'node:crypto';
import { limits } from '@timesheet/domain/api/fields';
import type { Route } from '@timesheet/domain/api/route';
import { writeRoutes } from '@timesheet/domain/writes/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { hashSecret } from '../members/secrets';
import { Refusal } from '../refusal';
import { endpoint } from './endpoint';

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

const recall = (db: Queries, keyHash: string): Promise<{ request_hash: string; body: string | null } | undefined> =>
  db.first(sql`select request_hash, nullif(body, ${notKept}) as body from recall_answer(${keyHash})`);

export const findWriteEndpoint = endpoint(writeRoutes.find, async ({ db, query }) => {
  const first = await recall(db, hashSecret(query.key));
  return { saved: first !== undefined, answer: first?.body ? JSON.parse(first.body) : null };
});

/** Runs a write once for its key, and gives the first answer to every repeat. The company's lock queues repeats. */
export async function onceForKey(
  db: Queries,
  key: string,
  route: Route,
  input: object,
  write: () => Promise<string>,
  hasRoom: boolean,
): Promise<string> {
  const { keyHash, requestHash } = keyedRequest(key, route, input);
  const first = await recall(db, keyHash);
  if (first) {
    if (first.request_hash !== requestHash) throw new Refusal('key_reused');
    if (first.body === null) throw new Refusal('already_saved');
    return first.body;
  }

  const answer = await write();
  if (!hasRoom) return answer;
  const { secrets } = route;
  const stored = secrets
    ? JSON.stringify(JSON.parse(answer), (field, value: unknown) => (secrets.includes(field) ? null : value))
    : answer;
  const fits = Buffer.byteLength(stored) <= limits.pageBytes;
  await db.run(sql`select remember_answer(${keyHash}, ${requestHash}, ${fits ? stored : notKept})`);
  return answer;
}
