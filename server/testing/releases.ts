import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { extract } from 'tar';
import { bundleServer } from '../../scripts/build-server.js';

/** Each release's commit, and the programs that its server starts beside itself. */
export const releases = {
  '0.1.0': { commit: 'd96919f', workers: ['server/src/db/embedded-worker.ts'] },
  '0.2.0': {
    commit: '665cc44',
    workers: ['server/src/embedded/embedded-worker.ts', 'server/src/backups/read-back.ts'],
  },
};

/** Builds a release's server in `root`, from git's history and today's packages. Gives its command. */
export async function buildRelease(version: keyof typeof releases, root: string): Promise<string[]> {
  const { commit, workers } = releases[version];
  const file = join(root, 'source.tar');
  execFileSync('git', ['archive', `--output=${file}`, commit, 'package.json', 'server', 'domain']);
  await extract({ file, cwd: root });
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
  // Found before the workspace's link to today's `domain`.
  mkdirSync(join(root, 'server/src/node_modules/@timesheet'), { recursive: true });
  symlinkSync(join(root, 'domain'), join(root, 'server/src/node_modules/@timesheet/domain'));
  symlinkSync(resolve('server/node_modules'), join(root, 'server/node_modules'));
  await bundleServer(root, ['server/src/cli.ts', ...workers]);
  cpSync('dist/server/empty-database.tar.gz', join(root, 'dist/server/empty-database.tar.gz'));
  return [process.execPath, join(root, 'dist/server/cli.js')];
}
