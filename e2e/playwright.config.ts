import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

const port = Number(process.env.E2E_PORT ?? 3977);

export default defineConfig({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions,
    // Each test would otherwise download the whole build. `installed.spec.ts` allows it.
    serviceWorkers: 'block',
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'desktop', use: { viewport: { width: 1280, height: 800 } }, grep: /@desktop/ },
  ],
  webServer: {
    command: 'node --import tsx ../server/testing/serve-stand-in.ts',
    env: { PORT: String(port) },
    url: `http://127.0.0.1:${port}/api/health`,
    timeout: 120_000,
  },
});
