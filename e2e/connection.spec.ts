import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { Members, offlineBanner } from './pages/members';
import { expect, test } from './support/fixtures';

async function startAccount(app, owner) {
  await owner.addAccount({ opening_balance: '4321' });
  await app.open(owner, '/cash');
  await expect(app.button(/^Kasa/)).toBeVisible();
  await app.press('Add account');
  await app.fill({ Name: 'Ziraat' });
}

const accountNames = async (owner) => (await owner.get('/cash-accounts')).items.map(({ name }) => name).sort();

async function expectSavedOnce(app, owner) {
  await expect(app.button(/^Ziraat/)).toBeVisible();
  expect(await accountNames(owner)).toEqual(['Kasa', 'Ziraat']);
}

test('offline, Save is disabled and input is kept until the connection is back', async ({ app, owner, context }) => {
  await startAccount(app, owner);
  await context.setOffline(true);
  await expect(app.text(offlineBanner)).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();

  await context.setOffline(false);
  await expect(app.text(offlineBanner)).toHaveCount(0);
  await expect(app.field('Name')).toHaveValue('Ziraat');
  await app.press('Save');
  await expectSavedOnce(app, owner);
});

test('a save that finds the server unreachable raises the banner, and can be retried', async ({ app, owner, page }) => {
  await startAccount(app, owner);
  await page.route('**/api/**', (route) => route.abort('connectionrefused'));
  await app.press('Save');
  await expect(app.text(offlineBanner)).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();

  await page.unrouteAll();
  await app.press('Retry');
  await expectSavedOnce(app, owner);
});

const outages = {
  'refuses connections': (route) => route.abort('connectionrefused'),
  "is hidden by a Wi-Fi network's sign-in page": (route) => route.fulfill({ contentType: 'text/html', body: '<p>Hi' }),
};

for (const [outage, answer] of Object.entries(outages)) {
  test(`while the server ${outage}, the last data is readable, then catches up`, async ({ app, owner, page }) => {
    await owner.addAccount({ opening_balance: '4321' });
    await app.open(owner, '/cash');
    await expect.poll(() => new Members(app).storedText()).toContain('4321.00');
    await page.route('**/api/**', answer);
    await owner.addAccount({ name: 'Ziraat' });

    await page.reload();
    await expect(app.text(offlineBanner)).toBeVisible();
    await expect(app.button(wholeAmounts(/^Kasa.*4,321/))).toBeVisible();
    await app.mainTab('More').click();
    await app.press('Users and permissions');
    await expect(app.text('This was not loaded before the connection dropped.')).toBeVisible();

    await page.unrouteAll();
    await expect(app.text(owner.email)).toBeVisible();
    await expect(app.text(offlineBanner)).toHaveCount(0);
    await app.mainTab('Cash').click();
    await expect(app.button(/^Ziraat/)).toBeVisible();
  });
}

test('401 ends the session and says so', async ({ app, owner }) => {
  await startAccount(app, owner);
  await owner.fault({ mode: '401', method: 'POST' });
  await app.press('Save');
  await expect(app.title).toHaveText('Sign in');
  await expect(app.text('Your session has ended.')).toBeVisible();
  await expect.poll(() => new Members(app).storedText()).not.toMatch(/token|user\//);
});

test('403 says that it is not permitted, and keeps the input', async ({ app, owner }) => {
  await startAccount(app, owner);
  await owner.fault({ mode: '403', method: 'POST' });
  await app.press('Save');
  await expect(app.text('Not permitted.')).toBeVisible();
  await expect(app.field('Name')).toHaveValue('Ziraat');
  await expect(app.button('Retry')).toHaveCount(0);
  expect(await accountNames(owner)).toEqual(['Kasa']);
});

test('500 offers Retry, for a list and for a save', async ({ app, owner }) => {
  await owner.addAccount();
  await owner.fault({ mode: '500', path: '/cash-accounts', times: 99 });
  await app.openSettled(owner, '/cash');
  await expect(app.text('Something went wrong on the server.')).toBeVisible();
  await owner.fault({ times: 0 });
  await app.press('Retry');
  await expect(app.button(/^Kasa/)).toBeVisible();

  await app.press('Add account');
  await app.fill({ Name: 'Ziraat' });
  await owner.fault({ mode: '500', method: 'POST' });
  await app.press('Save');
  await expect(app.text('Something went wrong on the server.')).toBeVisible();
  await expect(app.text(offlineBanner)).toHaveCount(0);
  await app.press('Retry');
  await expectSavedOnce(app, owner);
});

test('a page that loads several things tells an error once, with a Retry only if it can help', async ({
  app,
  owner,
  page,
}) => {
  const person = await owner.addStaff();
  await owner.mark(person);
  await app.openSettled(owner, `/staff/${person.id}`);
  await expect(app.text('Earned')).toBeVisible();

  // The balance on screen is now old, and the lines are missing.
  await owner.fault({ mode: '500', path: `/staff/${person.id}`, times: 99 });
  await owner.post('/notes', { body: 'Order sand' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  await expect(app.text(/could not be refreshed/)).toHaveCount(1);
  await app.control('tab', 'Summary').click();
  await expect(app.text('Something went wrong on the server.')).toHaveCount(1);
  await expect(app.button('Retry')).toHaveCount(1);
  await owner.fault({ times: 0 });
  await app.press('Retry');
  await expect(app.text('Full day')).toBeVisible();
  await expect(app.button('Retry')).toHaveCount(0);

  await owner.fault({ mode: '403', path: `/staff/${person.id}/statement`, times: 99 });
  await app.control('tab', 'Payments').click();
  await expect(app.text('Not permitted.')).toHaveCount(1);
  await expect(app.button('Retry')).toHaveCount(0);

  await app.open(owner, `/contractors/${person.id}`);
  await expect(app.text('This does not exist')).toHaveCount(1);
  await expect(app.button('Retry')).toHaveCount(0);
});

test('a slow save shows a spinner, gives up after 15 seconds and offers Retry', async ({ app, owner, page }) => {
  await startAccount(app, owner);
  await owner.fault({ mode: 'timeout', method: 'POST' });
  // The browser times a request itself, out of a fake clock's reach, so the test shortens the limit in mid-flight.
  const sent = await page.evaluateHandle(() => {
    const requests: XMLHttpRequest[] = [];
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body) requests.push(this);
      send.call(this, body);
    };
    return requests;
  });
  await Promise.all([page.waitForRequest((request) => request.method() === 'POST'), app.press('Save')]);
  await expect(app.top.getByRole('progressbar')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  expect(await sent.evaluate(([save]) => save.timeout)).toBe(15_000);

  await sent.evaluate(([save]) => (save.timeout = 1000));
  await expect(app.text('The server took too long to answer.')).toBeVisible();
  await app.press('Retry');
  await expectSavedOnce(app, owner);
});

test('after a lost reply Retry invites once, and offers a new code for the lost one', async ({ app, owner }) => {
  const members = new Members(app);
  await app.open(owner, '/users');
  await members.startInvitation('Hasan');
  await owner.fault({ mode: 'lost-reply', method: 'POST' });
  await app.press('Create invitation code');
  await expect(app.text('The server did not answer. Retrying is safe')).toBeVisible();

  await app.press('Retry');
  await expect(app.text('the code was lost on its way here')).toBeVisible();
  await app.press('Make a new code');
  expect(await members.shownCode()).toMatch(/^(\w{4}-){3}\w{4}$/);
  expect((await owner.get('/members')).items.filter(({ status }) => status === 'invited')).toHaveLength(1);
});
