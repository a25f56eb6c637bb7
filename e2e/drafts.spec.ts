import { apiClient, password } from '../server/testing/api-client';
import { App } from './pages/app';
import { addCrew, Crew, savedEntries } from './pages/timesheet';
import { expect, test } from './support/fixtures';

test('someone made inactive since the draft is saved, and someone deleted is named', async ({ app, owner, page }) => {
  const [ali, baris] = await addCrew(owner, 'Ali', 'Barış', 'Cem', 'Deniz');
  await app.open(owner, '/timesheet');
  await new Crew(app).tick('Everyone');
  await owner.patch(`/staff/${ali.id}`, { active: false });
  await owner.send('DELETE', `/staff/${baris.id}`);
  await page.reload();
  await expect(app.text(`Left out, because they have been deleted: Barış (deleted by ${owner.email}).`)).toBeVisible();
  await app.press('Save');
  await expect(app.text(/3 written.*Barış/)).toBeVisible();
  expect((await savedEntries(owner)).map(([name]) => name)).toEqual(['Ali', 'Cem', 'Deniz']);
});

test('a draft waits for its user after a sign-in ends, and nobody else sees it', async ({ app, owner, page }) => {
  await addCrew(owner, 'Ali');
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  const crew = new Crew(app);
  async function endSignInAndReturnAs({ email }) {
    await apiClient(new URL(page.url()).origin, await page.evaluate(() => localStorage.token)).post('/auth/logout', {});
    await page.reload();
    await app.fill({ 'E-mail': email, Password: password });
    await app.press('Sign in');
    await app.mainTab('Timesheet').click();
  }
  await app.open(owner, '/timesheet');
  await crew.mark('Ali', 'Half day');
  await endSignInAndReturnAs(foreman);
  await expect(crew.tickBox('Ali')).not.toBeChecked();
  await endSignInAndReturnAs(owner);
  await expect(crew.dayType('Ali', 'Half day')).toBeChecked();
});

test("two tabs keep each other's dates", async ({ app, owner, page, context }) => {
  await addCrew(owner, 'Ali');
  await app.open(owner, '/timesheet?date=2024-03-01');
  const other = new App(await context.newPage());
  await other.page.goto('/timesheet?date=2024-03-02');
  await new Crew(other).mark('Ali', 'Double day');
  await new Crew(app).mark('Ali', 'Half day');
  await Promise.all([page.reload(), other.page.reload()]);
  await expect(new Crew(app).dayType('Ali', 'Half day')).toBeChecked();
  await expect(new Crew(other).dayType('Ali', 'Double day')).toBeChecked();
});

test('a draft of the first release opens', async ({ app, owner, page }) => {
  const [ali] = await addCrew(owner, 'Ali');
  await app.open(owner, '/timesheet');
  const ticks = { [ali.id]: { day_type: 'half', overtime_hours: 2, overtime_rate: 3 } };
  const stored = JSON.stringify({ byDate: { [owner.today]: { ticks, projectId: null } }, projectId: null });
  await page.evaluate((drafts) => localStorage.setItem('user/crew-drafts', drafts), stored);
  await page.reload();
  await app.press('Save');
  await expect.poll(() => savedEntries(owner)).toEqual([['Ali', '1250.00']]);
});

test('after a lost reply the next date saves, and the first is found to be saved', async ({ app, owner }) => {
  await addCrew(owner, 'Ali');
  await app.open(owner, '/timesheet?date=2024-03-01');
  const crew = new Crew(app);
  await crew.tick('Everyone');
  await owner.fault({ mode: 'lost-reply', method: 'POST' });
  await app.press('Save');
  await expect(app.button('Retry')).toBeVisible();
  await app.press('Next day');
  await expect(app.text(/The timesheet for Fri,? 1 Mar was saved/)).toBeVisible();
  await crew.tick('Everyone');
  await app.press('Save');
  await expect(app.text('1 written, 0 skipped.')).toBeVisible();
  expect(await savedEntries(owner)).toHaveLength(2);
});

test('signing out names a draft first, and then leaves nothing of it', async ({ app, owner, page }) => {
  await addCrew(owner, 'Ali');
  await app.open(owner, '/timesheet?date=2024-03-01');
  await new Crew(app).tick('Everyone');
  await page.goto('/settings');
  await app.press(/^Sign out/);
  await expect(app.text('will be lost: 1 Mar 2024.')).toBeVisible();
  await app.press('Sign out');
  await expect(app.field('Password')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Ali');
});
