import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { chromium, expect as expectInPage } from '@playwright/test';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { App } from '../../e2e/pages/app';
import { launchOptions } from '../../e2e/support/chromium';
import { exportAs } from '../../e2e/support/downloads';
import { apiClient, password } from '../testing/api-client';
import { startCaddy } from '../testing/caddy';
import { untilBackedUp, usePostgres } from '../testing/inspect';
import { balancesOf, keepSampleBooks, sampleBalances } from '../testing/sample-books';
import { logged, newFolder, startServer } from '../testing/server-process';

// Vitest's NODE_ENV would otherwise reach the web build.
const npm = (words, settings = {}) =>
  promisify(execFile)('npm', words, { env: { ...process.env, NODE_ENV: undefined, ...settings } });
// INSTALL_NODE is the folder of another Node, which then installs and runs the package.
const host = { PATH: [process.env.INSTALL_NODE, process.env.PATH].filter(Boolean).join(delimiter) };

async function pack(folder) {
  await npm(['pack', '--pack-destination', folder]);
  return join(folder, readdirSync(folder)[0]);
}

const postgres = usePostgres();
const root = mkdtempSync(join(tmpdir(), 'timesheet-install-'));
const prefix = join(root, 'opt');
const shipped = (name) => join(prefix, 'node_modules/timesheet-project-accounting/deploy', name);

beforeAll(async () => {
  const source = process.env.INSTALL_FROM ?? (await pack(root));
  await npm(['install', '--prefix', prefix, '--engine-strict', '--no-audit', '--no-fund', source], host);
}, 900_000);
afterAll(() => rmSync(root, { recursive: true }));

/** The shipped unit, with the package where it is here. */
const unitText = () => readFileSync(shipped('timesheet.service'), 'utf8').replaceAll('/opt/timesheet', prefix);
const unitCommand = () => [/^ExecStart=(.+)/m.exec(unitText())[1]];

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
  const start = () => startServer({ ...host, DATA_DIR: '' }, { cwd, command: unitCommand() });

  const server = await start();
  const owner = await keepSampleBooks(server.origin);
  expect(await problemsInBrowser(server.origin, owner)).toEqual([]);
  await untilBackedUp(owner);
  // Nothing else is printed, such as a newer Node's warnings.
  expect((await server.stop()).status).toBe(0);
  expect(logged(server)).toEqual(['Backing up.', expect.stringMatching(/^Backed up/)]);

  expect(existsSync(join(cwd, 'data/database'))).toBe(true);
  expect(await balancesOf(apiClient((await start()).origin, owner.token))).toEqual(sampleBalances);
});

test('systemd finds nothing wrong with the unit', async () => {
  const unit = join(newFolder(), 'timesheet.service');
  writeFileSync(unit, unitText());
  // An unknown key or value is only a warning, so the output counts too.
  expect(await promisify(execFile)('systemd-analyze', ['verify', '--recursive-errors=no', unit])).toEqual({
    stdout: '',
    stderr: '',
  });
});

test.each(postgres.engines)(
  'on %s, behind Caddy one signs in, the app installs, and it opens offline',
  async (_, newPlace) => {
    const server = await startServer({ ...host, ...(await newPlace()) }, { command: unitCommand() });
    const owner = await keepSampleBooks(server.origin);
    const caddy = await startCaddy(shipped('Caddyfile'), server.origin);
    const browser = await chromium.launch({ ...launchOptions, args: caddy.browserOptions });
    onTestFinished(() => browser.close());
    const page = await browser.newPage({ locale: 'en-GB' });
    const app = new App(page);
    const expectToSee = (locator) => expectInPage(locator).toBeVisible({ timeout: 30_000 });

    await page.goto(caddy.origin);
    await app.fill({ 'E-mail': owner.email, Password: password });
    await app.press('Sign in');
    await app.mainTab('Cash').click();
    await expectToSee(app.button(/^Kasa/));
    await page.waitForFunction(
      () => navigator.serviceWorker.controller && localStorage.getItem('user/cache')?.includes('Kasa'),
    );

    await caddy.stop();
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await page.reload();
    await expectToSee(app.text("No connection — changes can't be saved"));
    await expectToSee(app.button(/^Kasa/));
    expect(logged(server).join()).not.toContain('TRUST_PROXY');
  },
);
