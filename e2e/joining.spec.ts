import { apiClient, newEmail, password, signUp } from '@timesheet/server/testing/api-client';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { App } from './pages/app';
import { Members } from './pages/members';
import { expect, test } from './support/fixtures';

/** The server takes the next such request, and the browser never hears of it. */
const loseReplyTo = (page, path) =>
  page.route(`**/api${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test("an invitation's QR code opens Join, keeps its code out of every URL, and survives a lost reply", async ({
  app,
  owner,
  browser,
  baseURL,
}) => {
  await app.open(owner, '/users');
  await new Members(app).startInvitation('Hasan');
  await app.press('Create invitation code');
  const code = await new Members(app).shownCode();
  const picture = PNG.sync.read(await app.control('img', 'QR code of the link').screenshot());
  const link = jsQR(new Uint8ClampedArray(picture.data), picture.width, picture.height).data;
  expect(link).toBe(`${baseURL}/join#code=${code}`);

  const phone = new App(await browser.newPage());
  const asked = [];
  phone.page.on('request', (request) => asked.push(request.url(), request.headers().referer));
  await phone.page.goto(link);
  await phone.page.reload();
  await expect(phone.field('Invitation code')).toHaveValue(code);
  await expect(phone.button('Open in the phone app')).toBeVisible();
  await expect(phone.text('Server')).toHaveCount(0);
  await phone.fill({ 'E-mail': newEmail(), Password: password });
  await expect(phone.field('Password')).toHaveAttribute('type', 'password');
  await phone.press('Show password');
  await expect(phone.field('Password')).not.toHaveAttribute('type', 'password');
  await loseReplyTo(phone.page, '/invites/accept');
  await phone.press('Join');
  await phone.press('Retry');
  await expect(phone.title).toHaveText('Home');
  await expect(phone.page).toHaveURL('/');
  expect(asked.join()).not.toContain(code);
  await phone.page.close();
});

test('someone who signed up by mistake is asked before signing out, and before their company is deleted', async ({
  app,
  owner,
  page,
  baseURL,
}) => {
  const mistaken = await signUp(baseURL, { company_name: 'Hasan' });
  const { invite_code } = await owner.post('/invites', { role: 'subuser' });
  await app.open(mistaken, `/join#code=${invite_code}`);
  await expect(app.text(`You are signed in as ${mistaken.email}`)).toBeVisible();
  await app.press('Sign out');
  await app.fill({ 'E-mail': mistaken.email, Password: password });
  await app.press('Join');
  await expect(app.text('Delete Hasan?')).toBeVisible();
  await app.press('Cancel');
  expect((await apiClient(baseURL).post('/auth/login', { email: mistaken.email, password })).me.role).toBe('owner');
  await app.press('Join');
  await app.press('Delete it and join');
  await expect(app.title).toHaveText('Home');
  await expect(page).toHaveURL('/');
  expect((await owner.get('/members')).items.map(({ email }) => email)).toContain(mistaken.email);
});

test('Sign up takes the name and currency, and Retry works after a lost reply', async ({ app, page, baseURL }) => {
  const email = newEmail();
  await page.goto('/sign-up');
  await app.pick('Currency', 'EUR');
  await app.fill({ 'Company name': 'Kaya Yapı', 'Your name': 'Kemal', 'E-mail': email, Password: password });
  await loseReplyTo(page, '/auth/signup');
  await app.field('Password').press('Enter');
  await app.press('Retry');
  await expect(app.title).toHaveText('Home');
  const { token, me } = await apiClient(baseURL).post('/auth/login', { email, password });
  expect(me.company).toMatchObject({ currency: 'EUR', time_zone: 'Europe/Istanbul' });
  expect((await apiClient(baseURL, token).get('/members')).items).toMatchObject([{ name: 'Kemal' }]);
});

test('a link to a page opens it after signing in, also when the session had ended', async ({ app, owner, page }) => {
  const members = new Members(app);
  const person = await owner.addStaff();
  await page.goto(`/staff/${person.id}?tab=summary`);
  await members.signIn(owner.email, password);
  await expect(app.title).toHaveText('Ahmet');
  await expect(page).toHaveURL(`/staff/${person.id}?tab=summary`);

  await page.goto('about:blank');
  await owner.post('/auth/password', { current_password: password, new_password: password });
  await page.goto('/settings');
  await expect(app.text('Your session has ended.')).toBeVisible();
  await members.signIn(owner.email, password);
  await members.signOut();
  await members.signIn(owner.email, password);
  await expect(app.title).toHaveText('Home');
});

test('Give access back grants what the sheet shows, and is not offered for someone who has rejoined', async ({
  app,
  owner,
  page,
  baseURL,
}) => {
  const members = new Members(app);
  const accountant = await owner.addSubuser({ staff: 'edit', cash: 'edit', notes: 'view' });
  const row = new RegExp(`^${accountant.email}`);
  const remove = () => owner.patch(`/members/${accountant.member.id}`, { status: 'revoked' });
  await remove();
  await app.open(owner, '/users');
  await expect(app.button(row)).toContainText('Edit: Staff, Cash · View: Notes');
  await app.press(row);
  await app.top.getByText('Foreman').click();
  await app.press('Give access back');
  await expect(app.text('Access: Foreman.')).toBeVisible();
  await app.press('Give access back');
  await expect(app.sheets).toHaveCount(0);
  const { me } = await apiClient(baseURL).post('/auth/login', { email: accountant.email, password });
  expect(me.permissions).toMatchObject({ timesheet: 'edit', staff: 'none', cash: 'none' });

  await remove();
  const { invite_code } = await owner.post('/invites', { role: 'subuser' });
  await page.evaluate(() => localStorage.clear());
  await page.goto('/join');
  await members.join(`Join here: ${baseURL}/join#code=${invite_code}`, accountant.email, 'a new password');
  await expect(app.text('This e-mail already has a password: enter that one.')).toBeVisible();
  await app.fill({ Password: password });
  await app.press('Join');
  await expect(app.title).toHaveText('Home');
  await app.open(owner, '/users');
  await expect(app.button(row)).toHaveCount(1);
});

test('losing a module keeps an unrelated form open, and drops the amounts that it showed', async ({
  app,
  owner,
  page,
}) => {
  const members = new Members(app);
  await owner.mark(await owner.addStaff({ daily_wage: '7771' }));
  await owner.addAccount();
  const accountant = await owner.addSubuser({ cash: 'edit', staff: 'view' });
  await page.clock.install();
  await app.open(accountant);
  await expect.poll(() => members.storedText()).toContain('7771.00');
  await app.mainTab('Cash').click();
  await app.press('Add account');
  await app.fill({ Name: 'Ziraat' });
  await owner.patch(`/members/${accountant.member.id}`, { permissions: { staff: 'none' } });
  await page.clock.fastForward('01:00');

  await expect(app.text('Not permitted any more: Staff.')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('7,771');
  await app.press('Save');
  await expect(app.button(/^Ziraat/)).toBeVisible();
  await expect.poll(() => members.storedText()).toContain('Ziraat');
  expect(await members.storedText()).not.toContain('7771.00');
});

test('a member deletes their login, and the owner the company, each with their password', async ({ app, owner }) => {
  const members = new Members(app);
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  for (const [member, action] of [
    [foreman, 'Delete my login'],
    [owner, 'Delete the company'],
  ]) {
    await app.open(member, '/settings');
    await app.press(action);
    await expect(app.text('cannot be undone')).toBeVisible();
    for (const typed of ['a guess', password]) {
      await app.fill({ Password: typed });
      await app.press(action);
      await app.press('Delete');
      await expect(app.text(typed === password ? 'has been deleted.' : 'This password is wrong.')).toBeVisible();
    }
    await members.signIn(member.email, password);
    await expect(app.text('The e-mail or password is wrong.')).toBeVisible();
  }
});
