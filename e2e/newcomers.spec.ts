import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { Crew, savedEntries } from './pages/timesheet';
import { exportAs, readPdf } from './support/downloads';
import { expect, test } from './support/fixtures';

test('the foreman adds Sinan and brings Hasan back, and the owner is asked for both wages', async ({ app, owner }) => {
  await owner.addStaff({ name: 'Ali' });
  await owner.addStaff({ name: 'Hasan Kaya', active: false });
  await app.open(await owner.addSubuser({ timesheet: 'edit' }), '/timesheet');
  const crew = new Crew(app);
  await crew.search('sinan');
  await app.press('Add Sinan');
  await expect(crew.tickBox('Sinan')).toBeChecked();
  await app.control('searchbox', 'Search').fill('hasan');
  await app.press('Bring back');
  await expect(crew.tickBox('Hasan Kaya')).toBeChecked();
  await expect(app.text('₺')).toHaveCount(0);
  await app.press('Save');
  await expect(app.text(/2 written/)).toBeVisible();

  await app.open(owner);
  await expect(app.text('without the days that need a wage')).toBeVisible();
  await app.press('Give the wage');
  await app.fill({ 'Daily wage': '1400' });
  await expect(app.text(wholeAmounts(/₺1,400.00/)).first()).toBeVisible();
  await app.press('Save');
  await app.press('Confirm the wage');
  await app.fill({ 'Daily wage': '1200' });
  await app.press('Confirm the wage');
  await app.press(/^Reprice/);
  await expect
    .poll(() => savedEntries(owner))
    .toEqual([
      ['Hasan Kaya', '1200.00'],
      ['Sinan', '1400.00'],
    ]);
  await expect(app.text(/needs a wage|is back/)).toHaveCount(0);
});

test('a file whose totals hold days without a wage says so', async ({ app, owner }) => {
  await owner.mark(
    await owner.post('/staff', { name: 'Sinan', start_date: '2024-03-01', needs_wage: true }),
    '2024-03-04',
  );
  await app.open(owner, '/timesheet/month?month=2024-03');
  await expect(app.text(/^The days of Sinan count as zero/)).toBeVisible();
  expect(readPdf(await exportAs(app, 'PDF')).text).toContain('The days of Sinan count as zero');
});
