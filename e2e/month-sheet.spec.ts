import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { addCrew, savedEntries } from './pages/timesheet';
import { exportAs, readPdf, readWorkbook } from './support/downloads';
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
  await expect(app.text(new RegExp(`this day was (entered|changed) by ${owner.email}: Double day`))).toBeVisible();
  expect(await savedEntries(owner)).toEqual([['Ali', '2000.00']]);
  await app.press('Save');

  await app.press('Ali, 2 Mar: Double day · 1 h OT × 1');
  await app.press('Delete');
  await expect(app.text('Their balance falls by ₺2,125.00.')).toBeVisible();
  await app.press('Delete');
  await expect(app.button('Ali, 2 Mar: Not entered')).toBeVisible();
});

test(
  'names, totals and dates stay in view while it scrolls, and a project shows its cost',
  { tag: '@desktop' },
  async ({ app, owner, page }) => {
    const crew = await addCrew(owner, ...Array.from({ length: 50 }, (_, index) => `Usta ${index + 10}`));
    await owner.mark(crew[49], ['2024-03-30', '2024-03-31'], { project_id: (await owner.addProject()).id });
    await owner.mark(crew[0], '2024-03-01');
    await owner.patch(`/staff/${crew[49].id}`, { active: false });
    await app.open(owner, march);

    await app.button('Usta 12, 2 Mar: Not entered').hover();
    await page.mouse.wheel(3000, 0);
    await expect(app.button('Usta 12, 31 Mar: Not entered')).toBeInViewport();
    // Until the pointer moves, the browser keeps sending the wheel to what it last scrolled.
    await app.button('Usta 14, 31 Mar: Not entered').hover();
    await page.mouse.wheel(0, 3000);
    for (const part of [
      app.button('Usta 59, 31 Mar: Full day'),
      app.text('Usta 59'),
      app.text(wholeAmounts('₺2,000')),
      app.text(/^Sun?\s31$/),
    ]) {
      await expect(part).toBeInViewport();
    }

    const leftOf = async (part) => (await part.boundingBox()).x;
    expect(await leftOf(app.text(/^Sun?\s31$/))).toBeCloseTo(await leftOf(app.button('Usta 59, 31 Mar: Full day')), -1);

    await app.pick('Project', 'Block A');
    await expect(app.top).toContainText(wholeAmounts('Labour cost₺2,000'));
    await expect(app.text('Usta 10')).toBeHidden();
  },
);

async function fillMarch(owner) {
  const [person, kasa, project] = [
    await owner.addStaff({ name: '=Şükrü' }),
    await owner.addAccount(),
    await owner.addProject(),
  ];
  await owner.mark(person, ['2024-02-29', '2024-04-01']);
  await owner.mark(person, '2024-03-01', { overtime_hours: 2, overtime_rate: 2, project_id: project.id });
  await owner.mark(person, '2024-03-02', { day_type: 'half' });
  await owner.mark(person, '2024-03-04', { day_type: 'absent' });
  await owner.post('/staff-adjustments', { staff_id: person.id, date: '2024-03-09', kind: 'bonus', amount: '100' });
  await owner.pay(kasa, person, '700', { date: '2024-03-10' });
  await owner.pay(kasa, person, '400', { date: '2024-04-02' });
}

const rowOf = (sheet, name) => sheet.rows.find(([first]) => first === name);

test('the PDF and the workbook hold each day and the money from brought forward to to pay', async ({ app, owner }) => {
  await fillMarch(owner);
  await app.open(owner, march);

  const { text } = readPdf(await exportAs(app, 'PDF'));
  expect(text).toContain('=Şükrü 1 ½ – 1.5 2 1,000.00 2,000.00 100.00 700.00 2,400.00 400.00 2,000.00');
  for (const part of ['Yıldız Yapı', 'March 2024', '+2×2', 'Signature']) expect(text).toContain(part);

  const [days, overtime] = readWorkbook(await exportAs(app, 'Excel'));
  const money = [1000, 2000, 100, 700, 2400, 400, 2000, null];
  expect(rowOf(days, '=Şükrü').slice(1)).toEqual([1, 0.5, null, 0, ...Array(27).fill(null), 1.5, 2, 2, 1000, ...money]);
  expect(rowOf(days, 'Total').slice(32)).toEqual([1.5, 2, null, null, ...money]);
  expect(rowOf(overtime, '=Şükrü').slice(1)).toEqual([2, ...Array(30).fill(null), 2]);
});

test("a project's export has only what was earned on it, and a foreman's has no money", async ({ app, owner }) => {
  await fillMarch(owner);
  await app.open(owner, march);
  await app.pick('Project', 'Block A');
  const [ofProject] = readWorkbook(await exportAs(app, 'Excel'));
  expect(rowOf(ofProject, 'Name').slice(32)).toEqual(['Days', 'OT (h)', 'Overtime rate', 'Daily wage', 'Earned']);
  expect(rowOf(ofProject, 'Total').slice(32)).toEqual([1, 2, null, null, 1500]);

  await app.open(await owner.addSubuser({ timesheet: 'view', export: 'view' }), march);
  const [ofForeman] = readWorkbook(await exportAs(app, 'Excel'));
  expect(rowOf(ofForeman, 'Name').slice(32)).toEqual(['Days', 'OT (h)', 'Overtime rate', 'Signature']);
});

test('overtime stays inside its cell at every width', async ({ app, owner, page }) => {
  const [ali] = await addCrew(owner, 'Ali');
  const overtime = [4, 4.5, 14, 14.5].flatMap((overtime_hours) =>
    [1, 3].map((overtime_rate) => ({ overtime_hours, overtime_rate })),
  );
  for (const [day, fields] of overtime.slice(1).entries()) await owner.mark(ali, `2024-03-0${day + 1}`, fields);
  for (const path of [march, '/timesheet/paint/2024-03']) {
    await app.open(owner, path);
    for (const width of [320, 360, 390, 900, 1280, 1340, 1366, 1520, 1920]) {
      await page.setViewportSize({ width, height: 800 });
      await expect(app.button(/^Ali, .* h OT × /)).toHaveCount(7);
      const spilling = () =>
        app
          .button(/^Ali, .* h OT × /)
          .evaluateAll((cells) =>
            cells.filter((cell) => cell.scrollHeight > cell.clientHeight).map((cell) => cell.textContent),
          );
      await expect.poll(spilling, `${path} at ${width}`).toEqual([]);
    }
  }
});
