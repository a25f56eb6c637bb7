// A backup of a PostgreSQL server: pg_dump's custom format.
import { dirname } from 'node:path';
import sql from 'sql-template-tag';
import { inTransaction, type Database } from '../db/database';
import type { Applied } from '../upkeep/sql-files';
import { bytesInBatch, type Contents, type Part, type Rows } from './contents';
import { libpqEnvironment } from './libpq';
import { appendManifest, checkedCounts } from './manifest';
import { linesFrom, outputOf } from './programs';
import { countRows, requireCounts, type RowCounts } from './row-counts';

const escapes: Partial<Record<string, string>> = { b: '\b', f: '\f', n: '\n', r: '\r', t: '\t', v: '\v' };
const copiedValue = (field: string): string | null =>
  field === '\\N' ? null : field.replace(/\\(.)/g, (_, letter: string) => escapes[letter] ?? letter);

async function* partsOf(file: string, selection: string[] = [], signal?: AbortSignal): AsyncGenerator<Part> {
  let batch: Rows | undefined;
  let bytes = 0;
  for await (const line of linesFrom('pg_restore', ['--data-only', '--file=-', ...selection, file], { signal })) {
    if (batch) {
      const ended = line === '\\.';
      if (!ended) batch.rows.push(line.split('\t').map(copiedValue));
      bytes += line.length;
      if (!ended && bytes < bytesInBatch) continue;
      yield batch;
      [batch, bytes] = [ended ? undefined : { ...batch, rows: [] }, 0];
      continue;
    }
    const [, table, columns] = /^COPY (\S+) \((.+)\) FROM stdin;$/.exec(line) ?? [];
    if (table && columns) batch = { table, columns: columns.replaceAll('"', '').split(', '), rows: [] };
    const [, sequence, value, isUsed] = /^SELECT pg_catalog\.setval\('(.+)', (\d+), (true|false)\);$/.exec(line) ?? [];
    if (sequence && value) yield { sequence, value: isUsed === 'true' ? value : null };
  }
}

export async function contentsOfDump(file: string, signal?: AbortSignal): Promise<Contents> {
  const counts = await checkedCounts(file);
  const history: Applied[] = [];
  for await (const part of partsOf(file, ['--schema=private', '--table=migrations'], signal)) {
    if ('rows' in part) history.push(...part.rows.map(([name, checksum]) => ({ name, checksum }) as Applied));
  }
  return { history: history.sort((a, b) => (a.name < b.name ? -1 : 1)), parts: partsOf(file, [], signal), counts };
}

/** pg_dump notes it in the local time of its machine. */
export async function timeOfDump(file: string): Promise<Date> {
  const [, day, time] = /created at (\S+) (\d\d:\d\d:\d\d)/.exec(await outputOf('pg_restore', ['--list', file])) ?? [];
  return new Date(`${day}T${time}`);
}

async function countDumped({ parts }: Contents): Promise<RowCounts> {
  const counts: RowCounts = {};
  for await (const part of parts) if ('rows' in part) counts[part.table] = (counts[part.table] ?? 0) + part.rows.length;
  return counts;
}

// The rows are counted in the snapshot that pg_dump reads, which lasts only while this transaction does.
const beginSnapshot = `begin isolation level repeatable read read only; set local idle_in_transaction_session_timeout = 0`;
const dumpOptions = ['--format=custom', '--encoding=UTF8', '--no-password', '--schema=public', '--schema=private'];

/** Ends by reading every row back as a restore would. Certificates may be left in the file's folder. */
export async function writeDump(database: Database, url: string, file: string, signal?: AbortSignal): Promise<void> {
  const env = await libpqEnvironment(url, dirname(file));
  const counts = await inTransaction(
    database,
    async (db) => {
      const { snapshot } = await db.one<{ snapshot: string }>(sql`select pg_export_snapshot() as snapshot`);
      await outputOf('pg_dump', [...dumpOptions, `--snapshot=${snapshot}`, `--file=${file}`], { env, signal });
      return countRows(db);
    },
    beginSnapshot,
  );
  await appendManifest(file, counts);
  requireCounts(await countDumped(await contentsOfDump(file, signal)), counts);
}
