import { expect, test } from 'vitest';
import { undo } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();
const items = Array.from({ length: 60 }, (_, index) => ({
  description: `Item ${60 - index}`,
  unit: 'm²',
  quantity: '1.005',
  unit_price: '100',
}));

test("items keep their order, stand at the project's start, and are undone as one", async () => {
  const owner = await server.signUp();
  const project = await owner.addProject({ start_date: '2021-05-01' });
  const saved = await owner.post('/work-items/bulk', { project_id: project.id, items });
  expect(saved.items).toMatchObject(items.map(({ description }) => ({ description, date: '2021-05-01' })));
  expect((await owner.get(`/work-items?project_id=${project.id}`)).items).toEqual(saved.items);
  expect((await owner.get(`/taken-projects/${project.id}`)).total).toBe('6030.00');

  expect((await undo(owner, saved)).body).toEqual({ undone: 60 });
  expect((await owner.get(`/taken-projects/${project.id}`)).total).toBe('0.00');
});

test('a row that the database refuses saves none, and an assigned item stops the undo', async () => {
  const owner = await server.signUp();
  const project = await owner.addProject();
  const send = (rows, project_id = project.id) => owner.send('POST', '/work-items/bulk', { project_id, items: rows });
  expect((await send([...items, { ...items[0], date: '2999-01-01' }])).body.code).toBe('future_date');
  expect((await send(items, (await (await server.signUp()).addProject()).id)).body.code).toBe('not_found');
  expect((await owner.get('/work-items')).items).toEqual([]);

  const { body: saved } = await send(items);
  await owner.assign(await owner.addContractor(), '50', {
    taken_project_id: project.id,
    work_item_id: saved.items[3].id,
  });
  expect((await undo(owner, saved)).body.code).toBe('changed_since');
});
