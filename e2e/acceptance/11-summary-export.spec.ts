import { Summary } from '../pages/statements';
import { serialOf } from '../support/downloads';
import { expect, test } from '../support/fixtures';

test('11. Summary export', { tag: '@desktop' }, async ({ app, owner }) => {
  const a = await owner.addStaff({ name: 'A' });
  await owner.mark(a, '2025-10-01', { overtime_hours: 2, overtime_rate: 2 });
  await owner.mark(a, '2025-10-02', { day_type: 'half', project_id: (await owner.addProject()).id });
  await owner.mark(a, '2025-10-03', { day_type: 'absent' });
  await owner.pay(await owner.addAccount(), a, '500', { date: '2025-10-02' });
  await app.open(owner, `/staff/${a.id}`);
  await app.control('tab', 'Summary').click();

  const { name, sheets } = await new Summary(app).exportWorkbook();
  expect(name).toBe('Staff statement - A.xlsx');
  expect(sheets[0].rows).toEqual([
    ['Date', 'Day type', 'Days', 'Overtime hours', 'Overtime rate', 'Project', 'Daily wage', 'Earned'],
    [serialOf('2025-10-01'), 'Full day', 1, 2, 2, null, 1000, 1500],
    [serialOf('2025-10-02'), 'Half day', 0.5, 0, null, 'Block A', 1000, 500],
    [serialOf('2025-10-03'), 'Absent', 0, 0, null, null, 1000, 0],
    ['Total', null, 1.5, 2, null, null, null, 2000],
  ]);
  expect(sheets[1].rows).toContainEqual([serialOf('2025-10-02'), 'Payment', null, 500, 1500]);
  expect(sheets[1].rows.at(-1).slice(0, 2)).toEqual(['Balance (Owed)', 1500]);
});
