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
