import { addDays } from '@timesheet/domain/calendar/dates';
import { addCrew, Crew, savedEntries } from './pages/timesheet';
import { expect, test } from './support/fixtures';

const sixty = Array.from({ length: 60 }, (_, index) => `Usta ${index + 10}`);

test('an ordinary day takes three taps from Home, and one more takes it back', async ({ app, owner, page }) => {
  await addCrew(owner, ...sixty);
  await app.open(owner);
  await page.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));
  const crew = new Crew(app);
  await crew.open();
  await crew.tick('Everyone');
  await app.press('Save');

  await expect(app.text('60 written, 0 skipped.')).toBeVisible();
  await expect(app.title).toHaveText('Home');
  expect(await page.evaluate(() => window.taps)).toBe(3);
  expect(await savedEntries(owner)).toHaveLength(60);
  await app.press('Undo');
  await expect.poll(() => savedEntries(owner)).toEqual([]);
});

test('a foreman repeats a project’s last crew, sets it all at once, and sees no money', async ({ app, owner }) => {
  const [[ali, , isik], project] = [await addCrew(owner, 'Ali', 'Barış', 'IŞIK'), await owner.addProject()];
  for (const person of [ali, isik]) await owner.mark(person, addDays(owner.today, -3), { project_id: project.id });
  await app.open(await owner.addSubuser({ timesheet: 'edit' }), '/timesheet');
  const crew = new Crew(app);
  await app.pick('Project', 'Block A');
  await app.press('Same as last time');
  await app.press('Set all…');
  await app.fill({ 'Overtime hours': '1,5' });
  await app.press('Apply');
  await crew.search('isik');
  await expect(crew.row('Ali')).toBeHidden();
  await crew.mark('IŞIK', 'Absent');
  await expect(app.top).not.toContainText('₺');
  await app.press('Save');

  await expect(app.text('Block A: 2 written, 0 skipped.')).toBeVisible();
  expect((await owner.get(`/timesheet?from=${owner.today}&project_id=${project.id}`)).items).toMatchObject([
    { staff_name: 'IŞIK', amount: '0.00' },
    { staff_name: 'Ali', amount: '1187.50' },
  ]);
});

test('only an explicit overwrite replaces a day, and not one that has changed since', async ({ app, owner }) => {
  const [ali, baris, cem] = await addCrew(owner, 'Ali', 'Barış', 'Cem', 'Deniz');
  const project = await owner.addProject();
  for (const person of [ali, baris, cem])
    await owner.mark(person, owner.today, { day_type: 'half', project_id: project.id });
  await app.open(owner, '/timesheet');
  const crew = new Crew(app);
  await expect(crew.row('Ali')).toContainText('Half day · Block A');
  await crew.tick('Everyone');
  await crew.pressIn('Barış', 'Change');
  await crew.pressIn('Barış', 'Make it a full day');
  await crew.pressIn('Cem', 'Change');
  await owner.mark(cem, owner.today, { day_type: 'double', replaces_version: 1 });
  await app.press('Save');

  await expect(app.text('2 written, 1 skipped. Already entered: Cem (Double day')).toBeVisible();
  expect(await savedEntries(owner, 'staff_name', 'day_type')).toEqual([
    ['Ali', 'half'],
    ['Barış', 'full'],
    ['Cem', 'double'],
    ['Deniz', 'full'],
  ]);
});

test('a draft outlives a reload, is offered by its date, and is saved once despite a lost reply', async ({
  app,
  owner,
  page,
}) => {
  await addCrew(owner, 'Ali', 'Barış');
  await app.open(owner, '/timesheet');
  const crew = new Crew(app);
  await app.press('Previous day');
  await crew.addOvertime('Ali', '3', 2);
  await page.goto('/');
  await crew.open();
  await expect(crew.tickBox('Ali')).not.toBeChecked();
  await app.press('Open');
  await expect(crew.hours('Ali')).toHaveValue('3');

  await owner.fault({ mode: 'lost-reply', method: 'POST' });
  await app.press('Save');
  await app.press('Retry');
  await expect(app.text('1 written, 0 skipped.')).toBeVisible();
  expect(await savedEntries(owner, 'date')).toEqual([[addDays(owner.today, -1), '1750.00']]);
  await page.goto('/timesheet');
  await expect(crew.row('Ali')).toBeVisible();
  await expect(app.text('was not saved')).toBeHidden();
});

test('a bad row far down refuses the save and is scrolled to, and all input stays', async ({ app, owner }) => {
  await addCrew(owner, ...sixty);
  await app.open(owner, '/timesheet');
  const crew = new Crew(app);
  await crew.tick('Everyone');
  await crew.search('Usta 66');
  await crew.addOvertime('Usta 66', '17');
  await app.press('Close the search');
  await app.press('Save');

  await expect(crew.row('Usta 66').getByText('Overtime runs from 0 to 16 hours')).toBeInViewport();
  expect(await savedEntries(owner)).toEqual([]);
  await crew.hours('Usta 66').fill('7');
  await app.press('Save');
  await expect(app.text('60 written')).toBeVisible();
});

test('Everyone passes by whoever had not started, and ticking them asks to move their start', async ({
  app,
  owner,
}) => {
  await addCrew(owner, 'Barış');
  const late = await owner.addStaff({ name: 'Ali', start_date: '2024-03-04' });
  await app.open(owner, '/timesheet?date=2024-03-01');
  const crew = new Crew(app);
  await crew.tick('Everyone');
  await expect(app.top).toContainText(/Barış.*Not started yet.*Ali/);
  await expect(crew.tickBox('Ali')).not.toBeChecked();
  await crew.tick('Ali');
  await app.press('Save');
  await app.press('Move the start date');

  await expect(app.text('2 written')).toBeVisible();
  expect((await owner.get(`/staff/${late.id}`)).start_date).toBe('2024-03-01');
});

test('when nobody had started, Everyone stands for them all', async ({ app, owner }) => {
  for (const name of ['Ali', 'Barış']) await owner.addStaff({ name, start_date: '2024-03-04' });
  await app.open(owner, '/timesheet?date=2024-03-01');
  await new Crew(app).tick('Everyone');
  await app.press('Save');
  await app.press('Move the start date');
  await expect(app.text('2 written')).toBeVisible();
});

test('Set all changes only what was touched, and hours are read as a clock shows them', async ({ app, owner }) => {
  await addCrew(owner, 'Ali', 'Barış', 'Cem', 'Deniz');
  await app.open(owner, '/timesheet');
  const crew = new Crew(app);
  await crew.tick('Everyone');
  await crew.mark('Ali', 'Absent');
  await crew.pressIn('Ali', 'Add a note');
  await crew.row('Ali').getByLabel('Note').fill('Sick');
  await crew.mark('Barış', 'Half day');
  await app.press('Set all…');
  await app.fill({ 'Overtime hours': '2' });
  await app.press('Apply');
  await crew.hours('Cem').fill('1:30');
  await crew.hours('Deniz').fill('1.30');
  await app.press('Save');
  await crew.pressIn('Deniz', '1 h 30 min');
  await app.press('Save');
  await expect(app.text('4 written')).toBeVisible();
  expect((await savedEntries(owner)).map(([, amount]) => amount)).toEqual(['0.00', '750.00', '1187.50', '1187.50']);
  expect((await savedEntries(owner, 'staff_name', 'note'))[0]).toEqual(['Ali', 'Sick']);
});

test('a member who may only view sees what stands and no controls', async ({ app, owner }) => {
  await owner.mark((await addCrew(owner, 'Ali', 'Barış'))[0]);
  await app.open(await owner.addSubuser({ timesheet: 'view' }), '/timesheet');
  const crew = new Crew(app);
  await expect(crew.row('Ali')).toContainText('Full day');
  await expect(crew.row('Barış')).toContainText('Not entered');
  await expect(app.top.locator('[role=checkbox], [role=radio]')).toHaveCount(0);
  await expect(app.button(/Save|Change|Past days/)).toHaveCount(0);
});

for (const [timezoneId, time] of [
  ['Europe/Istanbul', '00:30:00+03:00'],
  ['America/Los_Angeles', '23:30:00-08:00'],
  ['Pacific/Kiritimati', '00:30:00+14:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('near midnight the picker, the form and the books agree on the day', async ({ app, owner, page }) => {
      await addCrew(owner, 'Ali');
      await owner.patch('/company', { time_zone: timezoneId });
      const { today } = await owner.get('/me');
      await page.clock.install({ time: new Date(`${today}T${time}`) });
      await app.open(owner, '/timesheet');
      await expect(app.field('Date')).toHaveValue(today);
      await app.fill({ Date: '2024-10-01' });
      await expect(app.text('1 Oct 2024 · Tue')).toBeVisible();
      await new Crew(app).tick('Everyone');
      await app.press('Save');
      await expect.poll(() => savedEntries(owner, 'date')).toEqual([['2024-10-01', '1000.00']]);
    });
  });
}

test('on a small phone the title is whole, and its actions keep their names', async ({ app, owner, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await owner.mark(await owner.addStaff());
  await app.open(owner, '/timesheet');
  const isCut = () => app.title.evaluate(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth);
  expect(await isCut()).toBe(false);
  await app.press('Month sheet');
  await expect(app.button('Paint')).toBeVisible();
  expect(await isCut()).toBe(false);
});

for (const finder of ['a refresh', 'Save']) {
  test(`a change to a day that ${finder} finds deleted waits to be entered anew`, async ({ app, owner, page }) => {
    const [ali] = await addCrew(owner, 'Ali');
    const { change_id } = await owner.mark(ali);
    const crew = new Crew(app);
    await page.clock.install();
    await app.openSettled(owner, '/timesheet');
    await crew.pressIn('Ali', 'Change');
    await crew.mark('Ali', 'Half day');

    await owner.post('/history/undo', { change_id });
    await (finder === 'Save' ? app.press('Save') : page.clock.fastForward(30_000));
    await expect(crew.row('Ali')).toContainText(`Meanwhile this day was deleted by ${owner.email}.`);
    await expect(app.button('Save')).toBeDisabled();
    await crew.pressIn('Ali', 'Enter anew');
    await app.press('Save');
    await expect.poll(() => savedEntries(owner)).toEqual([['Ali', '500.00']]);
  });
}
