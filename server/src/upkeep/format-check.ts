import pg from 'pg';
import { readSchema } from './sql-files';

/**
 * A statement that fails with `DatabaseUnavailable` while another process upgrades the database, and once it has. Read it
 * at the start, since an upgrade may replace the files too.
 */
export async function readFormatCheck(): Promise<string> {
  const { name, checksum } = await readSchema();
  return `select private.require_format(${pg.escapeLiteral(name)}, ${pg.escapeLiteral(checksum)})`;
}
