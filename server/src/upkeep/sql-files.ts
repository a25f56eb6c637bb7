import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { paths } from '../paths';

/** A row of `private.migrations`: one for each migration, and one for the schema folder. */
export interface Applied {
  name: string;
  checksum: string;
}

export type Script = Applied & { text: string };

// Git on Windows may change the line endings.
const readText = async (...path: string[]): Promise<string> =>
  (await readFile(join(...path), 'utf8')).replaceAll('\r\n', '\n');

const script = (name: string, text: string, basis = ''): Script => ({
  name,
  text,
  checksum: createHash('sha256')
    .update(basis + text)
    .digest('hex'),
});

/** Editors and file managers leave files of their own in the folder. */
export const isMigration = (name: string): boolean => /^\d{3}_[a-z0-9_]+\.sql$/.test(name);

export async function readMigrations(): Promise<Script[]> {
  const names = (await readdir(paths.migrations)).filter(isMigration).sort();
  return Promise.all(names.map(async (name) => script(name, await readText(paths.migrations, name))));
}

export const schemaPrefix = 'schema ';

export const schemaFileNames = async (): Promise<string[]> =>
  (await readText(paths.schema, 'order.txt')).trim().split(/\s+/);

/**
 * The whole schema folder as one script. Its name holds the release, because a hash cannot tell newer from older. Its
 * checksum covers the migrations too, so that this one row tells a database's format.
 */
export async function readSchema(): Promise<Script> {
  const { version } = JSON.parse(await readText(paths.manifest)) as { version: string };
  const texts = await Promise.all((await schemaFileNames()).map((name) => readText(paths.schema, name)));
  const migrations = (await readMigrations()).map(({ checksum }) => checksum);
  return script(schemaPrefix + version, texts.join('\n'), migrations.join());
}
