// A backup of the embedded database: its folder, as a .tar.gz file.
import { createReadStream, createWriteStream } from 'node:fs';
import { cp } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { create, extract } from 'tar';
import type { Database } from '../db/database';

export async function writeArchive(
  database: Database,
  folder: string,
  file: string,
  signal?: AbortSignal,
): Promise<void> {
  const copy = `${file}.folder`;
  // Holding the engine's one connection keeps its files still. Requests wait for the copy, but not for the packing.
  await database.connect(async (db) => {
    await db.script('checkpoint');
    await cp(folder, copy, { recursive: true });
  });
  await pipeline(create({ cwd: copy }, ['.']), createGzip(), createWriteStream(file), { signal });
}

/** Fails on a file that is cut short or changed, since gzip carries a checksum. */
export async function unpackArchive(file: string, folder: string): Promise<void> {
  try {
    await pipeline(
      createReadStream(file),
      createGunzip(),
      extract({ cwd: folder, strict: true, preserveOwner: false }),
    );
  } catch (cause) {
    throw new Error(`${file} could not be unpacked: ${(cause as Error).message}`, { cause });
  }
}
