// A backup ends with its own checksum and row counts, so that it stays one file. They are written as further gzip
// members, which tar, pg_restore and earlier releases all pass over.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { appendFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { RowCounts } from './row-counts';

interface Manifest {
  /** Of all that comes before the manifest. */
  sha256: string;
  rows: RowCounts;
}

/** An empty member with a comment. */
const marker = Buffer.concat([
  Buffer.from('1f8b08100000000000ff', 'hex'),
  Buffer.from('timesheet backup manifest\0'),
  Buffer.from('03000000000000000000', 'hex'),
]);
const longestManifest = 64 * 1024;

async function checksumOf(file: string, length = Infinity): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file, { end: length - 1 }), hash);
  return hash.digest('hex');
}

export async function appendManifest(file: string, rows: RowCounts): Promise<void> {
  const manifest: Manifest = { sha256: await checksumOf(file), rows };
  await appendFile(file, Buffer.concat([marker, gzipSync(JSON.stringify(manifest))]));
}

function parseManifest(bytes: Buffer): Manifest | undefined {
  try {
    return JSON.parse(gunzipSync(bytes).toString()) as Manifest;
  } catch {
    return undefined;
  }
}

/** Fails if the file differs from its checksum. The first release's backups have no manifest, and give nothing. */
export async function checkedCounts(file: string): Promise<RowCounts | undefined> {
  const start = Math.max(0, (await stat(file)).size - longestManifest);
  const tail = await buffer(createReadStream(file, { start }));
  const at = tail.lastIndexOf(marker);
  if (at < 0) return undefined;
  const manifest = parseManifest(tail.subarray(at));
  if (manifest?.sha256 === (await checksumOf(file, start + at))) return manifest.rows;
  throw new Error(
    `${file} is damaged: it does not match its checksum. Use another backup, or another copy of this one.`,
  );
}
