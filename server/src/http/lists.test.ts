import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { cashBooks } from '../../testing/cash-books';
import { useServer } from '../../testing/use-server';
import { endpoints } from '../endpoints';

const server = useServer();

test('every list takes each id field of its rows as a filter', () => {
  const fieldsOf = (schema) => Object.keys(schema?.shape ?? {});
  const idFieldsOf = (page) => fieldsOf(page.shape.items.element).filter((field) => field.endsWith('_id'));
  const lists = endpoints
    .map(({ route }) => route)
    .filter(({ response }) => fieldsOf(response).includes('next_cursor'));
  const missing = lists.flatMap(({ path, query, response }) =>
    [...idFieldsOf(response), 'limit', 'cursor']
      .filter((field) => !fieldsOf(query).includes(field))
      .map((field) => `${path} ${field}`),
  );
  expect(lists.length).toBeGreaterThan(20);
  // That list's person is in its path.
  expect(missing).toEqual(['/staff/:id/slips staff_id']);
});

test('the crew is filtered by person, and movements by the other account', async () => {
  const { owner, ahmet, kasa, bank, transfer } = await cashBooks(server);
  await owner.addStaff({ name: 'Veli' });
  await owner.post('/transfers', transfer);

  expect((await owner.get(`/timesheet/crew?date=${owner.today}&staff_id=${ahmet.id}`)).items).toMatchObject([
    { name: 'Ahmet' },
  ]);
  expect((await owner.get(`/cash-movements?other_account_id=${bank.id}`)).items).toMatchObject([
    { cash_account_id: kasa.id },
  ]);
});

test('days, the crew and cost lines are filtered by their sites and parties', async () => {
  const owner = await server.signUp();
  const [a, b] = [await owner.addProject(), await owner.addProject()];
  const [ali, veli] = [await owner.addStaff({ name: 'Ali' }), await owner.addStaff({ name: 'Veli' })];
  await owner.mark(ali, '2025-09-01', { project_id: a.id, second_project_id: b.id });
  await owner.mark(veli, '2025-09-01', { project_id: b.id });
  const names = async (path) => (await owner.get(path)).items.map((row) => row.name ?? row.staff_name);

  expect(await names(`/timesheet?second_project_id=${b.id}`)).toEqual(['Ali']);
  expect(await names(`/timesheet/crew?date=2025-09-02&usual_project_id=${b.id}`)).toEqual(['Veli']);
  expect(await names(`/project-costs/lines?project_id=${b.id}&part=labour&party_id=${veli.id}`)).toEqual(['Veli']);
});

test("a statement's id filters pick lines and keep the true balance", async () => {
  const { owner, ahmet, kasa } = await cashBooks(server);
  const project = await owner.addProject();
  await owner.mark(ahmet, '2025-09-01');
  await owner.mark(ahmet, '2025-09-02', { project_id: project.id });
  const payment = await owner.pay(kasa, ahmet, '500');
  const balances = async (filter) =>
    (await owner.get(`/staff/${ahmet.id}/statement?${filter}`)).items.map(({ balance }) => balance);

  expect(await balances(`project_id=${project.id}`)).toEqual(['2000.00']);
  expect(await balances(`source_id=${payment.id}`)).toEqual(['1500.00']);
  expect(await balances(`source_id=${randomUUID()}`)).toEqual([]);
});

test('holders, earlier payments and contract lines are filtered by their parties', async () => {
  const owner = await server.signUp();
  const kasa = await owner.addAccount();
  await owner.post('/invites', { role: 'subuser', name: 'Cemil', cash_account_id: kasa.id });
  expect((await owner.get(`/members?cash_account_id=${kasa.id}`)).items).toMatchObject([{ name: 'Cemil' }]);

  const people = [await owner.addStaff(), await owner.addStaff()];
  for (const person of people) await owner.pay(kasa, person, '100');
  const earlier = `/pay-day/earlier?up_to=${owner.today}&date=${owner.today}&cash_account_id=${kasa.id}`;
  expect((await owner.get(`${earlier}&staff_id=${people[1].id}`)).items).toMatchObject([{ staff_id: people[1].id }]);

  const contractors = [await owner.addContractor(), await owner.addContractor()];
  await owner.assign(contractors[0], '300');
  await owner.assign(contractors[1], '700');
  expect((await owner.get(`/assignment-lines?subject_id=${contractors[1].id}`)).items).toMatchObject([
    { amount: '700.00' },
  ]);
});
