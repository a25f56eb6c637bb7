import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { extract } from 'tar';
import { bundleServer } from '../../scripts/build-server.js';

const firstRelease = 'd96919f';

/** Builds the first release's server in `root`, from git's history and today's packages. Gives its command. */
export async function buildFirstRelease(root: string): Promise<string[]> {
  const file = join(root, 'source.tar');
  execFileSync('git', ['archive', `--output=${file}`, firstRelease, 'server', 'domain']);
  await extract({ file, cwd: root });
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
  // Found before the workspace's link to today's `domain`.
  mkdirSync(join(root, 'server/src/node_modules/@timesheet'), { recursive: true });
  symlinkSync(join(root, 'domain'), join(root, 'server/src/node_modules/@timesheet/domain'));
  symlinkSync(resolve('server/node_modules'), join(root, 'server/node_modules'));
  await bundleServer(root, ['server/src/cli.ts', 'server/src/db/embedded-worker.ts']);
  for (const path of ['package.json', 'dist/server/empty-database.tar.gz']) cpSync(path, join(root, path));
  return [process.execPath, join(root, 'dist/server/cli.js')];
}
