import { addCrew, Crew } from './pages/timesheet';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

test('focus enters each of a stack of sheets, and returns to what opened it', async ({ app, owner, page }) => {
  await owner.addProject();
  await app.open(owner, '/projects');
  await app.button('Add project').press('Enter');
  await expect(app.field('Project name')).toBeFocused();
  await page.keyboard.type('Site B');

  await app.button(/^Client:/).press('Enter');
  await app.button('Add client').press('Enter');
  await expect(app.field('Name')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(app.top.getByRole('alert')).toBeVisible();
  await expect(app.field('Name')).toBeFocused();
  await page.keyboard.type('Deniz');
  await page.keyboard.press('Enter');
  await expect(app.button('Client: Deniz')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(app.button('Keep editing')).toBeFocused();
  await app.button('Discard').press('Enter');
  await expect(app.button('Add project')).toBeFocused();
});

test('a group of choices is one Tab stop, and the arrows choose in it', async ({ app, owner, page }) => {
  await owner.addAccount();
  await app.open(owner, '/cash');
  await app.button('Add account').press('Enter');
  await app.field('Name').press('Tab');
  await page.keyboard.press('ArrowRight');
  await expect(app.control('radio', 'Bank')).toBeChecked();
  await page.keyboard.press('ArrowRight');
  await expect(app.control('radio', 'Cash')).toBeChecked();
  await page.keyboard.press('Tab');
  await expect(app.field('Opening balance')).toBeFocused();
});

test('focus follows to the next screen, and Back returns it to the row', async ({ app, owner, page }) => {
  await app.open(owner, '/more');
  await app.button('Clients').press('Enter');
  await expect(app.title).toHaveText('Clients');
  await expect(app.top).toBeFocused();
  await page.goBack();
  await expect(app.button('Clients')).toBeFocused();
});

test('reloading the page asks before it drops a filled form', async ({ app, owner, page }) => {
  await owner.addAccount();
  await app.open(owner, '/cash');
  await app.press('Add account');
  await app.field('Name').pressSequentially('Safe');
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await Promise.all([asked, page.evaluate('location.reload()')]);
  await expect(app.field('Name')).toHaveValue('Safe');
});

test('a date that does not exist is never saved as another', async ({ app, owner, page }) => {
  const kasa = await owner.addAccount();
  const fuel = await owner.pay(kasa, undefined, '50', {
    kind: 'other_expense',
    description: 'Mazot',
    date: '2024-02-02',
  });
  await app.open(owner, `/cash/${kasa.id}`);
  await app.press(/Mazot/);
  await app.field('Date').fill('2024-02-29');
  await app.field('Date').blur();
  await app.field('Date').focus();
  for (const key of ['ArrowRight', 'ArrowRight', 'ArrowDown']) await page.keyboard.press(key);

  await app.press('Save');
  await expect(app.text('There is no such date')).toBeVisible();
  await app.press('Keep editing');
  await expect(app.field('Date')).toBeFocused();
  await app.press('Save');
  await app.press('Keep 29 Feb 2024');
  await expect(app.field('Date')).toHaveValue('2024-02-29');
  expect(await owner.get(`/cash-movements/${fuel.id}`)).toMatchObject({ date: '2024-02-02' });
});

test("a held Enter stops at pay day's review", async ({ app, owner, page }) => {
  await owner.addAccount();
  await owner.mark(await owner.addStaff());
  await app.open(owner, '/pay-day');
  await expect(app.button('Pay')).toBeEnabled();
  await app.button('Pay').focus();
  await page.keyboard.down('Enter');
  await expect(app.sheets).toHaveCount(1);
  for (let repeat = 0; repeat < 5; repeat++) await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  await page.keyboard.press('Escape');
  await expect(app.sheets).toHaveCount(0);
  expect((await owner.get('/cash-movements')).items).toEqual([]);
});

test('hours are typed straight after + OT', async ({ app, owner, page }) => {
  await owner.addStaff();
  await app.open(owner, '/timesheet');
  await app.button('Add overtime').press('Enter');
  await page.keyboard.type('2');
  await expect(new Crew(app).hours('Ahmet')).toHaveValue('2');
});

test('a picker that is opened by mouse starts in its search, where Enter takes the only match', async ({
  app,
  owner,
  page,
}) => {
  await addCrew(owner, 'Ali', 'Barış', 'Cem', 'Deniz', 'Emre', 'Fuat', 'Gül', 'Hasan');
  await app.open(owner, '/timesheet/past-days');
  await app.press(/^Staff member:/);
  await expect(app.top.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('baris');
  await page.keyboard.press('Enter');
  await expect(app.button('Staff member: Barış')).toBeVisible();
});

test('the month sheet is one Tab stop, and the arrows reach every cell', async ({ app, owner, page }) => {
  await addCrew(owner, ...Array.from({ length: 20 }, (_, index) => `Usta ${index + 10}`));
  await page.setViewportSize({ width: 960, height: 560 });
  await app.open(owner, '/timesheet/month?month=2024-03');
  const cell = (person, day) => app.button(`Usta ${person}, ${day} Mar: Not entered`);
  await expect(cell(10, 31)).toBeAttached();
  await expect(cell(29, 31)).not.toBeAttached();
  await app.button('Next month').press('Tab');
  await expect(cell(10, 1)).toBeFocused();

  for (let day = 1; day <= 31; day++) await page.keyboard.press('ArrowRight');
  for (let person = 11; person <= 29; person++) {
    await expect(cell(person, 31)).toBeAttached();
    await page.keyboard.press('ArrowDown');
  }
  await expect(cell(29, 31)).toBeInViewport({ ratio: 0.99 });
  await page.keyboard.press('Enter');
  await expect(app.text(/^Usta 29 · .*31 Mar/)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(cell(29, 31)).toBeFocused();

  await page.keyboard.press('Shift+Tab');
  await expect(app.button('Next month')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(cell(29, 31)).toBeFocused();

  await page.keyboard.press('Home');
  await expect(cell(29, 1)).toBeFocused();
  await cell(29, 1).hover();
  await page.mouse.wheel(0, -3000);
  await expect(cell(29, 31)).not.toBeAttached();
  await page.keyboard.press('ArrowDown');
  await expect(page.locator(':focus')).toHaveAccessibleName(/^Usta 1\d, 1 Mar/);
});

test("a cash book's buttons are reached without passing its lines, and a refusal focuses the open question", async ({
  app,
  owner,
  page,
}) => {
  const kasa = await owner.addAccount({ opening_balance: '500' });
  await owner.pay(kasa, undefined, '50', { kind: 'other_expense', description: 'Mazot' });
  await app.open(owner, `/cash/${kasa.id}`);
  // A wide window has these buttons in its header.
  await page.setViewportSize({ width: 800, height: 800 });
  await app.button('Export').press('Tab');
  await expect(app.button('Go to the buttons at the bottom')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(app.button('Income')).toBeFocused();

  await page.keyboard.press('Enter');
  await app.fill({ Amount: '5', Date: '2024-02-02', Description: 'Hurda' });
  await page.keyboard.press('Enter');
  await expect(app.control('radio', 'Yes, already included')).toBeFocused();
  await expect(app.control('radio', 'Yes, already included')).not.toBeChecked();
});
