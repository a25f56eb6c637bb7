import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();

/** A contract of 100,000 from March, entered in December. It is now January, and the books are closed through November. */
async function contract(fields = {}) {
  await server.setClock('2026-12-20T09:00Z');
  const owner = await server.signUp();
  const project = await owner.addProject({ start_date: '2026-03-01', ...fields });
  const item = await owner.addWorkItem(project, { quantity: '10', unit_price: '10000' });
  await owner.patch('/company', { closed_through: '2026-11-30' });
  await server.setClock('2027-01-06T09:00Z');
  const statement = (query = '') => owner.get(`/taken-projects/${project.id}/statement${query}`);
  const lines = async () => (await statement()).items.map(({ date, kind, amount }) => `${date} ${kind} ${amount}`);
  return { owner, project, path: `/work-items/${item.id}`, statement, lines };
}

test("a later item and a change of total are today's lines, and last year's statement stays as it was", async () => {
  const { owner, project, path, statement, lines } = await contract();
  const lastYear = await statement('?to=2026-12-31');
  const extra = await owner.addWorkItem(project, { unit_price: '20000' });
  await owner.patch(`/work-items/${extra.id}`, { unit_price: '25000' });
  await owner.patch(path, { quantity: '12' });
  await owner.patch(`/taken-projects/${project.id}`, { start_date: '2026-01-01' });

  expect(await lines()).toEqual([
    '2026-03-01 work_item 100000.00',
    '2027-01-06 work_item 25000.00',
    '2027-01-06 revision 20000.00',
  ]);
  expect(await statement('?to=2026-12-31')).toEqual(lastYear);
});

test('a start date that is closed or still to come is no default, and no date is after today', async () => {
  const { owner } = await contract();
  for (const start_date of ['2026-11-30', '2027-06-01', null]) {
    const project = await owner.addProject({ start_date });
    expect((await owner.addWorkItem(project)).date).toBe('2027-01-06');
    await expect(owner.addWorkItem(project, { date: '2027-01-07' })).rejects.toThrow('future_date');
  }
});

test("closed books lock an item's date and its project, but not the status or an offer's items", async () => {
  const { owner, project, path } = await contract();
  const projectPath = `/taken-projects/${project.id}`;
  await expect(owner.patch(path, { date: '2026-12-05' })).rejects.toThrow('books_closed');
  await expect(owner.addWorkItem(project, { date: '2026-11-05' })).rejects.toThrow('books_closed');
  for (const locked of [path, projectPath]) await expect(owner.delete(locked)).rejects.toThrow('books_closed');

  await owner.patch(projectPath, { status: 'done' });

  const offer = await owner.addProject({ status: 'offer' });
  const [first] = [
    await owner.addWorkItem(offer, { date: '2026-11-05' }),
    await owner.addWorkItem(offer, { date: '2026-11-05' }),
  ];
  await owner.delete(`/work-items/${first.id}`);
  await owner.delete(`/taken-projects/${offer.id}`);
});

test('a revision outlasts a move of its item, and comes back with it', async () => {
  const { owner, path, lines } = await contract({ start_date: '2026-12-01' });
  await owner.patch(path, { quantity: '8' });
  const before = await lines();
  for (const date of ['2027-01-06', '2026-12-01']) await owner.patch(path, { date });
  await owner.delete(path);
  await owner.post('/history/undo', { change_id: (await owner.get('/history?limit=1')).items[0].change_id });
  expect(before).toEqual(['2026-12-01 work_item 100000.00', '2027-01-06 revision -20000.00']);
  expect(await lines()).toEqual(before);
});

test('a client shows what is to collect apart from what was received ahead, as Home does', async () => {
  const owner = await server.signUp();
  const active = await owner.addProject();
  await owner.addWorkItem(active, { unit_price: '80000' });
  const offer = await owner.addProject({ client_id: active.client_id, status: 'offer' });
  await owner.pay(await owner.addAccount(), offer, '80000', { kind: 'collection' });
  const { receivables, received_ahead } = await owner.get('/home');
  expect((await owner.get('/clients')).items).toMatchObject([
    { balance: '0.00', receivable: receivables, received_ahead },
  ]);
  expect(receivables).toBe('80000.00');
});
