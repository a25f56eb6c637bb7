import { expect, test } from './support/fixtures';

test('a save past the daily allowance says why, and keeps its input for later', async ({ app, owner }) => {
  await owner.addAccount();
  await app.open(owner, '/cash');
  await app.press('Add account');
  await app.fill({ Name: 'Ziraat' });
  await owner.fault({ mode: '429', method: 'POST' });
  await app.press('Save');
  await expect(app.text(/all that the server allows in one day/)).toBeVisible();
  await expect(app.field('Name')).toHaveValue('Ziraat');
  await app.press('Save');
  await expect(app.button(/^Ziraat/)).toBeVisible();
});
