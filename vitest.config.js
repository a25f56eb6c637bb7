import { defineConfig } from 'vitest/config';

const buildServer = 'server/testing/global-setup.ts';
const serverTests = 'server/{src,safety}/**/*.test.ts';

const project = (name, include, settings) => ({
  test: { name, include, globalSetup: buildServer, testTimeout: 60_000, hookTimeout: 120_000, ...settings },
});

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      project('embedded', ['domain/src/**/*.test.ts', 'app/src/**/*.node.test.ts', serverTests], {
        globalSetup: [buildServer, 'server/testing/embedded-setup.ts'],
      }),
      // The server's tests again, on a PostgreSQL server that is started for the run.
      project('postgres', [serverTests], { globalSetup: [buildServer, 'server/testing/postgres-setup.ts'] }),
      // Starts, kills and starves real server processes.
      project('reliability', ['server/reliability/*.test.ts'], { testTimeout: 180_000 }),
      // Packs the product, and installs it outside the checkout.
      project('install', ['server/install/*.test.ts'], { globalSetup: [], testTimeout: 900_000 }),
    ],
  },
});
