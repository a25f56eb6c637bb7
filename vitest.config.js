import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'server/{reliability,install}/**'],
    globalSetup: 'server/testing/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
