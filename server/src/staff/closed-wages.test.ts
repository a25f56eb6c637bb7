import { expect, test } from 'vitest';
import { undo } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();

const refusedAt = (field) => ({ status: 409, body: { code: 'books_closed', fields: { [field]: 'books_closed' } } });

test('no wage changes on a closed day, by any route', async () => {
  await server.setClock('2027-01-06T09:00Z');
  const owner = await server.signUp();
  const person = await owner.addStaff({ start_date: '2026-11-01' });
  await owner.mark(person, '2026-11-02');
  const raise = (from) => ({ from, wages: [{ staff_id: person.id, amount: '1100' }] });
  const raised = await owner.post('/wages/bulk', raise('2026-12-01'));
  await owner.patch('/company', { closed_through: '2026-12-31' });
  const wages = async () => (await owner.get(`/wages?staff_id=${person.id}`)).items;
  const before = await wages();

  for (const wage_from of ['2026-10-01', '2026-11-01', '2026-12-01', '2026-12-31']) {
    const answer = await owner.send('PATCH', `/staff/${person.id}`, { daily_wage: '1300', wage_from });
    expect(answer).toMatchObject(refusedAt('wage_from'));
  }
  expect(await owner.send('POST', '/wages/bulk', raise('2026-12-15'))).toMatchObject(refusedAt('from'));
  for (const { id } of before) {
    expect((await owner.send('PATCH', `/wages/${id}`, { amount: '5' })).body.code).toBe('books_closed');
    expect((await owner.send('DELETE', `/wages/${id}`)).body.code).toBe('books_closed');
  }
  expect((await undo(owner, raised)).body.code).toBe('books_closed');
  expect(await wages()).toEqual(before);

  await owner.patch(`/staff/${person.id}`, { daily_wage: '1300', wage_from: '2027-01-01' });
  expect(await wages()).toHaveLength(3);
});

test('someone with no day in closed books can be added, corrected and deleted, whenever they started', async () => {
  const owner = await server.signUp();
  await owner.patch('/company', { closed_through: '2024-12-31' });
  const person = await owner.addStaff({ daily_wage: '10000' });
  expect((await owner.patch(`/staff/${person.id}`, { daily_wage: '1000' })).daily_wage).toBe('1000.00');
  expect((await owner.get(`/wages?staff_id=${person.id}`)).items).toHaveLength(1);
  expect((await owner.send('DELETE', `/staff/${person.id}`)).status).toBe(204);
});
