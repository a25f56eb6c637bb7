import { expect, test } from 'vitest';
import { lastChange, undo } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();

const refusedAt = (field, code = 'books_closed') => ({ body: { code, fields: { [field]: code } } });

/** A project with one item of 200,000 from 1 December, in a firm whose today is 11 January. */
async function villa(status, itemFields = { date: '2026-12-01' }) {
  await server.setClock('2027-01-11T09:00Z');
  const owner = await server.signUp();
  const project = await owner.addProject({ status });
  const item = await owner.addWorkItem(project, { quantity: '1000', unit_price: '200', ...itemFields });
  const path = `/taken-projects/${project.id}`;
  return {
    ...{ owner, project, item, path },
    close: (closed_through = '2026-12-31') => owner.patch('/company', { closed_through }),
    change: (body) => owner.send('PATCH', path, body),
    lines: async () =>
      (await owner.get(`${path}/statement`)).items.map((line) => `${line.date} ${line.kind} ${line.balance}`),
  };
}

test('an offer that is won in January stands from then, and going back to Offer leaves no line', async () => {
  const { owner, close, change, lines } = await villa('offer');
  await close();
  expect(await change({ status: 'active', effective_date: '2026-12-20' })).toMatchObject(refusedAt('effective_date'));
  await change({ status: 'active', effective_date: '2027-01-05' });
  expect(await lines()).toEqual(['2027-01-05 work_item 200000.00']);
  expect((await owner.get('/closing-balances?date=2026-12-31')).projects).toMatchObject([
    { balance: '0.00', in_books: false },
  ]);
  expect(await change({ status: 'cancelled', effective_date: '2027-01-04' })).toMatchObject(
    refusedAt('effective_date', 'dated_too_early'),
  );
  await change({ status: 'offer' });
  expect(await lines()).toEqual([]);
});

test('an offer that is entered after it was won has its items from the day that it was won', async () => {
  const { change, lines } = await villa('offer', {});
  await change({ status: 'active', effective_date: '2026-12-20' });
  expect(await lines()).toEqual(['2026-12-20 work_item 200000.00']);
});

test('a cancellation is a line, as is taking the project up again, with what was added meanwhile', async () => {
  const { owner, project, path, close, change, lines } = await villa('active');
  await close();
  await change({ status: 'cancelled', effective_date: '2027-01-03' });
  await owner.addWorkItem(project, { date: '2027-01-04' });
  expect(await lines()).toEqual(['2026-12-01 work_item 200000.00', '2027-01-03 cancellation 0.00']);
  await change({ status: 'active' });
  const all = await lines();
  expect(all.slice(2)).toEqual(['2027-01-11 work_item 100.00', '2027-01-11 resumption 200100.00']);
  const january = await owner.get('/work-item-lines?from=2027-01-01&to=2027-01-31');
  expect(january.items.map(({ amount }) => amount)).toEqual(['-200000.00', '100.00', '200000.00']);

  await close(null);
  await owner.delete(path);
  await undo(owner, await lastChange(owner));
  expect(await lines()).toEqual(all);
});

test('a project with a line in closed books keeps its client and cannot become an offer', async () => {
  const { owner, item, close, change } = await villa('active');
  await close();
  expect(await change({ status: 'offer' })).toMatchObject(refusedAt('status'));
  expect(await change({ client_id: (await owner.addClient()).id })).toMatchObject(refusedAt('client_id'));
  expect((await change({ status: 'cancelled' })).status).toBe(200);
  expect((await owner.send('DELETE', `/work-items/${item.id}`)).body.code).toBe('books_closed');
});

test('with the books closed through today, a status still changes, from tomorrow', async () => {
  const { close, change, lines } = await villa('offer');
  await close('2027-01-11');
  await change({ status: 'active' });
  expect(await lines()).toEqual(['2027-01-12 work_item 200000.00']);
});

test("an item's dated change holds until its next, which keeps its quantity and price", async () => {
  const { owner, item, path } = await villa('active');
  const revise = (body) => owner.patch(`/work-items/${item.id}`, body);
  await revise({ quantity: '1500', effective_date: '2027-01-05' });
  expect(await revise({ unit_price: '210', effective_date: '2026-12-20' })).toMatchObject({ total: '300000.00' });
  expect((await owner.get(`${path}/statement`)).items).toMatchObject([
    { date: '2026-12-01', balance: '200000.00', work_item: { quantity: '1000.000', unit_price: '200.00' } },
    { date: '2026-12-20', balance: '210000.00', work_item: { quantity: '1000.000', unit_price: '210.00' } },
    { date: '2027-01-05', balance: '300000.00', work_item: { quantity: '1500.000', unit_price: '200.00' } },
  ]);
});

test("a client's statement gives what is to collect and what was received ahead, as they stood", async () => {
  const { owner, project } = await villa('active');
  const offer = await owner.addProject({ client_id: project.client_id, status: 'offer' });
  await owner.pay(await owner.addAccount(), offer, '200000', { kind: 'collection' });
  const statement = (to) => owner.get(`/clients/${project.client_id}/statement?to=${to}`);
  expect(await statement('')).toMatchObject({
    closing_balance: '0.00',
    sides: { receivable: '200000.00', received_ahead: '200000.00' },
  });
  expect((await statement('2026-12-31')).sides).toEqual({ receivable: '200000.00', received_ahead: '0.00' });
});
