#!/usr/bin/env node
import { program } from 'commander';
import { backupCommand, checkCommand, moveCommand, resetPasswordCommand, restoreCommand } from './cli/commands';
import { serve } from './cli/serve';
import { readSettings, type Settings } from './settings';

// Data and backups are for their owner's eyes only.
process.umask(0o077);

function command(usage: string, summary: string, run: (settings: Settings, argument: string) => Promise<string>): void {
  program
    .command(usage)
    .description(summary)
    .action(async (argument: string) => console.log(await run(readSettings(process.env), argument)));
}

program
  .name('timesheet-project-accounting')
  .description('With no command, serves the app and its API.')
  .addHelpText(
    'after',
    '\nSettings come from PORT, HOST, DATA_DIR, DATABASE_URL, BACKUP_DIR, SIGNUP, DAILY_WRITE_MB and TRUST_PROXY.',
  )
  .helpCommand(true)
  .showHelpAfterError()
  .action(() => serve(readSettings(process.env)));
command('backup', 'write a backup into BACKUP_DIR and print its path', backupCommand);
command('restore <file>', 'restore a backup, keeping the data that it replaces', restoreCommand);
command('move-to-postgres', 'copy the data in DATA_DIR to the empty database at DATABASE_URL', moveCommand);
command('check', 'recount every total from its rows', checkCommand);
command('reset-password <email>', 'print a new password for someone, and end their sessions', resetPasswordCommand);

await program.parseAsync().catch(({ message }: Error) => {
  console.error(message);
  process.exitCode = 1;
});
