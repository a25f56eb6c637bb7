// What the sheets that edit a record have in common.
import { Given } from './pages/given';
import { expect, test } from './support/fixtures';

test('deleting a record after typing in its form asks nothing more', async ({ app, owner }) => {
  const usta = await owner.addContractor();
  await app.open(owner, `/contractors/${usta.id}`);
  await app.press('Edit contractor');
  await app.fill({ Name: 'Usta Boya' });
  await new Given(app).confirmDelete();
  await expect(app.title).toHaveText('More');
  await expect(app.sheets).toHaveCount(0);
});

test('a price that someone else has cleared is shown as cleared', async ({ app, owner }) => {
  const usta = await owner.addContractor();
  const job = await owner.assign(usta, '1000', { description: 'Plaster', quantity: '10', unit_price: '100' });
  await app.open(owner, `/contractors/${usta.id}`);
  await new Given(app).row('Plaster').click();
  await app.fill({ Job: 'Paint' });
  await owner.patch(`/assignments/${job.id}`, { unit_price: null });
  await app.press('Save');
  await expect(app.text(/^Someone else changed this to/)).toHaveText('Someone else changed this to: –');
});

for (const [path, add] of [
  ['/contractors', 'Add contractor'],
  ['/staff', 'Add staff member'],
]) {
  test(`someone added to ${path} with a lost reply is not their own namesake`, async ({ app, owner, page }) => {
    await app.open(owner, path);
    await app.button(add).first().click();
    await app.fill({ Name: 'Usta Boya', ...(path === '/staff' && { 'Daily wage': '1000' }) });
    await owner.fault({ mode: 'lost-reply', method: 'POST', path });
    await app.press('Save');
    await expect(app.button('Retry')).toBeVisible();
    await expect(page.getByRole('main').getByText('Usta Boya')).toBeAttached();
    await expect(app.text(/already/)).toHaveCount(0);
  });
}

test('Set all asks before a typed note is lost', async ({ app, owner }) => {
  await owner.addStaff();
  await app.open(owner, '/timesheet');
  await app.press('Set all…');
  await app.fill({ Note: 'Rain' });
  await app.press('Close');
  await app.press('Keep editing');
  await expect(app.field('Note')).toHaveValue('Rain');
});

test('a sheet over another offers History only while that would lose nothing', async ({ app, owner }) => {
  const usta = await owner.addContractor();
  const job = await owner.assign(usta, '1000', { description: 'Plaster' });
  await owner.post('/progress-entries', { assignment_id: job.id, date: job.date, amount: '300', description: 'Hall' });
  await app.open(owner, `/contractors/${usta.id}`);
  await app.press('Progress of Plaster');
  await app.press(/Hall/);
  await expect(app.field('Description')).toHaveValue('Hall');
  await expect(app.button('History')).toBeVisible();
  await app.fill({ Description: 'Hall and stairs' });
  await expect(app.button('History')).toHaveCount(0);
});
