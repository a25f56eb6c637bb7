import { startBugsnagMock } from '@timesheet/server/testing/bugsnag-mock';
import { App } from './pages/app';
import { expect, test } from './support/fixtures';

// The server's policy lets the page report to Bugsnag, and not to the mock.
test.use({ bypassCSP: true });

/** Serves the app as if it had been built with these Bugsnag settings. */
const buildWith = (page, settings) =>
  page.route('**/index-*.js', async (route) => {
    const inConfig = JSON.stringify(`"bugsnag":${JSON.stringify(settings)}`).slice(1, -1);
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replace(/\\"bugsnag\\":\{.*?\}/, inConfig),
    });
  });

async function crashUsersScreen(app) {
  await app.page.route('**/api/members?*', (route) => route.fulfill({ json: { items: [null] } }), { times: 1 });
  await app.press('Users and permissions');
  await expect(app.title).toHaveText('Something went wrong');
}

test('a crashed screen has a way back, and without a key Bugsnag is not loaded', async ({ app, owner, page }) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await buildWith(page, {});
  await app.open(owner, '/more');
  await crashUsersScreen(app);
  await app.press('Go back');
  await app.press('Users and permissions');
  await expect(app.text(owner.email)).toBeVisible();
  expect(requested.join()).not.toContain('bugsnag');
});

test('a report carries the two ids and no text, and is sent once', async ({ owner, page }) => {
  const bugsnag = await startBugsnagMock();
  bugsnag.status = 500;
  const app = new App(page);
  await buildWith(page, bugsnag.settings);
  await app.open(owner, '/more');
  await crashUsersScreen(app);
  await expect.poll(() => bugsnag.received.length).toBe(1);
  await page.evaluate(() => {
    console.log('Ahmet is owed 1250.50');
    void Promise.reject(new RangeError('Ahmet is owed\n at 1250.50:10', { cause: { note: 'Ahmet' } }));
  });
  await expect.poll(() => bugsnag.received.length).toBe(2);

  bugsnag.status = 202;
  await page.reload();
  await app.mainTab('Home').click();
  await expect(app.text('Owed to staff')).toBeVisible();
  bugsnag.stop();
  const events = bugsnag.received.flatMap((report) => report.events);
  const ids = { user: { id: owner.me.user_id }, metaData: { company: { id: owner.me.company.id } } };
  expect(events).toMatchObject([
    { ...ids, unhandled: false },
    { ...ids, unhandled: true },
  ]);
  expect(events[0].exceptions[0].errorClass).toBe('TypeError');
  expect(events[0].exceptions[0].stacktrace[0].file).toContain('/screens-');
  expect(JSON.stringify(events)).not.toMatch(/Ahmet|1250\.50|Yıldız|example\.com|breadcrumbs/);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('bugsnag');
});
