import { raised, raisedLater, wagesAround } from '@timesheet/domain/staff/raise';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();

async function crew() {
  const owner = await server.signUp();
  const people = [await owner.addStaff(), await owner.addStaff({ name: 'Barış', daily_wage: '2000' })];
  for (const person of people) await owner.mark(person, ['2025-09-14', '2025-09-15', '2025-09-16']);
  const raise = { from: '2025-09-15', wages: people.map(({ id }) => ({ staff_id: id, amount: '2500' })) };
  const state = async () =>
    (await owner.get('/staff')).items.map(({ daily_wage, balance }) => `${daily_wage} ${balance}`);
  return { owner, people, raise, state, before: await state() };
}

test('a raise leaves saved days alone unless it is told to reprice, and one Undo takes both back', async () => {
  const { owner, raise, state, before } = await crew();
  const plain = await owner.post('/wages/bulk', raise);
  expect(await state()).toEqual(['2500.00 3000.00', '2500.00 6000.00']);
  await owner.post('/history/undo', { change_id: plain.change_id });

  const preview = await owner.post('/wages/bulk', { ...raise, reprice: true, preview: true });
  expect(preview).toEqual({ written: 2, changed: 4, old_total: '6000.00', new_total: '10000.00' });
  expect(await state()).toEqual(before);
  const { change_id } = await owner.post('/wages/bulk', { ...raise, reprice: true, expected_total: preview.new_total });
  expect(await state()).toEqual(['2500.00 6000.00', '2500.00 7000.00']);
  await owner.post('/history/undo', { change_id });
  expect(await state()).toEqual(before);
});

test('a raise from the first open day reprices none of the days of a later wage', async () => {
  const { owner, people, raise } = await crew();
  await owner.patch(`/staff/${people[0].id}`, { daily_wage: '9000', wage_from: '2025-09-16' });
  await owner.patch('/company', { closed_through: '2025-09-14' });
  expect(await owner.post('/wages/bulk', { ...raise, reprice: true })).toMatchObject({
    changed: 3,
    new_total: '7500.00',
  });
});

test('a raise is refused whole for a stranger, a person named twice, a changed wage or a changed total', async () => {
  const { owner, raise, state, before } = await crew();
  const [first, second] = raise.wages;
  const codeOf = async (changes) => (await owner.send('POST', '/wages/bulk', { ...raise, ...changes })).body;
  expect(await codeOf({ wages: [first, { ...second, staff_id: owner.me.user_id }] })).toMatchObject({
    fields: { 'wages.1.staff_id': 'not_found' },
  });
  expect(await codeOf({ wages: [first, first] })).toMatchObject({ fields: { 'wages.1.staff_id': 'duplicate_person' } });
  expect(await codeOf({ wages: [first, { ...second, expected_amount: '1900' }] })).toMatchObject({
    code: 'wage_moved',
  });
  expect(await codeOf({ reprice: true, expected_total: '1' })).toMatchObject({ code: 'total_moved' });
  expect(await state()).toEqual(before);
});

test('Reprice is refused once its total is not the one that was previewed', async () => {
  const { owner, people, raise } = await crew();
  await owner.post('/wages/bulk', raise);
  const [path, period] = [`/staff/${people[0].id}/reprice`, { from: '2025-09-01', to: '2025-09-30' }];
  const { new_total } = await owner.post(path, { ...period, preview: true });
  await owner.mark(people[0], '2025-09-17');
  const refused = await owner.send('POST', path, { ...period, expected_total: new_total });
  expect(refused).toMatchObject({ status: 409, body: { code: 'total_moved', params: { new_total: '8500.00' } } });
  expect((await owner.get(`/staff/${people[0].id}`)).balance).toBe('5500.00');
});

/** A raise of 15%, worked out as the form does. */
async function raiseBy15(owner, { id }, from, more = {}) {
  const around = wagesAround((await owner.get(`/wages?staff_id=${id}`)).items, from);
  const amount = raised(around.base, 'percent', '15');
  const later = raisedLater(around, amount, 'percent', '15');
  const wage = { staff_id: id, amount, expected_amount: around.standing, ...(later.length > 0 && { later }) };
  return owner.post('/wages/bulk', { from, wages: [wage], ...more });
}
const amountsOf = async (owner, { id }) => (await owner.get(`/wages?staff_id=${id}`)).items.map(({ amount }) => amount);

test('a raise on the start date keeps the first wage for earlier days', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff({ start_date: owner.today });
  await raiseBy15(owner, person, owner.today);
  const entries = [{ staff_id: person.id, date: '2025-09-14', day_type: 'full' }];
  await owner.post('/timesheet/bulk', { entries, move_start_date: true });
  expect(await owner.get(`/staff/${person.id}`)).toMatchObject({ daily_wage: '1150.00', balance: '1000.00' });
});

test('later wages rise too, and the same raise given again only reprices', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff({ daily_wage: '1100' });
  await owner.patch(`/staff/${person.id}`, { daily_wage: '1150', wage_from: '2026-01-01' });
  await owner.mark(person, ['2025-12-14', '2025-12-15', '2026-01-02']);
  const both = await raiseBy15(owner, person, '2025-12-15', { reprice: true });
  expect(both).toMatchObject({ changed: 2, new_total: '2587.50' });
  await owner.post('/history/undo', { change_id: both.change_id });

  await raiseBy15(owner, person, '2025-12-15');
  expect(await amountsOf(owner, person)).toEqual(['1100.00', '1265.00', '1322.50']);
  expect(await raiseBy15(owner, person, '2025-12-15', { reprice: true })).toMatchObject({ new_total: '2587.50' });
  expect(await amountsOf(owner, person)).toEqual(['1100.00', '1265.00', '1322.50']);
});

test('undoing a raise offers to reprice the days that were entered at it', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  const wages = [{ staff_id: person.id, amount: '10000' }];
  const { change_id } = await owner.post('/wages/bulk', { from: '2025-09-15', wages });
  await owner.mark(person, ['2025-09-14', '2025-09-16']);
  const totals = { changed: 1, old_total: '10000.00', new_total: '1000.00' };
  expect(await owner.post('/history/undo/preview', { change_id })).toEqual({ items: [], to_reprice: totals });
  const { to_reprice } = await owner.post('/history/undo', { change_id });
  expect(await owner.post('/wages/reprice', { change_id: to_reprice.change_id, expected_total: '1000' })).toMatchObject(
    totals,
  );
  expect((await owner.get(`/staff/${person.id}`)).balance).toBe('2000.00');
});

test("repricing a raise that gave someone their first wage leaves the others' earlier days alone", async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  await owner.mark(person, ['2025-09-02', '2025-09-16']);
  await owner.patch(`/staff/${person.id}`, { daily_wage: '1100', wage_from: '2025-09-01' });
  const newcomer = await owner.post('/staff', { name: 'Yeni', start_date: '2025-09-01', needs_wage: true });
  const wages = [person, newcomer].map(({ id }) => ({ staff_id: id, amount: '2000' }));
  const { change_id } = await owner.post('/wages/bulk', { from: '2025-09-15', wages });
  await owner.post('/wages/reprice', { change_id });
  expect((await owner.get(`/staff/${person.id}`)).balance).toBe('3000.00');
});
