// The browser's Back, which is also Android's back gesture in the installed web app.
import { Cash } from './pages/cash';
import { expect, test } from './support/fixtures';

test('Back closes the topmost sheet, and asks before it drops input @desktop', async ({ app, owner, page }) => {
  await app.openSettled(owner, '/');
  await app.mainTab('Cash').click();
  await app.button('Add account').first().click();
  await app.fill({ Name: 'Kasa' });

  await page.goBack();
  await expect(app.text('Discard what you entered?')).toBeVisible();
  await page.goBack();
  await expect(app.field('Name')).toHaveValue('Kasa');
  await page.goBack();
  await app.press('Discard');
  await expect(app.sheets).toHaveCount(0);
  await expect(app.title).toHaveText('Cash');
  await expect(page).toHaveURL('/cash');

  await page.goBack();
  await expect(app.title).toHaveText('Home');
});

test('on the first page Back closes one sheet at a time, and only then leaves the app', async ({
  app,
  owner,
  page,
}) => {
  await app.openSettled(owner, '/projects');
  await app.button('Add project').first().click();
  await app.press(/^Client:/);
  await expect(app.sheets).toHaveCount(2);

  for (const left of [1, 0]) {
    await page.goBack();
    await expect(app.sheets).toHaveCount(left);
  }
  await expect(page).toHaveURL('/projects');
  await page.goBack();
  await expect(page).toHaveURL('/api/health');
});

test('a sheet waits behind its History, whichever Back returns to it', async ({ app, owner, page }) => {
  const usta = await owner.addContractor();
  await app.openSettled(owner, `/contractors/${usta.id}`);
  await app.press('Edit contractor');
  await app.fill({ Name: 'Usta Boya' });

  for (const goBack of [() => page.goBack(), () => app.press('Back')]) {
    await app.button('History').press('Enter');
    await expect(page).toHaveURL(/history/);
    await goBack();
    await expect(page).toHaveURL(`/contractors/${usta.id}`);
    await expect(app.field('Name')).toHaveValue('Usta Boya');
  }
});

test('a screen with input asks too, and Back closes that question', async ({ app, owner, page }) => {
  await app.openSettled(owner, '/given');
  await app.press('Assign work');
  await app.fill({ Job: 'Plaster' });

  await page.goBack();
  await expect(app.text('Discard what you entered?')).toBeVisible();
  await expect(page).toHaveURL('/assign');
  await page.goBack();
  await expect(app.field('Job')).toHaveValue('Plaster');
  await page.goBack();
  await expect(app.button('Discard')).toBeVisible();
  await expect(page).toHaveURL('/assign');
  await app.press('Discard');
  await expect(page).toHaveURL('/given');
  await expect(app.button('Assign work')).toBeVisible();
});

test('Back from another tab returns to the screen that was left, with its input', async ({ app, owner, page }) => {
  await owner.addAccount();
  await owner.mark(await owner.addStaff());
  await app.openSettled(owner, '/');
  await app.mainTab('Staff').click();
  await app.press('Pay day');
  await new Cash(app).amountFor('Ahmet').fill('750');
  await app.mainTab('Home').click();
  await expect(page).toHaveURL('/');

  await page.goBack();
  await expect(new Cash(app).amountFor('Ahmet')).toHaveValue(/^750(\.00)?$/);
  await expect(app.sheets).toHaveCount(0);
});
