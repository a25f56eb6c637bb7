import { expect, test } from 'vitest';
import { lastChange, undo } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();

/** Added on 6 January, with the start date left as it was. */
async function addedToday(fields = {}) {
  await server.setClock('2027-01-06T09:00:00Z');
  const owner = await server.signUp();
  const person = await owner.addStaff({ start_date: '2027-01-06', ...fields });
  const enter = (member, ...dates) =>
    member.post('/timesheet/bulk', {
      entries: dates.map((date) => ({ staff_id: person.id, date, day_type: 'full' })),
      move_start_date: true,
    });
  const amounts = async () => (await owner.get('/timesheet')).items.map(({ amount }) => amount).reverse();
  const opening = async () => (await owner.get('/staff-adjustments')).items[0];
  return { owner, person, enter, amounts, opening };
}

test.each(['without a date', 'as the first release stored it'])(
  'a wage from before the start date keeps the first one, %s',
  async (form) => {
    const { owner, person, enter, amounts } = await addedToday();
    if (form !== 'without a date')
      await server.asOwner(`update wages set from_date = '2027-01-06' where staff_id = '${person.id}'`);
    await owner.patch(`/staff/${person.id}`, { daily_wage: '1200', wage_from: '2026-12-15' });
    await enter(owner, '2026-12-14', '2026-12-15', '2027-01-06');
    expect(await amounts()).toEqual(['1000.00', '1200.00', '1200.00']);
  },
);

test("an opening balance moves back with the start date, also by a foreman's save and its Undo", async () => {
  const { owner, enter, opening } = await addedToday({ opening_balance: '5000' });
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  const saved = await enter(foreman, '2026-12-01', '2026-12-02');
  expect((await owner.get('/pay-day?up_to=2026-12-31')).items[0].to_pay).toBe('7000.00');
  expect(JSON.stringify([saved, await foreman.get('/history')])).not.toContain('5000');
  await foreman.post('/history/undo', { change_id: saved.change_id });
  expect((await opening()).date).toBe('2027-01-06');
});

test('an opening balance moves no further than the first open day', async () => {
  const { owner, person, opening } = await addedToday({ opening_balance: '5000' });
  await owner.patch('/company', { closed_through: '2026-11-30' });
  await owner.patch(`/staff/${person.id}`, { start_date: '2026-10-01' });
  expect((await opening()).date).toBe('2026-12-01');
});

test('whoever sees an opening balance is asked once whether it includes earlier days, until an editor answers', async () => {
  const { owner, enter, opening } = await addedToday({ opening_balance: '5000' });
  const viewer = await owner.addSubuser({ staff: 'view' });
  const asked = async (member) => (await member.get('/opening-checks')).items;
  expect(await asked(owner)).toEqual([]);
  await enter(owner, '2026-12-01');

  const [{ id }] = await asked(viewer);
  expect((await viewer.send('POST', '/opening-checks', { answers: [{ id, amount: '1' }] })).status).toBe(403);
  await viewer.post('/opening-checks', { answers: [{ id }] });
  expect(await asked(viewer)).toEqual([]);
  expect(await asked(owner)).toMatchObject([{ amount: '5000.00', earlier: '1000.00' }]);

  await owner.post('/opening-checks', { answers: [{ id }] });
  await enter(owner, '2026-11-30');
  expect([await asked(owner), (await opening()).amount]).toEqual([[], '5000.00']);
  const late = await owner.send('POST', '/opening-checks', { answers: [{ id, amount: '4000', earlier: '1000' }] });
  expect(late.body.code).toBe('question_moved');
});

test('an opening balance that includes an earlier advance is asked about again for earlier days', async () => {
  const { owner, person, enter } = await addedToday({ opening_balance: '22000' });
  const asked = async () => (await owner.get('/opening-checks')).items;
  await owner.pay(await owner.addAccount(), person, '5000', { date: '2026-12-15' });
  const [{ id, earlier }] = await asked();
  await owner.post('/opening-checks', { answers: [{ id, earlier, amount: '27000' }] });
  expect(await asked()).toEqual([]);
  await enter(owner, '2026-12-01', '2026-12-02');
  expect(await asked()).toMatchObject([{ amount: '27000.00', earlier: '2000.00' }]);
});

test('someone whose adding was undone and put back is still asked about', async () => {
  const { owner, enter } = await addedToday({ opening_balance: '5000' });
  expect((await undo(owner, await lastChange(owner))).status).toBe(200);
  expect((await undo(owner, await lastChange(owner))).status).toBe(200);
  await enter(owner, '2026-12-01');
  expect((await owner.get('/opening-checks')).items).toMatchObject([{ amount: '5000.00', earlier: '1000.00' }]);
});

test('days from before a person was added are asked about whatever their start date, and deleting one asks nothing', async () => {
  const { owner, person, enter } = await addedToday({ start_date: '2026-03-01', opening_balance: '5000' });
  const asked = async () => (await owner.get('/opening-checks')).items;
  await enter(owner, ...[1, 2, 3, 4, 5].map((day) => `2026-12-0${day}`));
  const [check] = await asked();
  expect(check).toMatchObject({ given_for: '2027-01-06', earlier: '5000.00' });
  await owner.post('/opening-checks', { answers: [{ id: check.id, amount: '0' }] });
  expect((await owner.get(`/staff/${person.id}`)).balance).toBe('5000.00');

  await owner.delete(`/timesheet/${(await owner.get('/timesheet')).items[0].id}`);
  expect(await asked()).toEqual([]);
  await owner.pay(await owner.addAccount(), person, '300', { date: '2026-12-15' });
  expect(await asked()).toMatchObject([{ earlier: '-300.00' }]);
});
