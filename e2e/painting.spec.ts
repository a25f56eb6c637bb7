import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { addCrew, savedEntries } from './pages/timesheet';
import { expect, test } from './support/fixtures';

const cell = (app, name, day) => app.button(new RegExp(`^${name}, ${day} Mar:`));

async function drag(page, from, to) {
  await from.hover();
  await page.mouse.down();
  const { x, y, width, height } = await to.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

test('a month takes one tap a person and one action an exception, and one Undo takes it back @desktop', async ({
  app,
  owner,
  page,
}) => {
  const [ali] = await addCrew(owner, 'Ali', 'Barış');
  const site = await owner.addProject();
  await owner.mark(ali, '2024-03-01', { day_type: 'half', project_id: site.id, note: 'Rain' });
  await app.open(owner, '/timesheet/month?month=2024-03');
  await app.press('Paint');
  for (const name of ['Ali', 'Barış']) await app.press(`Paint the working days of ${name}`);
  await app.control('radio', 'Absent').click();
  await drag(page, cell(app, 'Barış', 4), cell(app, 'Barış', 6));
  await app.control('radio', 'Double day').click();
  await cell(app, 'Ali', 1).click();
  await page.reload();
  await expect(app.text(wholeAmounts(/₺50,000/))).toBeVisible();
  await app.press('Save');
  await expect(app.text('52 written')).toBeVisible();
  expect((await owner.get('/staff')).items.map(({ balance }) => balance)).toEqual(['27000.00', '23000.00']);
  expect((await owner.get(`/timesheet?project_id=${site.id}&to=2024-03-01`)).items).toMatchObject([
    { day_type: 'double', note: 'Rain' },
  ]);
  await app.press('Undo');
  await expect.poll(() => savedEntries(owner)).toEqual([['Ali', '500.00']]);
});

test('keys paint and move, and a day that someone else entered meanwhile is named and left alone', async ({
  app,
  owner,
  page,
}) => {
  const [, baris] = await addCrew(owner, 'Ali', 'Barış');
  await app.open(owner, '/timesheet/paint/2024-03');
  await cell(app, 'Ali', 1).click();
  for (const key of ['ArrowRight', '5', '2', 'ArrowDown', '1', 'Space']) await page.keyboard.press(key);
  await owner.mark(baris, '2024-03-04', { day_type: 'absent' });
  await app.press('Save');
  await expect(app.text(/4 written, 1 skipped.*Barış 4 Mar/)).toBeVisible();
  expect((await savedEntries(owner, 'date')).map(([, amount]) => amount)).toEqual([
    '1000.00',
    '500.00',
    '2000.00',
    '0.00',
    '1000.00',
  ]);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a finger paints sideways', async ({ app, owner, page, context }) => {
    await addCrew(owner, 'Ali');
    await app.open(owner, '/timesheet/paint/2024-03');
    const { x, y, width, height } = await cell(app, 'Ali', 2).boundingBox();
    const screen = await context.newCDPSession(page);
    const touch = (type, cells) =>
      screen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchEnd' ? [] : [{ x: x + (cells + 0.5) * (width + 2), y: y + height / 2 }],
      });
    await touch('touchStart', 0);
    for (const cells of [0.7, 1.5, 2.2, 3]) await touch('touchMove', cells);
    await touch('touchEnd', 3);
    await expect(app.text(/4 entries/)).toBeVisible();
  });
});

test('each painted day keeps the site that it was painted for, also in a draft', async ({ app, owner, page }) => {
  await addCrew(owner, 'Ali', 'Barış');
  for (const name of ['Lale', 'Meşe']) await owner.addProject({ name });
  await app.open(owner, '/timesheet/paint/2024-03');
  await cell(app, 'Ali', 1).click();
  await app.pick('Project of the new days', 'Lale');
  await app.press('Move them all to Lale');
  await app.pick('Project of the new days', 'Meşe');
  await app.press('Leave them where they are');
  await cell(app, 'Barış', 1).click();
  await page.goto('/timesheet/paint/2024-03');
  await expect(app.text('Lale: 1 entry · Meşe: 1 entry')).toBeVisible();
  await app.press('Save');
  await expect
    .poll(() => savedEntries(owner, 'staff_name', 'project_name'))
    .toEqual([
      ['Ali', 'Lale'],
      ['Barış', 'Meşe'],
    ]);
});

test('keys work at once and turn the week, and Paint says what each stroke and answer costs', async ({
  app,
  owner,
  page,
}) => {
  const [ali] = await addCrew(owner, 'Mehmet Ali Yıldırım', 'Mehmet Can Yıldırım');
  await owner.addStaff({ name: 'Zeki', active: false, start_date: '2024-03-30' });
  const [lale, mese] = [await owner.addProject({ name: 'Lale' }), await owner.addProject({ name: 'Meşe' })];
  await owner.mark(ali, '2024-03-01', { project_id: lale.id, second_project_id: mese.id });
  await app.open(owner, '/timesheet/paint/2024-03');
  for (const name of [/Ali/, /Can/]) await expect(app.text(name)).toBeVisible();

  await page.keyboard.press('Delete');
  await expect(page.getByText(/^Erase takes back only what you painted/)).toBeVisible();
  await page.keyboard.type(`5${'1'.repeat(29)}200`);
  await expect(cell(app, ali.name, 31)).toHaveAccessibleName(/Double day/);
  await expect(app.text(/lose their second project: Mehmet Ali Yıldırım 1 Mar \(Meşe\)/)).toBeVisible();

  await app.press('Show those who have left (1)');
  for (const day of [28, 29, 30]) await cell(app, 'Zeki', day).click();
  await app.press('Save');
  await expect(app.text(wholeAmounts(/drops 2 days, and saves 32 entries · ₺32,500.00/))).toBeVisible();
  await app.press('Leave them out');
  await expect(app.text('32 written, 0 skipped. 2 left out, before the start date.')).toBeVisible();
  expect((await owner.get('/staff')).items.map(({ balance }) => balance)).toEqual(['31500.00', '0.00', '1000.00']);
});
