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

test('the rail asks before it drops a form, and Back and Forward retrace the pages', async ({ app, owner, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.openSettled(owner, '/');
  for (const tab of ['Notes', 'Staff', 'Given projects']) await app.mainTab(tab).click();
  await app.press('Assign work');
  await app.fill({ Job: 'Plaster' });
  await app.mainTab('Given projects').click();
  await app.button('Keep editing').press('Enter');
  await app.mainTab('Home').click();
  // The form is in another tab by now, and comes into view with its question.
  await app.mainTab('Clients').click();
  await app.button('Keep editing').press('Enter');
  await expect(app.field('Job')).toHaveValue('Plaster');
  await app.mainTab('Notes').click();
  await app.button('Discard').press('Enter');
  await expect(page).toHaveURL('/notes');

  const seen = ['Home', 'Notes', 'Staff', 'Given projects', 'Assign work', 'Home', 'Assign work', 'Notes'];
  for (const title of seen.toReversed().slice(1)) {
    await page.goBack();
    await expect(app.title).toHaveText(title);
  }
  await page.reload();
  await expect(app.title).toHaveText('Home');
  for (const title of seen.slice(1)) {
    await page.goForward();
    await expect(app.title).toHaveText(title);
  }
});

test("a link into another tab asks about that tab's form, and a closed page leaves the trail", async ({
  app,
  owner,
  page,
}) => {
  await owner.addAccount();
  await owner.mark(await owner.addStaff());
  await app.openSettled(owner, '/pay-day');
  await new Cash(app).amountFor('Ahmet').fill('750');
  await app.mainTab('Home').click();
  await app.press(/^Owed to staff/);
  await app.press('Discard');
  await expect(page).toHaveURL('/staff');

  await app.press(/^Ahmet/);
  await app.press('Back');
  await expect(page).toHaveURL('/staff');
  await page.goBack();
  await expect(app.title).toHaveText('Pay day');
  await page.goBack();
  await expect(app.title).toHaveText('Home');
});
