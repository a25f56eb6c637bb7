import { resolve } from 'node:path';
import { email } from '@timesheet/domain/members/contract';
import sql from 'sql-template-tag';
import { backUp } from '../backups/backups';
import { contentsOf, loadContents } from '../backups/contents';
import { restore } from '../backups/restore';
import { closingAfter, inTransaction, openServerDatabase } from '../db/database';
import { markAsMoved } from '../embedded/data-folder';
import { recount } from '../upkeep/recount';
import { resetPassword } from '../members/accounts';
import { hashPassword, newCode } from '../members/secrets';
import type { Settings } from '../settings';
import { withCurrentDatabase, withExistingDatabase } from './open-database';

// Each command answers what to print.

export const backupCommand = (settings: Settings): Promise<string> =>
  withExistingDatabase(settings, (database) => backUp(database, settings.BACKUP_DIR));

export async function restoreCommand(settings: Settings, file: string): Promise<string> {
  const { logins, replaced } = await restore(resolve(file), settings);
  return [
    `Restored ${file}.${replaced ? ` The data that it replaces is kept in ${replaced}.` : ''}`,
    'Everyone is signed out, and every code has ended. Only owners can sign in, with the password that they had at the',
    'backup. Each is then asked whom to let back in. These people had access:',
    // Quoted, since users' text could else hold a line break or drive the terminal.
    ...logins.map(({ company, email, role }) => `  ${JSON.stringify(company)} ${JSON.stringify(email)} ${role}`),
  ].join('\n');
}

export async function moveCommand({ DATABASE_URL, DATA_DIR }: Settings): Promise<string> {
  if (!DATABASE_URL) throw new Error('Set DATABASE_URL to the empty database that should receive the data.');
  await withExistingDatabase({ DATA_DIR }, (source) =>
    closingAfter(openServerDatabase(DATABASE_URL), (target) =>
      // Marked before the copy commits, so that no kill leaves two that both take writes.
      inTransaction(source, async (db) => loadContents(target, await contentsOf(db), () => markAsMoved(DATA_DIR))),
    ),
  );
  return `Copied. Start the server with this DATABASE_URL from now on. ${DATA_DIR} keeps the old data, and will not be served.`;
}

export const checkCommand = (settings: Settings): Promise<string> =>
  withCurrentDatabase(settings, async (database) => {
    const faults = await recount(database);
    if (faults.length > 0) throw new Error(`These differ from the rows that they sum:\n${faults.join('\n')}`);
    return 'Every total matches its rows.';
  });

export const resetPasswordCommand = (settings: Settings, address: string): Promise<string> =>
  withCurrentDatabase(settings, async (database) => {
    const password = newCode();
    const passwordHash = await hashPassword(password);
    await inTransaction(database, async (db) => {
      const user = await db.first<{ id: string }>(
        sql`select id from private.users where email = ${email.safeParse(address).data ?? ''}`,
      );
      if (!user) throw new Error(`No one has the e-mail ${address}.`);
      await resetPassword(db, user.id, passwordHash);
    });
    return `New password: ${password}\nSign in with it, and change it in Settings.`;
  });
