import { defineConfig } from 'vitest/config';
import ordinary from './vitest.config.js';

// The server's tests again, on a PostgreSQL server that is started for the run.
export default defineConfig({
  test: {
    ...ordinary.test,
    include: ['server/{src,safety}/**/*.test.ts'],
    globalSetup: [ordinary.test.globalSetup, 'server/testing/postgres-setup.ts'],
  },
});
