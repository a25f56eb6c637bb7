import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { expect, test } from './support/fixtures';

test('the set-up prompts lead to a first person and account, and then go', async ({ app, owner }) => {
  await owner.addProject();
  await app.open(owner);
  await app.press(/^Add your first staff member/);
  await app.fill({ Name: 'Ahmet', 'Daily wage': '1 250,50' });
  await app.press('Save');
  await app.press(/^Add your first cash account/);
  await app.fill({ Name: 'Kasa', 'Opening balance': '₺5,000' });
  await app.press('Save');

  await expect(app.button('Total cash ₺5,000')).toBeVisible();
  await expect(app.button("Enter today's timesheet 0 of 1 entered")).toBeVisible();
  await expect(app.text('Add your first')).toHaveCount(0);
  expect((await owner.get('/staff')).items[0].daily_wage).toBe('1250.50');
});

test('each card opens its list, and the browser goes back and reloads in place', async ({ app, owner, page }) => {
  await app.open(owner);
  const lists = {
    'Owed to staff': 'staff',
    'Total cash': 'cash',
    'From clients': 'projects',
    'To contractors': 'contractors',
  };
  for (const [card, path] of Object.entries(lists)) {
    await app.press(new RegExp(`^${card}`));
    await expect(page).toHaveURL(`/${path}`);
    await page.goBack();
    await expect(app.title).toHaveText('Home');
  }
  await page.goForward();
  await page.reload();
  await expect(app.title).toHaveText('Contractors');
});

test('a first visit needs at most 535 kB before Home works, all of it cached for good', async ({
  app,
  owner,
  page,
}) => {
  await page.route(/\/(screens|Bars)-\w+\.js$/, () => undefined);
  const files = [];
  page.on('response', (response) => /\.(js|woff2|ttf)$/.test(response.url()) && files.push(response.headers()));
  await app.open(owner);
  await expect(app.button(/^Total cash/)).toBeVisible();
  const sizes = await page.evaluate(() => performance.getEntries().map(({ transferSize = 0 }) => transferSize));
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(535_000);
  expect(files.filter((headers) => headers['content-type'] === 'font/woff2')).toHaveLength(4);
  for (const headers of files) expect(headers['cache-control']).toContain('immutable');
});

test('the other screens are fetched unasked, and then open without the network', async ({ app, owner, context }) => {
  const fetched = app.page.waitForEvent('requestfinished', (request) => request.url().includes('/screens-'));
  await app.open(owner);
  await fetched;
  await context.setOffline(true);
  for (const tab of ['Timesheet', 'Staff', 'Cash', 'More']) {
    await app.mainTab(tab).click();
    await expect(app.title).toHaveText(tab);
  }
});

test('a screen that could not be fetched says so, and comes with the connection or with Retry', async ({
  app,
  owner,
  page,
}) => {
  await page.route('**/screens-*.js', (route) => route.abort());
  await app.open(owner);
  await page.route('**/api/**', (route) => route.abort());
  await app.mainTab('Staff').click();
  await expect(app.text('It will appear when the connection is back.')).toBeVisible();
  await page.unrouteAll();
  await expect(app.title).toHaveText('Staff');

  await page.route('**/screens-*.js', (route) => route.fulfill({ status: 404 }));
  await page.reload();
  await expect(app.button('Retry')).toBeVisible();
  await page.unrouteAll();
  await app.press('Retry');
  await expect(app.title).toHaveText('Staff');
});

test('the crew form is ready behind Home, and opens with its people if the signal has gone', async ({
  app,
  owner,
  page,
}) => {
  await owner.addStaff({ name: 'Ahmet' });
  await app.open(owner);
  await expect(page.getByRole('checkbox', { name: 'Ahmet', includeHidden: true })).toBeAttached();
  await expect(app.title).toHaveText('Home');
  await page.context().setOffline(true);
  await app.mainTab('Timesheet').click();
  await expect(app.control('checkbox', 'Ahmet')).toBeVisible();
});

test('a tab that was drawn ahead catches up when it is opened', async ({ app, owner, page }) => {
  const person = await owner.addStaff({ name: 'Ahmet', daily_wage: '1000' });
  await app.open(owner);
  await expect(page.getByRole('checkbox', { name: 'Ahmet', includeHidden: true })).toBeAttached();
  await owner.mark(person, owner.today, { day_type: 'double' });
  // An answer counts as fresh for a second.
  await page.waitForTimeout(1000);
  await app.mainTab('Staff').click();
  await expect(app.button(wholeAmounts(/^Ahmet.*₺2,000/))).toBeVisible();
});

test('the small fonts have the Turkish letters, the lira sign and the icons', async ({ app, owner, page }) => {
  await owner.mark(await owner.addStaff({ name: 'Ğğİı Şşçöü' }));
  await app.open(owner);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('DOM.enable');
  await devtools.send('CSS.enable');
  async function fontsOf(locator) {
    await locator.evaluate((element) => element.setAttribute('id', 'asked'));
    const { root } = await devtools.send('DOM.getDocument');
    const { nodeId } = await devtools.send('DOM.querySelector', { nodeId: root.nodeId, selector: '#asked' });
    const { fonts } = await devtools.send('CSS.getPlatformFontsForNode', { nodeId });
    await locator.evaluate((element) => element.removeAttribute('id'));
    return fonts.map(({ familyName }) => familyName).join();
  }
  for (const text of ['Ğğİı Şşçöü', '₺1,000']) expect(await fontsOf(app.text(text).first())).toMatch(/^Inter[^,]*$/);
  const icons = await app.text(/^[\ue000-\uf8ff]$/).all();
  expect(icons.length).toBeGreaterThan(5);
  for (const icon of icons) expect(await fontsOf(icon)).toBe('Ionicons');
});
