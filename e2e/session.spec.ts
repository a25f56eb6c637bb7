import { password, signUp } from '@timesheet/server/testing/api-client';
import { App } from './pages/app';
import { Members } from './pages/members';
import { expect, test } from './support/fixtures';

/** Opens Cash, and waits until its balance is in the browser's storage. */
async function openCash(app, owner, member) {
  await owner.addAccount({ opening_balance: '4321' });
  await app.open(member, '/cash');
  await expect.poll(() => new Members(app).storedText()).toContain('4321.00');
}

const userKeys = async (app) => Object.keys(await new Members(app).stored()).filter((key) => key !== 'preferences');

test('a revoked member lands on Sign in at the next request, with nothing left behind', async ({ app, owner }) => {
  const accountant = await owner.addSubuser({ cash: 'edit' });
  await openCash(app, owner, accountant);
  await owner.patch(`/members/${accountant.member.id}`, { status: 'revoked' });
  await app.mainTab('Home').click();
  await expect(app.text('Your session has ended.')).toBeVisible();
  await expect.poll(() => userKeys(app)).toEqual([]);

  await new Members(app).signIn(accountant.email, password);
  await expect(app.text('Your access has been removed.')).toBeVisible();
});

test('a permission taken away takes its tab, its URL and its cached data', async ({ app, owner, page }) => {
  const accountant = await owner.addSubuser({ cash: 'edit', staff: 'view' });
  await openCash(app, owner, accountant);
  await app.press('Add account');
  await app.fill({ Name: 'Ziraat' });
  await owner.patch(`/members/${accountant.member.id}`, { permissions: { cash: 'none' } });
  await app.press('Save');

  await expect(app.text('Not permitted any more: Cash.')).toBeVisible();
  await expect(app.title).toHaveText('Home');
  await expect(app.mainTab('Cash')).toHaveCount(0);
  await expect(page).toHaveURL('/');
  await expect.poll(() => new Members(app).storedText()).toContain('staff_owed');
  expect(await new Members(app).storedText()).not.toContain('4321.00');
  await page.goto('/cash');
  await expect(app.title).toHaveText('Home');
});

test('a permission that is given appears within a minute, and an open form keeps its input', async ({
  app,
  owner,
  page,
}) => {
  const accountant = await owner.addSubuser({ cash: 'edit' });
  await page.clock.install();
  await openCash(app, owner, accountant);
  await app.press('Add account');
  await app.fill({ Name: 'Ziraat' });
  await owner.patch(`/members/${accountant.member.id}`, { permissions: { staff: 'view' } });
  await page.clock.fastForward('01:00');

  await expect(app.text('The owner has changed your permissions.')).toBeVisible();
  await app.press('Save');
  await expect(app.button(/^Ziraat/)).toBeVisible();
  await expect(app.mainTab('Staff')).toBeVisible();
});

test('signing out leaves nothing in storage or in another tab, and ends the session', async ({
  app,
  owner,
  context,
  baseURL,
}) => {
  const members = new Members(app);
  await openCash(app, owner, owner);
  const otherTab = new App(await context.newPage());
  await otherTab.page.goto('/cash');
  await expect(otherTab.button(/^Kasa/)).toBeVisible();

  await app.mainTab('More').click();
  await app.press('Settings');
  await members.signOut();
  await expect(otherTab.title).toHaveText('Sign in');
  await expect.poll(async () => (await owner.send('GET', '/me')).status).toBe(401);
  await expect.poll(() => userKeys(app)).toEqual([]);

  await members.signIn((await signUp(baseURL)).email, password);
  await app.mainTab('Cash').click();
  await expect(app.text('Add your first cash account')).toBeVisible();
  await expect(otherTab.mainTab('Cash')).toBeVisible();
  expect(await members.storedText()).not.toContain('4321.00');
});
