import { downloadFrom, exportAs, readWorkbook, serialOf } from './support/downloads';
import { expect, test } from './support/fixtures';

async function fillBooks(owner) {
  const [person, kasa, contractor] = [
    await owner.addStaff({ name: '=Veli' }),
    await owner.addAccount(),
    await owner.addContractor(),
  ];
  const project = await owner.addProject({ start_date: '2024-01-01' });
  await owner.addWorkItem(project, { unit_price: '9000', date: '2024-03-01' });
  await owner.assign(contractor, '3000', { date: '2024-03-02' });
  await owner.mark(person, ['2024-02-29', '2024-04-01']);
  await owner.mark(person, '2024-03-01', { overtime_hours: 2, overtime_rate: 2, project_id: project.id });
  await owner.pay(kasa, project, '5000', { kind: 'collection', date: '2024-02-10' });
  await owner.pay(kasa, person, '700', { date: '2024-03-10', description: 'March' });
  await owner.pay(kasa, person, '400', { date: '2024-04-02' });
  return { person, kasa };
}

/** Each sheet's rows under its headings, by its name. */
async function makeWorkbook(app) {
  const file = await downloadFrom(app.page, () => app.press('Make the workbook'));
  return Object.fromEntries(readWorkbook(file).map(({ name, rows }) => [name, rows.slice(1)]));
}

async function openAllTime(app, member) {
  await app.open(member, '/workbook');
  await app.pick('Period', 'All time');
}

test("a month's workbook has its days, its movements and the balances at its end", async ({ app, owner }) => {
  await fillBooks(owner);
  await app.open(owner, '/more');
  await app.press('Month-end workbook');
  await app.pick('Period', 'Chosen');
  await app.fill({ From: '2024-03-01', To: '2024-03-31' });
  const book = await makeWorkbook(app);

  expect(book.Days).toEqual([
    [serialOf('2024-03-01'), '=Veli', 'Block A', null, 'Full day', 1, 1000, 2, 2, 1500, null],
  ]);
  expect(book.Movements).toEqual([
    [serialOf('2024-03-10'), 'Kasa', 'Staff payment', '=Veli', null, null, 'March', null, 700, 4300, null],
  ]);
  expect(
    ['Staff', 'Contractor', 'Project', 'Account'].map((group) => book[`${group} balances`][0].slice(0, 2)),
  ).toEqual([
    ['=Veli', 1800],
    ['Usta Sıva', 3000],
    ['Block A', 4000],
    ['Kasa', 4300],
  ]);
  expect(book.Wages).toEqual([['=Veli', serialOf('2020-01-01'), null, 1000]]);
  expect(book['March 2024'][0].slice(32, 41)).toEqual([1, 2, 2, 1000, 1000, 1500, 0, 700, 1800]);
});

test("a month's workbook reads only its own jobs, and still names the progress on an earlier one", async ({
  app,
  owner,
  page,
}) => {
  const [contractor, project] = [await owner.addContractor(), await owner.addProject()];
  const earlier = await owner.assign(contractor, '3000', { date: '2024-02-02', taken_project_id: project.id });
  await owner.assign(contractor, '500', { date: '2024-03-02', description: 'Kerb' });
  await owner.post('/progress-entries', { assignment_id: earlier.id, date: '2024-03-05', amount: '800' });
  await app.open(await owner.addSubuser({ given: 'view', export: 'view' }), '/workbook');
  await app.pick('Period', 'Chosen');
  await app.fill({ From: '2024-03-01', To: '2024-03-31' });
  const [jobsRead, book] = await Promise.all([page.waitForResponse('**/assignment-lines?*'), makeWorkbook(app)]);

  expect((await jobsRead.json()).items).toHaveLength(1);
  expect(Object.keys(book)).toEqual(['Contractor balances', 'Given jobs', 'Progress']);
  expect(book['Contractor balances'][0][1]).toBe(3500);
  expect(book['Given jobs'].map((row) => row[4])).toEqual(['Kerb']);
  expect(book.Progress).toEqual([
    [serialOf('2024-03-05'), 'Usta Sıva', 'Block A', 'Plastering', null, null, null, 800, null],
  ]);
});

test("each month's workbook adds up to its own balances, and a closed one stays as it is", async ({ app, owner }) => {
  const [contractor, project, person] = [await owner.addContractor(), await owner.addProject(), await owner.addStaff()];
  const job = await owner.assign(contractor, '60000', { date: '2024-03-02' });
  const item = await owner.addWorkItem(project, { date: '2024-03-02' });
  await owner.mark(person, '2024-03-04');
  await owner.patch('/company', { closed_through: '2024-03-31' });
  await app.open(owner, '/workbook');
  await app.pick('Period', 'Chosen');
  await app.fill({ From: '2024-03-01', To: '2024-03-31' });
  // The month sheet also says what is to pay today.
  const { 'March 2024': _sheet, ...march } = await makeWorkbook(app);

  await owner.patch(`/assignments/${job.id}`, { agreed_amount: '95000', effective_date: '2024-04-05' });
  await owner.patch(`/work-items/${item.id}`, { quantity: '3', effective_date: '2024-04-05' });
  await owner.patch(`/staff/${person.id}`, { daily_wage: '1500', wage_from: '2024-04-01' });
  await owner.addWorkItem(await owner.addProject({ status: 'offer' }), { date: '2024-03-02' });
  await Promise.all([owner.addAccount({ opening_balance: '250000' }), owner.addStaff(), owner.addContractor()]);
  expect(await makeWorkbook(app)).toEqual({ ...march, 'March 2024': expect.anything() });
  expect([march['Given jobs'][0].at(-1), march['Contractor balances'][0][1]]).toEqual([60000, 60000]);

  await app.fill({ To: '2024-04-30', From: '2024-04-01' });
  const april = await makeWorkbook(app);
  expect([april['Given jobs'], april['Work items']].map((rows) => rows.map((row) => row.at(-1)))).toEqual([
    [35000],
    [200],
  ]);
});

test('it holds only what the member may see', async ({ app, owner }) => {
  await fillBooks(owner);
  await openAllTime(app, await owner.addSubuser({ timesheet: 'view', export: 'view' }));
  const ofForeman = await makeWorkbook(app);
  expect(Object.keys(ofForeman)).toEqual(['Days', 'February 2024', 'March 2024', 'April 2024']);
  expect(JSON.stringify(ofForeman)).not.toMatch(/1000|1500/);

  await openAllTime(app, await owner.addSubuser({ cash: 'view', export: 'view' }));
  expect(Object.keys(await makeWorkbook(app))).toEqual(['Movements', 'Account balances']);

  await app.open(await owner.addSubuser({ cash: 'view' }), '/more');
  await expect(app.button('Settings')).toBeVisible();
  await expect(app.button('Month-end workbook')).toHaveCount(0);
});

test('a day that is saved while the books are read is in every sheet', async ({ app, owner, page }) => {
  const { person } = await fillBooks(owner);
  await openAllTime(app, owner);
  const saveMeanwhile = (route) => owner.mark(person, '2024-03-05').then(() => route.continue());
  await page.route('**/statement*', saveMeanwhile, { times: 1 });
  const book = await makeWorkbook(app);
  expect(book.Days.map((row) => row[9])).toEqual([1000, 1500, 1000, 1000]);
  expect(book['Staff balances'][0][1]).toBe(3400);
});

test('it shows its progress, and a cancelled one makes no file', async ({ app, owner, page }) => {
  await fillBooks(owner);
  await openAllTime(app, owner);
  const files = [];
  page.on('download', (file) => files.push(file));
  const held = [];
  await page.route('**/statement*', (route) => void held.push(route), { times: 1 });
  await app.press('Make the workbook');
  await expect.poll(() => held.length).toBe(1);
  await expect(app.control('progressbar', 'Reading the books…')).toBeVisible();
  await app.press('Cancel');
  await expect(app.button('Make the workbook')).toBeVisible();

  await held[0].continue();
  expect((await makeWorkbook(app)).Days).toHaveLength(3);
  expect(files).toHaveLength(1);
});

test("the month sheet's file shows what Earned comes from, when the wage and the rate change", async ({
  app,
  owner,
}) => {
  const person = await owner.addStaff();
  await owner.patch(`/staff/${person.id}`, { daily_wage: '1200', wage_from: '2024-03-10' });
  await owner.mark(person, '2024-03-01', { overtime_hours: 2, overtime_rate: 2 });
  await owner.mark(person, '2024-03-11', { overtime_hours: 1, overtime_rate: 1 });
  await app.open(owner, '/timesheet/month?month=2024-03');
  const [month, , days] = readWorkbook(await exportAs(app, 'Excel'));
  expect(month.rows.find(([name]) => name === 'Ahmet').slice(32, 38)).toEqual([
    2,
    3,
    '1 / 2',
    '₺1,000.00 / ₺1,200.00',
    0,
    2850,
  ]);
  expect(days.rows.slice(1).map((row) => row.slice(5, 10))).toEqual([
    [1, 1000, 2, 2, 1500],
    [1, 1200, 1, 1, 1350],
  ]);
});
