import { apiClient, newEmail, password, signUp } from '@timesheet/server/testing/api-client';
import { startStandIn } from '@timesheet/server/testing/stand-in';
import { Members } from './pages/members';
import { expect, test } from './support/fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('an invitation is copied, also over plain HTTP, replaced and withdrawn', async ({ app, owner, page, baseURL }) => {
  const members = new Members(app);
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  const accept = async (code) =>
    (await apiClient(baseURL).send('POST', '/invites/accept', { code, email: newEmail(), password })).body.code;
  await app.open(owner, '/users');
  await members.startInvitation('Hasan');
  await app.press('Create invitation code');
  const first = await members.shownCode();
  await app.press('Copy code');
  await expect(app.text('Copied.')).toBeVisible();
  expect(await clipboard()).toBe(first);
  await app.press('Close');

  await app.press(/^Hasan Foreman · Code valid until/);
  await app.press('Make a new code');
  await expect(app.text('The earlier code will stop working.')).toBeVisible();
  await app.press('Make a new code');
  const second = await members.shownCode();
  await page.evaluate(() => Object.defineProperty(window, 'isSecureContext', { value: false }));
  await app.press('Copy code');
  await expect.poll(clipboard).toBe(second);
  expect(await accept(first)).toBe('wrong_code');
  await app.press('Close');

  await members.pressAndConfirm('Withdraw invitation');
  await expect(app.text('Hasan')).toHaveCount(0);
  expect(await accept(second)).toBe('wrong_code');
  expect(await members.storedText()).not.toContain(second);
});

test('the owner changes permissions, removes access, gives it back and resets a password', async ({ app, owner }) => {
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  const members = new Members(app);
  const row = new RegExp(`^${foreman.email}`);
  await app.open(owner, '/users');
  await app.press(row);
  await members.level('Staff', 'View').click();
  await app.press('Save');
  await expect(app.text('Edit: Timesheet · View: Staff')).toBeVisible();
  expect((await foreman.get('/me')).permissions).toMatchObject({ timesheet: 'edit', staff: 'view', cash: 'none' });

  await app.press(row);
  await members.pressAndConfirm('Remove access');
  await expect(app.text('Access removed')).toBeVisible();
  expect((await foreman.send('GET', '/me')).status).toBe(401);
  await app.press(row);
  await members.pressAndConfirm('Give access back');
  await expect(app.text('Access removed')).toHaveCount(0);

  await app.press(row);
  await app.press('Code for a forgotten password');
  const code = await members.shownCode();
  await app.page.goto('/settings');
  await members.signOut();
  await app.press('Forgot your password?');
  await members.setPassword(code, foreman.email, 'a new password');
  await expect(app.mainTab('Staff')).toBeVisible();
});

test('Link login invites a person, who gets Settings without the company', async ({ app, owner }) => {
  const person = await owner.addStaff();
  const members = new Members(app);
  await app.open(owner, `/staff/${person.id}`);
  await app.press('Link login');
  await app.press('Create invitation code');
  const code = await members.shownCode();
  expect((await owner.get(`/members?staff_id=${person.id}`)).items).toMatchObject([
    { role: 'staff_viewer', status: 'invited' },
  ]);

  await app.page.goto('/settings');
  await members.signOut();
  await app.press('I have an invitation code');
  await members.join(code, newEmail(), password);
  await app.press('Settings');
  await expect(app.button('Change password')).toBeVisible();
  await expect(app.text(/Company details|Close the books|backup/)).toHaveCount(0);
});

test('a wrong password, a taken e-mail and a wrong or used code are named, and keep the input', async ({
  app,
  owner,
}) => {
  const members = new Members(app);
  const used = (await owner.addSubuser({})).member.invite_code;
  await app.page.goto('/');
  await members.signIn(owner.email, 'not the password');
  await expect(app.text('The e-mail or password is wrong.')).toBeVisible();
  await expect(app.field('E-mail')).toHaveValue(owner.email);

  await app.press('Sign up');
  await app.fill({ 'Company name': 'Kaya Yapı', 'E-mail': owner.email.toUpperCase(), Password: 'another password' });
  await app.press('Create company');
  await expect(app.text('This e-mail already has a login.')).toBeVisible();
  await expect(app.field('Company name')).toHaveValue('Kaya Yapı');

  await app.page.goto('/join');
  const email = newEmail();
  await members.join('AAAA-BBBB-CCCC-DDDD', email, password);
  await expect(app.text('This code is not right.')).toBeVisible();
  await members.join(used, email, password);
  await expect(app.text('This code has been used.')).toBeVisible();

  const { invite_code } = await owner.post('/invites', { role: 'subuser' });
  await app.fill({ 'Invitation code': ` ${invite_code.toLowerCase().replaceAll('-', ' ')} ` });
  await app.press('Join');
  await expect(app.title).toHaveText('Home');
});

test('Settings changes the company, the password, the theme and the language', async ({ app, owner, baseURL }) => {
  const { token } = await apiClient(baseURL).post('/auth/login', { email: owner.email, password });
  await app.open(owner, '/settings');
  await app.press(/^Company details/);
  await app.fill({ 'Company name': 'Yıldız İnşaat', 'Tax number': '1234567890' });
  await app.press(/^Time zone:/);
  await app.fill({ Search: 'new york' });
  await app.press('America/New York');
  await app.press('Save');
  await expect(app.text('Yıldız İnşaat · TRY · America/New_York')).toBeVisible();
  expect((await owner.get('/me')).company).toMatchObject({ tax_no: '1234567890', address: null });

  await app.press('Change password');
  await app.fill({ 'Current password': 'not the password', 'New password': 'a new password' });
  await app.press('Save');
  await expect(app.text('This password is wrong.')).toBeVisible();
  await app.fill({ 'Current password': password });
  await app.press('Save');
  await expect(app.text('Password changed.')).toBeVisible();
  expect((await apiClient(baseURL, token).send('GET', '/me')).status).toBe(401);

  await app.control('radio', 'Dark').click();
  await app.control('radio', 'Türkçe').click();
  await app.page.reload();
  await expect(app.title).toHaveText('Ayarlar');
  await expect(app.title).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('closed books refuse a day until the owner reopens them', async ({ app, owner }) => {
  const person = await owner.addStaff();
  await app.open(owner, '/settings');
  await app.press(/^Close the books/);
  await app.fill({ 'Close through': '2999-01-01' });
  await app.press('Close the books');
  await expect(app.text('This date is after today.')).toBeVisible();
  await app.fill({ 'Close through': '2025-10-31' });
  await app.press('Close the books');
  await expect(app.button(/Closed through 31 Oct 2025/)).toBeVisible();
  await expect(owner.mark(person, '2025-10-31')).rejects.toThrow('books_closed');

  await app.press(/^Close the books/);
  await app.fill({ 'Close through': '2025-10-15' });
  await expect(app.text('This reopens the days from 16 Oct 2025 on.')).toBeVisible();
  await new Members(app).pressAndConfirm('Reopen the books');
  await expect(app.text('Every date is open to changes')).toBeVisible();
  expect(await owner.mark(person, '2025-10-31')).toMatchObject({ written: 1 });
});

// The clock and the backups belong to the whole server, so this test has one to itself.
const onOwnServer = test.extend<{ server: Awaited<ReturnType<typeof startStandIn>> }>({
  server: async ({}, provide) => {
    const server = await startStandIn();
    await provide(server);
    await server.stop();
  },
  baseURL: ({ server }, provide) => provide(server.origin),
});

onOwnServer('an expired code and a failed backup are both shown', async ({ app, server }) => {
  const members = new Members(app);
  const owner = await signUp(server.origin);
  await server.setClock(new Date(Date.now() - 8 * 86_400_000).toISOString());
  const { invite_code } = await owner.post('/invites', { role: 'subuser', name: 'Hasan' });
  await server.setClock();
  await app.page.goto('/join');
  await members.join(invite_code, newEmail(), password);
  await expect(app.text('This code has expired.')).toBeVisible();
  await app.open(owner, '/users');
  await expect(app.button(/^Hasan.*Code expired/)).toBeVisible();

  await app.page.goto('/settings');
  await expect(app.text('No backup has been made yet')).toBeVisible();
  await server.database.connect((db) =>
    db.script(`update private.backups set last_good_at = '2026-03-01T00:00Z', failed_at = '2026-03-02T00:00Z'`),
  );
  await app.page.reload();
  await expect(app.text('Last good backup: 1 Mar 2026, 03:00')).toBeVisible();
  await expect(app.text('The backup at 2 Mar 2026, 03:00 failed.')).toBeVisible();
});

test("the owner's name stands beside what they enter", async ({ app, owner }) => {
  await owner.mark(await owner.addStaff());
  await app.open(owner, '/users');
  await app.press(new RegExp(`^${owner.email}`));
  await app.fill({ Name: 'Kemal Bey' });
  await app.press('Save');
  await app.mainTab('Home').click();
  await app.press(/Ahmet/);
  await expect(app.text('Entered by Kemal Bey')).toBeVisible();
});
