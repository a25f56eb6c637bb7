import { addCrew, savedEntries } from './pages/timesheet';
import { expect, test } from './support/fixtures';

const march = '/timesheet/month?month=2024-03';

test('a cell adds, edits and deletes a day, and never overwrites someone else unseen', async ({ app, owner }) => {
  const [ali] = await addCrew(owner, 'Ali');
  await app.open(owner, march);
  await app.press('Ali, 2 Mar: Not entered');
  await app.control('radio', 'Half day').click();
  await app.press('Save');

  await app.press('Ali, 2 Mar: Half day');
  await app.press('One hour more');
  await owner.mark(ali, '2024-03-02', { day_type: 'double', replaces_version: 1 });
  await app.press('Save');
  await expect(app.text('Someone else changed this to: Double day')).toBeVisible();
  expect(await savedEntries(owner)).toEqual([['Ali', '2000.00']]);
  await app.press('Save');

  await app.press('Ali, 2 Mar: Half day · 1 h × 1');
  await app.press('Delete');
  await expect(app.text('Their balance falls by ₺625.00.')).toBeVisible();
  await app.press('Delete');
  await expect(app.button('Ali, 2 Mar: Not entered')).toBeVisible();
});

test('names, totals and dates stay in view while it scrolls, and a project shows its cost', { tag: '@desktop' }, async ({ app, owner, page }) => {
  const crew = await addCrew(owner, ...Array.from({ length: 50 }, (_, index) => `Usta ${index + 10}`));
  await owner.mark(crew[49], ['2024-03-30', '2024-03-31'], { project_id: (await owner.addProject()).id });
  await owner.mark(crew[0], '2024-03-01');
  await owner.patch(`/staff/${crew[49].id}`, { active: false });
  await app.open(owner, march);

  await app.button('Usta 12, 2 Mar: Not entered').hover();
  await page.mouse.wheel(3000, 0);
  await expect(app.button('Usta 12, 31 Mar: Not entered')).toBeInViewport();
  await page.mouse.wheel(0, 3000);
  for (const part of [app.button('Usta 59, 31 Mar: Full day'), app.text('Usta 59'), app.text('₺2,000.00'), app.text(/^Sun?\s31$/)]) {
    await expect(part).toBeInViewport();
  }

  await app.pick('Project', 'Block A');
  await expect(app.top).toContainText('Labour cost₺2,000.00');
  await expect(app.text('Usta 10')).toBeHidden();
});
