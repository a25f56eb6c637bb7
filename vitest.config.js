import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/**/*.test.ts'],
    globalSetup: 'server/testing/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
