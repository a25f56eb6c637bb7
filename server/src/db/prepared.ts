// A named statement is planned once a connection; planning through the policies costs more than most queries.
import { createHash } from 'node:crypto';
import type pg from 'pg';

/** Twice the SQL of everyday use. A plan takes up to about a kilobyte for each character. */
const mostCharacters = 200_000;

const prepared = new WeakMap<pg.PoolClient, { names: Map<string, string>; characters: number }>();

export function preparedName(client: pg.PoolClient, text: string): string {
  const { names = new Map<string, string>(), characters = 0 } = prepared.get(client) ?? {};
  const known = names.get(text);
  if (known) return known;
  const name = createHash('sha1').update(text).digest('base64');
  prepared.set(client, { names: names.set(text, name), characters: characters + text.length });
  return name;
}

/** Filters and searches combine without end, and a connection keeps every plan until it is closed. */
export const holdsTooManyPlans = (client: pg.PoolClient): boolean =>
  (prepared.get(client)?.characters ?? 0) > mostCharacters;
