// A backup of a PostgreSQL server: pg_dump's custom format.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { text } from 'node:stream/consumers';
import split from 'split2';
import type { Applied } from '../upkeep/sql-files';
import { rowsInBatch, type Contents, type Part, type Rows } from './contents';

async function* linesFrom(
  program: string,
  options: string[],
  settings: { env?: NodeJS.ProcessEnv; signal?: AbortSignal } = {},
): AsyncGenerator<string> {
  const child = spawn(program, options, { ...settings, stdio: ['ignore', 'pipe', 'pipe'] });
  const complaint = text(child.stderr);
  const failure = once(child, 'close').then(
    async ([status]) => status !== 0 && `${program} failed: ${(await complaint).trim()}`,
    ({ code, message }: NodeJS.ErrnoException) =>
      code === 'ENOENT' ? `${program} was not found. Install PostgreSQL's client programs.` : message,
  );
  try {
    yield* child.stdout.pipe(split());
    const message = await failure;
    if (message) throw new Error(message);
  } finally {
    child.kill();
  }
}

export async function writeDump(databaseUrl: string, file: string, signal?: AbortSignal): Promise<void> {
  // Other users of the machine can read a command line, so the password goes by the environment.
  const url = new URL(databaseUrl);
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  if (url.searchParams.has('password')) url.searchParams.delete('password');
  const env = { ...process.env, ...(password && { PGPASSWORD: password }) };
  const options = ['--format=custom', '--encoding=UTF8', '--no-password', '--schema=public', '--schema=private'];
  await linesFrom('pg_dump', [...options, `--file=${file}`, url.href], { env, signal }).next();
}

const escapes: Partial<Record<string, string>> = { b: '\b', f: '\f', n: '\n', r: '\r', t: '\t', v: '\v' };
const copiedValue = (field: string): string | null =>
  field === '\\N' ? null : field.replace(/\\(.)/g, (_, letter: string) => escapes[letter] ?? letter);

async function* partsOf(file: string, ...selection: string[]): AsyncGenerator<Part> {
  let batch: Rows | undefined;
  for await (const line of linesFrom('pg_restore', ['--data-only', '--file=-', ...selection, file])) {
    if (batch) {
      const ended = line === '\\.';
      if (!ended) batch.rows.push(line.split('\t').map(copiedValue));
      if (!ended && batch.rows.length < rowsInBatch) continue;
      yield batch;
      batch = ended ? undefined : { ...batch, rows: [] };
      continue;
    }
    const [, table, columns] = /^COPY (\S+) \((.+)\) FROM stdin;$/.exec(line) ?? [];
    if (table && columns) batch = { table, columns: columns.replaceAll('"', '').split(', '), rows: [] };
    const [, sequence, value] = /^SELECT pg_catalog\.setval\('(.+)', (\d+), true\);$/.exec(line) ?? [];
    if (sequence && value) yield { sequence, value };
  }
}

export async function contentsOfDump(file: string): Promise<Contents> {
  const history: Applied[] = [];
  for await (const part of partsOf(file, '--schema=private', '--table=migrations')) {
    if ('rows' in part) history.push(...part.rows.map(([name, checksum]) => ({ name, checksum }) as Applied));
  }
  return { history: history.sort((a, b) => (a.name < b.name ? -1 : 1)), parts: partsOf(file) };
}
