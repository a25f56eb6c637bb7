import { PastDays, savedEntries } from '../pages/timesheet';
import { expect, test } from '../support/fixtures';

test(
  '3. Entering past days over one that has an entry writes four and skips one',
  { tag: '@desktop' },
  async ({ app, owner }) => {
    await owner.mark(await owner.addStaff(), '2024-03-03', { day_type: 'half' });
    await app.open(owner, '/timesheet');
    await app.press('Past days');
    const pastDays = new PastDays(app);
    await pastDays.choose('Ahmet', '2024-03-01', '2024-03-05');
    await expect(pastDays.date('3 Mar')).toContainText('Already entered: Half day');
    await app.press('Save');

    await expect(app.text('4 written, 1 skipped.')).toBeVisible();
    expect((await savedEntries(owner, 'date', 'day_type')).map(([, type]) => type)).toEqual([
      'full',
      'full',
      'half',
      'full',
      'full',
    ]);
  },
);
