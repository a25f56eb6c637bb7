import { addDays } from '@timesheet/domain/calendar/dates';
import { readMark } from '@timesheet/domain/timesheet/month-sheet';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();
const from = (first, count) => Array.from({ length: count }, (_, index) => addDays(first, index));

test('the crew is the active people, each with the wage that a save would pay and what stands', async () => {
  const owner = await server.signUp();
  const [marked, unmarked] = [await owner.addStaff(), await owner.addStaff({ name: 'Barış' })];
  await owner.addStaff({ name: 'Gone', active: false });
  await owner.mark(marked, '2024-03-15', { day_type: 'absent' });
  for (const { id } of [marked, unmarked])
    await owner.patch(`/staff/${id}`, { daily_wage: '1200', wage_from: '2024-03-15' });

  expect(await owner.get('/timesheet/crew?date=2024-03-15')).toMatchObject({
    items: [
      { staff_id: marked.id, daily_wage: '1000.00', entry: { day_type: 'absent', created_by_name: owner.email } },
      { staff_id: unmarked.id, name: 'Barış', daily_wage: '1200.00', entry: null },
    ],
    next_cursor: null,
  });
  const { next_cursor } = await owner.get('/timesheet/crew?date=2024-03-14&limit=1');
  expect((await owner.get(`/timesheet/crew?date=2024-03-14&cursor=${next_cursor}`)).items).toMatchObject([
    { name: 'Barış', daily_wage: '1000.00' },
  ]);
});

test("a person's days carry the wage of each date and their usual project, for at most 366 days", async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  await owner.patch(`/staff/${person.id}`, { daily_wage: '1200', wage_from: '2024-03-15' });
  const { id: project_id } = await owner.addProject();
  await owner.mark(person, '2024-03-01', { project_id });
  await owner.mark(person, '2024-03-15');
  const days = (api, first) => api.send('GET', `/timesheet/days?staff_id=${person.id}&from=${first}&to=2024-03-15`);

  expect((await days(owner, '2024-03-14')).body.items).toMatchObject([
    { date: '2024-03-14', daily_wage: '1000.00', entry: null, usual_project_id: project_id },
    { date: '2024-03-15', daily_wage: '1200.00', entry: { amount: '1200.00' } },
  ]);
  expect((await days(owner, '2023-03-16')).body.items).toHaveLength(366);
  expect((await days(owner, '2023-03-15')).body.fields).toEqual({ to: 'range_too_long' });
  expect((await days(await owner.addViewer(await owner.addStaff()), '2024-03-14')).status).toBe(404);
});

test('the last crew is whoever was marked on the latest earlier day, on that project', async () => {
  const owner = await server.signUp();
  const [a, b, { id: project_id }] = [await owner.addStaff(), await owner.addStaff(), await owner.addProject()];
  await owner.mark(a, ['2024-03-01', '2024-03-02'], { project_id });
  await owner.mark(b, '2024-03-01', { project_id });
  await owner.mark(b, ['2024-03-04', '2024-03-05']);

  const last = (query) => owner.get(`/timesheet/last-crew?${query}`);
  expect(await last(`before=2024-03-05&project_id=${project_id}`)).toEqual({ date: '2024-03-02', staff_ids: [a.id] });
  expect(await last('before=2024-03-05')).toEqual({ date: '2024-03-04', staff_ids: [b.id] });
  expect(await last('before=2024-03-01')).toEqual({ date: null, staff_ids: [] });
});

test('the month sheet weighs days by type and leaves unmarked ones blank', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  await owner.mark(person, from('2024-02-01', 20));
  await owner.mark(person, from('2024-02-21', 2), { day_type: 'half' });
  await owner.mark(person, '2024-02-23', { day_type: 'double', overtime_hours: 1.5, overtime_rate: 2 });
  await owner.mark(person, from('2024-02-28', 3), { day_type: 'absent' });

  const [row] = (await owner.get('/timesheet/month?month=2024-02')).items;
  expect(row).toMatchObject({
    days: 23,
    overtime_hours: 1.5,
    earned: '23375.00',
    adjustments: '0.00',
    paid_since: '0.00',
  });
  expect(row.marks.slice(19)).toEqual(['f', 'h', 'h', 'd+1.5x2', '', '', '', '', 'a', 'a']);
  expect(readMark(row.marks[22])).toEqual({ day_type: 'double', overtime_hours: 1.5, overtime_rate: 2 });
  expect(readMark(row.marks[23])).toBeUndefined();
});

test("the month sheet's money runs from what was brought forward to what pay day offers", async () => {
  const owner = await server.signUp();
  const [person, kasa, project] = [await owner.addStaff(), await owner.addAccount(), await owner.addProject()];
  const adjust = (date, kind, amount) => owner.post('/staff-adjustments', { staff_id: person.id, date, kind, amount });
  await owner.mark(person, from('2024-02-27', 3));
  await owner.mark(person, from('2024-03-01', 4), { project_id: project.id });
  await owner.mark(person, from('2024-03-31', 3));
  await adjust('2024-03-31', 'bonus', '300');
  await adjust('2024-04-01', 'deduction', '50');
  await owner.pay(kasa, person, '1000', { date: '2024-02-29' });
  await owner.pay(kasa, person, '2500', { date: '2024-03-01' });
  await owner.pay(kasa, person, '100', { date: '2024-03-31', direction: 'in' });
  await owner.pay(kasa, person, '900', { date: '2024-04-01' });
  await owner.addStaff({ name: 'Elsewhere' });

  const withoutCash = await owner.addSubuser({ timesheet: 'view', staff: 'view' });
  expect((await withoutCash.get('/timesheet/month?month=2024-03')).items).toMatchObject([
    {
      brought_forward: '2000.00',
      earned: '5000.00',
      adjustments: '300.00',
      paid: '2400.00',
      remaining: '4900.00',
      paid_since: '900.00',
      to_pay: '4000.00',
    },
    {
      brought_forward: '0.00',
      earned: '0.00',
      adjustments: '0.00',
      paid: '0.00',
      remaining: '0.00',
      paid_since: '0.00',
      to_pay: '0.00',
    },
  ]);
  expect((await owner.get(`/timesheet/month?month=2024-03&project_id=${project.id}`)).items).toMatchObject([
    { days: 4, earned: '4000.00', remaining: null },
  ]);
});

test('someone who has left stays owed, can get a forgotten day, and is on the sheet while it holds anything of theirs', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  await owner.addStaff({ name: 'Starts later', start_date: '2024-07-01' });
  await owner.mark(person, from('2024-03-01', 9));
  await owner.patch(`/staff/${person.id}`, { active: false });
  await owner.mark(person, '2024-03-10');
  await owner.pay(await owner.addAccount(), person, '10000', { date: '2024-05-02' });

  const sheet = async (month) => (await owner.get(`/timesheet/month?month=${month}`)).items;
  expect(await sheet('2024-02')).toEqual([]);
  expect(await sheet('2024-03')).toMatchObject([{ active: false, days: 10, remaining: '10000.00' }]);
  expect(await sheet('2024-04')).toMatchObject([{ days: 0, brought_forward: '10000.00' }]);
  expect(await sheet('2024-06')).toEqual([]);
});

test('a member with only the timesheet gets names, marks and projects, and no money by any route', async () => {
  const owner = await server.signUp();
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  const [person, project] = [await owner.addStaff({ daily_wage: '777.77' }), await owner.addProject()];
  const save = () =>
    foreman.post('/timesheet/bulk', {
      entries: [{ staff_id: person.id, date: '2024-03-01', day_type: 'full', project_id: project.id }],
    });
  await save();
  const skipped = await save();
  const [entry] = skipped.skipped_entries;
  expect(entry).toMatchObject({ staff_name: 'Ahmet', project_name: 'Block A', wage_snapshot: null, amount: null });

  const paths = [
    '',
    `/${entry.id}`,
    '/crew?date=2024-03-01',
    '/crew?date=2024-03-02',
    '/month?month=2024-03',
    `/days?staff_id=${person.id}&from=2024-03-01&to=2024-03-02`,
  ];
  const answers = await Promise.all(paths.map((path) => foreman.get(`/timesheet${path}`)));
  answers.push(skipped, await foreman.patch(`/timesheet/${entry.id}`, { day_type: 'double' }));
  for (const answer of answers) {
    expect(JSON.stringify(answer)).toContain('Ahmet');
    expect(JSON.stringify(answer)).not.toMatch(/"-?\d+\.\d\d"/);
  }
});
