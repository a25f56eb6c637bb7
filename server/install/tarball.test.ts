import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { launchOptions } from '../../e2e/support/chromium';
import { apiClient } from '../testing/api-client';
import { balancesOf, keepSampleBooks, sampleBalances } from '../testing/sample-books';
import { newFolder, startServer } from '../testing/server-process';

// Vitest's NODE_ENV would otherwise reach the web build.
const npm = (...words) => promisify(execFile)('npm', words, { env: { ...process.env, NODE_ENV: undefined } });

async function pack(folder) {
  await npm('pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

/** Under a name that is not localhost, so the browser treats it as it would a plain HTTP server in the office. */
async function problemsOpening(origin) {
  const args = ['--host-resolver-rules=MAP office.test 127.0.0.1'];
  const browser = await chromium.launch({ ...launchOptions, args });
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ locale: 'en-GB' });
  const problems = [];
  page.on('pageerror', ({ message }) => problems.push(message));
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  await page.goto(`http://office.test:${new URL(origin).port}/`);
  await page.getByRole('button', { name: 'Sign in' }).first().waitFor();
  return problems;
}

test("the installed package's command serves the app, keeps the books and has them after a restart", async () => {
  const cwd = newFolder();
  await npm(
    'install',
    '--prefix',
    cwd,
    '--no-audit',
    '--no-fund',
    process.env.INSTALL_FROM ?? (await pack(newFolder())),
  );
  const start = () =>
    startServer({ DATA_DIR: '' }, { cwd, command: [join(cwd, 'node_modules/.bin/timesheet-project-accounting')] });

  const server = await start();
  const { token } = await keepSampleBooks(server.origin);
  expect(await problemsOpening(server.origin)).toEqual([]);
  expect((await server.stop()).status).toBe(0);

  expect(existsSync(join(cwd, 'data/database'))).toBe(true);
  expect(await balancesOf(apiClient((await start()).origin, token))).toEqual(sampleBalances);
});
