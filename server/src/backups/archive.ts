// A backup of the embedded database: its folder, as a .tar.gz file.
import { createReadStream, createWriteStream } from 'node:fs';
import { cp, mkdir, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { create, extract } from 'tar';
import type { Database } from '../db/database';
import { requireEngineVersion } from '../embedded/data-folder';
import { paths } from '../paths';
import { appendManifest, checkedCounts } from './manifest';
import { outputOf } from './programs';
import { countRows, requireCounts, type RowCounts } from './row-counts';

const readBack = (words: string[], signal?: AbortSignal): Promise<string> =>
  outputOf(process.execPath, [paths.readBack, ...words], { signal }).catch((cause: Error) => {
    throw new Error(`The database in it is damaged: ${cause.message}`, { cause });
  });

/** Fails unless the file matches its checksum, and unpacks to a database with sound pages and all its rows. */
export async function unpackArchive(file: string, folder: string, signal?: AbortSignal): Promise<void> {
  const counts = await checkedCounts(file);
  await pipeline(createReadStream(file), createGunzip(), extract({ cwd: folder, strict: true, preserveOwner: false }), {
    signal,
  }).catch((cause: Error) => {
    throw new Error(`${file} could not be unpacked: ${cause.message}`, { cause });
  });
  await requireEngineVersion(folder);
  requireCounts(JSON.parse(await readBack([folder], signal)) as RowCounts, counts ?? {});
}

/** Ends by restoring the file beside itself, as proof that it can be. */
export async function writeArchive(
  database: Database,
  folder: string,
  file: string,
  signal?: AbortSignal,
): Promise<void> {
  const copy = `${file}.folder`;
  // Holding the engine's one connection keeps its files still. Requests wait for the copy, but not for the rest.
  const counts = await database.connect(async (db) => {
    await db.script('checkpoint');
    await cp(folder, copy, { recursive: true });
    return countRows(db);
  });
  await readBack([copy, 'scrub'], signal);
  await pipeline(create({ cwd: copy }, ['.']), createGzip(), createWriteStream(file), { signal });
  await appendManifest(file, counts);
  await rm(copy, { recursive: true });
  await mkdir(copy);
  await unpackArchive(file, copy, signal);
}
