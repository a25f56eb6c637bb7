import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { App } from '../../e2e/pages/app';
import { launchOptions } from '../../e2e/support/chromium';
import { exportAs } from '../../e2e/support/downloads';
import { apiClient } from '../testing/api-client';
import { untilBackedUp } from '../testing/inspect';
import { balancesOf, keepSampleBooks, sampleBalances } from '../testing/sample-books';
import { newFolder, startServer } from '../testing/server-process';

// Vitest's NODE_ENV would otherwise reach the web build.
const npm = (words, settings = {}) =>
  promisify(execFile)('npm', words, { env: { ...process.env, NODE_ENV: undefined, ...settings } });
// INSTALL_NODE is the folder of another Node, which then installs and runs the package.
const host = { PATH: [process.env.INSTALL_NODE, process.env.PATH].filter(Boolean).join(delimiter) };

async function pack(folder) {
  await npm(['pack', '--pack-destination', folder]);
  return join(folder, readdirSync(folder)[0]);
}

/** Under a name that is not localhost, so the browser treats it as it would a plain HTTP server in the office. */
async function problemsInBrowser(origin, owner) {
  const args = ['--host-resolver-rules=MAP office.test 127.0.0.1'];
  const browser = await chromium.launch({ ...launchOptions, args });
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ locale: 'en-GB', baseURL: `http://office.test:${new URL(origin).port}` });
  const problems = [];
  page.on('pageerror', ({ message }) => problems.push(message));
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  const app = new App(page);
  await app.open(owner, `/cash/${(await owner.get('/cash-accounts')).items[0].id}`);
  expect((await exportAs(app, 'PDF')).name).toMatch(/\.pdf$/);
  expect((await exportAs(app, 'Excel')).name).toMatch(/\.xlsx$/);
  return problems;
}

test("the installed package's command serves the app, keeps the books and has them after a restart", async () => {
  const cwd = newFolder();
  const source = process.env.INSTALL_FROM ?? (await pack(newFolder()));
  await npm(['install', '--prefix', cwd, '--engine-strict', '--no-audit', '--no-fund', source], host);
  const start = () =>
    startServer(
      { ...host, DATA_DIR: '' },
      { cwd, command: [join(cwd, 'node_modules/.bin/timesheet-project-accounting')] },
    );

  const server = await start();
  const owner = await keepSampleBooks(server.origin);
  expect(await problemsInBrowser(server.origin, owner)).toEqual([]);
  await untilBackedUp(owner);
  // Nothing else is printed, such as a newer Node's warnings.
  expect(await server.stop()).toEqual({ status: 0, output: `Open ${server.origin}\n` });

  expect(existsSync(join(cwd, 'data/database'))).toBe(true);
  expect(await balancesOf(apiClient((await start()).origin, owner.token))).toEqual(sampleBalances);
});
