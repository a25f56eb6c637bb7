import { defineConfig } from 'vitest/config';
import ordinary from './vitest.config.js';

// Tests that start, kill and starve real server processes.
export default defineConfig({
  test: { ...ordinary.test, include: ['server/reliability/*.test.ts'], exclude: [], testTimeout: 180_000 },
});
