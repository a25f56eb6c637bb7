import { startRelay } from '@timesheet/server/testing/relay';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { App } from './pages/app';
import { Members, offlineBanner } from './pages/members';
import { Taken } from './pages/taken';
import { Crew } from './pages/timesheet';
import { exportAs, readPdf, readWorkbook } from './support/downloads';
import { test as base, expect } from './support/fixtures';

const test = base.extend<{ server: Awaited<ReturnType<typeof startRelay>> }>({
  server: async ({ owner }, provide) => {
    const server = await startRelay(owner.origin);
    await provide(server);
    server.stop();
  },
});
test.use({ serviceWorkers: 'allow' });

const isInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

/** From now on the server has another page, and a service worker that knows it. */
function release(server, name) {
  server.rewrite = (url, body) => {
    // A request for the icon can wake the old worker during a switch, and under a debugger it never stops again.
    if (url.startsWith('/index.html'))
      return String(body).replace('<html', `<html data-release="${name}"`).replace('/icon-48.png', 'data:,');
    if (url === '/service-worker.js') return String(body).replace(/(url:"index.html",revision:")\w+/, `$1${name}`);
  };
}

async function comeBackTo(page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
}

test('with the server stopped the app opens with its last data, exports it, and then catches up', async ({
  app,
  owner,
  page,
  server,
}) => {
  const taken = new Taken(app);
  const project = await owner.addProject({ status: 'active' });
  await owner.addWorkItem(project, { unit_price: '4321' });
  const { number } = await owner.post('/offer-letters', {
    project_id: project.id,
    date: owner.today,
    valid_until: owner.today,
  });
  await app.open(owner, `${server.origin}/projects/${project.id}`);
  await app.press('Offer letter');
  await expect.poll(() => new Members(app).storedText()).toContain(`\\"${number}\\"`);
  await isInstalled(page);
  const devtools = await page.context().newCDPSession(page);
  expect(await devtools.send('Page.getAppManifest')).toMatchObject({ errors: [], manifest: { name: 'Timesheet' } });

  server.stop();
  await devtools.send('Network.clearBrowserCache');
  await page.reload();
  await expect(app.text(offlineBanner)).toBeVisible();
  await expect(app.button(/^Wall/)).toBeVisible();
  await app.press('Offer letter');
  expect(readPdf(await taken.exportLetter(number, 'PDF')).text).toMatch(wholeAmounts(/Wall.*4,321\.00/));
  expect(readWorkbook(await taken.exportLetter(number, 'Excel')).flatMap(({ rows }) => rows.flat())).toContain(4321);
  await app.press('Close');
  await app.mainTab('More').click();
  await app.press('Settings');
  await expect(app.title).toHaveText('Settings');
  const kept = await page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => url);
  });
  expect(kept.join()).toContain('index.html');
  expect(kept.join()).not.toContain('/api/');

  await owner.addAccount({ name: 'Ziraat' });
  await server.start();
  await page.goto(`${server.origin}/cash`);
  await expect(app.button(/^Ziraat/)).toBeVisible();
  expect(await (await page.goto(`${server.origin}/api/health`)).json()).toMatchObject({ status: 'ok' });
});

test("on an iPhone's home screen a file is shared, after another tap if it took too long", async ({
  app,
  owner,
  page,
}) => {
  await page.addInitScript(() => {
    const refusals = ['NotAllowedError', 'AbortError'];
    window.shared = [];
    async function share({ files: [file] }) {
      window.shared.push(file.name);
      throw new DOMException('', refusals.shift());
    }
    Object.assign(navigator, { standalone: true, canShare: () => true, share });
  });
  await app.open(owner, `/cash/${(await owner.addAccount()).id}`);
  await app.press('Export');
  await app.press(/^Excel/);
  await app.press('Share');
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual(Array(2).fill(expect.stringMatching(/Kasa.*\.xlsx$/)));
  await expect(page.getByRole('status')).toHaveCount(0);
});

async function releaseUnderOpenForm({ app, owner, page, server }) {
  await owner.addAccount();
  await app.open(owner, `${server.origin}/cash`);
  await isInstalled(page);
  await app.press('Add account');
  await app.fill({ Name: 'Ziraat' });
  release(server, 'second');
  await comeBackTo(page);
}

test('a new release waits for an open form, is then offered, and else opens at the next launch', async ({
  app,
  owner,
  page,
  server,
}) => {
  await releaseUnderOpenForm({ app, owner, page, server });
  await expect(page.getByText('A new version is ready.')).toHaveCount(0);
  await app.press('Save');
  await expect(app.button(/^Ziraat/)).toBeVisible();

  await app.press('Update');
  await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
  await expect(app.button(/^Ziraat/)).toBeVisible();

  release(server, 'third');
  await expect(() => comeBackTo(page)).toPass();
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('data-release', 'third');
  await expect(app.button(/^Ziraat/)).toBeVisible();
});

test("updating one tab leaves another tab's form as it is", async ({ app, owner, page, context, server }) => {
  await releaseUnderOpenForm({ app, owner, page, server });

  const other = new App(await context.newPage());
  await other.page.goto(server.origin);
  await expect(other.page.locator('html')).toHaveAttribute('data-release', 'second');
  await expect(app.field('Name')).toHaveValue('Ziraat');
  await app.press('Save');
  await app.press('Update');
  await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
});

const overPlainHttp = (page) =>
  page.addInitScript(() => {
    Object.defineProperty(window, 'isSecureContext', { value: false });
    delete Navigator.prototype.serviceWorker;
  });

/** The server has been upgraded: it names another build, and its History has rows of a kind that this one lacks. */
function upgrade(server) {
  release(server, 'second');
  const { rewrite } = server;
  server.rewrite = (url, body) => {
    if (url.startsWith('/api/history')) return String(body).replaceAll('"cash_accounts"', '"new_kind"');
    return rewrite(url.startsWith('/history') ? '/index.html' : url, body);
  };
  server.headers = { 'web-build': 'second' };
}

for (const hasWorker of [true, false]) {
  test(`after an upgrade, a tab ${hasWorker ? 'with' : 'without'} a worker offers Update where it would crash, and keeps its draft`, async ({
    owner,
    page,
    server,
  }) => {
    const app = new App(page);
    const crew = new Crew(app);
    await owner.addAccount();
    await owner.addStaff();
    if (!hasWorker) await overPlainHttp(page);
    await app.open(owner, `${server.origin}/`);
    if (hasWorker) await isInstalled(page);
    await app.mainTab('Timesheet').click();
    await crew.tick('Ahmet');
    await app.mainTab('More').click();

    upgrade(server);
    await app.press(/^History/);
    await expect(app.title).toHaveText('Update');
    await app.button('Update').first().click();
    await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
    await app.mainTab('Timesheet').click();
    await expect(crew.tickBox('Ahmet')).toBeChecked();
  });
}

test('a tab of any release that asks for a script which has gone is offered Update', async ({
  owner,
  page,
  server,
}) => {
  const app = new App(page);
  const gone = `/_expo/static/js/web/render-pdf-${'0'.repeat(32)}.js`;
  server.rewrite = (url, body) =>
    url.endsWith('.js') ? String(body).replace(/\/_expo[\w/]+render-pdf-\w+\.js/g, gone) : undefined;
  await overPlainHttp(page);
  await app.open(owner, `${server.origin}/cash/${(await owner.addAccount()).id}`);
  await app.press(/^Export/);
  const offer = page.getByRole('alert').filter({ hasText: 'A new version is ready.' });
  await expect(offer).toBeVisible();

  // A real release's main script has another name.
  server.rewrite = undefined;
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await offer.getByRole('button', { name: 'Update' }).click();
  await expect(offer).toHaveCount(0);
  expect((await exportAs(app, 'PDF')).name).toMatch(/\.pdf$/);
  expect(await page.evaluate(async (url) => (await fetch(url)).status, gone)).toBe(404);
});

test('over plain HTTP, where browsers offer no service worker, the app works without one', async ({
  app,
  owner,
  page,
  server,
}) => {
  await overPlainHttp(page);
  await page.clock.install();
  await owner.addAccount();
  await app.open(owner, `${server.origin}/cash`);
  await page.clock.fastForward('01:00');
  await app.press('Add account');
  await app.fill({ Name: 'Ziraat' });
  await app.press('Save');
  await expect(app.button(/^Ziraat/)).toBeVisible();
  expect(server.received.map(({ url }) => url)).not.toContain('/service-worker.js');
});
