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
