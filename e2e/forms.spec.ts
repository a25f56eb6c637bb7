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

test('a contractor whose reply was lost is not their own namesake', async ({ app, owner, page }) => {
  await app.open(owner, '/contractors');
  await app.button('Add contractor').first().click();
  await app.fill({ Name: 'Usta Boya' });
  await owner.fault({ mode: 'lost-reply', method: 'POST', path: '/contractors' });
  await app.press('Save');
  await expect(app.button('Retry')).toBeVisible();
  await expect(page.getByRole('main').getByText('Usta Boya')).toBeAttached();
  await expect(app.text(/^There is already a contractor/)).toHaveCount(0);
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
