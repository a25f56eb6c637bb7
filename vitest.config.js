import { defineConfig } from 'vitest/config';

const buildServer = 'server/testing/global-setup.ts';
const serverTests = 'server/{src,safety}/**/*.test.ts';
const otherTests = ['{domain/src,server/testing}/**/*.test.ts', 'app/src/**/*.node.test.ts'];

const project = (name, include, settings) => ({
  test: { name, include, globalSetup: buildServer, testTimeout: 60_000, hookTimeout: 120_000, ...settings },
});

// A worker loads and compiles the server once for all its files, so a test puts back any module that it changes.
const sharingWorkers = (setup) => ({ isolate: false, globalSetup: [buildServer, setup] });

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      project('embedded', [serverTests, ...otherTests], sharingWorkers('server/testing/embedded-setup.ts')),
      // The server's tests again, on a PostgreSQL server that is started for the run.
      project('postgres', [serverTests], sharingWorkers('server/testing/postgres-setup.ts')),
      // Starts, kills and starves real server processes.
      project('reliability', ['server/reliability/*.test.ts'], { testTimeout: 400_000 }),
      // The built web app in WebKit and Firefox.
      project('engines', ['e2e/engines/*.test.ts'], { globalSetup: [buildServer, 'server/testing/embedded-setup.ts'] }),
      // Packs the product, and installs it outside the checkout.
      project('install', ['server/install/*.test.ts'], { globalSetup: [], testTimeout: 900_000 }),
    ],
  },
});
