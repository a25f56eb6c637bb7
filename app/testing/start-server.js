const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');

module.exports = async () => {
  const root = join(__dirname, '../..');
  await once(
    spawn(process.execPath, ['-e', "import('./scripts/build-server.js').then((build) => build.buildServer())"], {
      cwd: root,
    }),
    'exit',
  );
  globalThis.standIn = spawn(process.execPath, ['--import', 'tsx', 'server/testing/serve-stand-in.ts'], {
    cwd: root,
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.env.STAND_IN = String(await once(globalThis.standIn.stdout, 'data')).trim();
};
