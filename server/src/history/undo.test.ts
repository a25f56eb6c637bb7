import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();
const changesOf = async (member, query = '') => (await member.get(`/history/changes?${query}`)).items;
const undo = async (member, { id }) => (await member.send('POST', '/history/undo', { change_id: id })).body;

test('a deleted project comes back with its items and total, once its client has', async () => {
  const owner = await server.signUp();
  const planner = await owner.addSubuser({ taken: 'edit' });
  const project = await owner.addProject();
  await owner.addWorkItem(project, { quantity: '2.5', unit_price: '100.10' });
  await owner.addWorkItem(project, { description: 'Roof' });
  await owner.delete(`/taken-projects/${project.id}`);
  await owner.delete(`/clients/${project.client_id}`);

  const [clientGone, projectGone] = await changesOf(planner);
  expect(projectGone.parts).toMatchObject([
    { entity: 'taken_projects', rows: [{ names: { [project.client_id]: 'Deniz Konut' } }] },
    { entity: 'work_items', count: 2 },
  ]);
  expect(projectGone.parts[1].rows.map(({ before }) => before.total).sort()).toEqual(['100.00', '250.25']);
  expect(await undo(planner, projectGone)).toEqual({
    code: 'put_back_first',
    message: expect.stringContaining('Deniz Konut'),
    params: { name: 'Deniz Konut', entity: 'clients', change_id: clientGone.id },
  });
  await undo(planner, clientGone);
  expect(await undo(planner, projectGone)).toEqual({ undone: 3 });
  expect(await owner.get(`/taken-projects/${project.id}`)).toMatchObject({ total: '350.25' });
});

test('Put back names nothing that the member may not know', async () => {
  const owner = await server.signUp();
  const cashier = await owner.addSubuser({ cash: 'edit' });
  const project = await owner.addProject();
  const cost = await owner.pay(await owner.addAccount(), undefined, '5', {
    kind: 'other_expense',
    project_id: project.id,
  });
  await owner.delete(`/cash-movements/${cost.id}`);
  await owner.delete(`/taken-projects/${project.id}`);

  const [deletion] = await changesOf(cashier);
  expect((await undo(owner, deletion)).params.name).toBe('Block A');
  expect(await undo(cashier, deletion)).toEqual({ code: 'changed_since', message: expect.any(String) });
});

test("a note's rewriting and deletion leave a trace, and it comes back with its author", async () => {
  const owner = await server.signUp();
  const foreman = await owner.addSubuser({ notes: 'edit' });
  const note = await owner.post('/notes', { body: 'Order cement' });
  expect(note).toMatchObject({ created_by: owner.me.user_id, created_by_name: owner.email });
  await foreman.patch(`/notes/${note.id}`, { body: 'Order sand' });
  await foreman.delete(`/notes/${note.id}`);

  const [deletion, edit] = await changesOf(foreman);
  expect(edit).toMatchObject({
    changed_by_name: foreman.email,
    parts: [{ rows: [{ before: { body: 'Order cement' }, after: { body: 'Order sand' } }] }],
  });
  await undo(foreman, deletion);
  expect(await foreman.get(`/notes/${note.id}`)).toMatchObject({ body: 'Order sand', created_by_name: owner.email });
});

test('a tied note is seen and put back only with view on what it is tied to', async () => {
  const owner = await server.signUp();
  const [foreman, clerk] = [await owner.addSubuser({ notes: 'edit' }), await owner.addSubuser({ staff: 'edit' })];
  const person = await owner.addStaff();
  const link = { linked_type: 'staff', linked_id: person.id };
  const note = await owner.post('/notes', { body: 'Often late', ...link });
  await owner.patch(`/notes/${note.id}`, { body: 'Be on time', linked_type: null, linked_id: null });
  await owner.patch(`/notes/${note.id}`, link);
  await owner.delete(`/notes/${note.id}`);

  const [deletion] = await changesOf(owner);
  expect(deletion.parts[0].rows[0].names).toEqual({ [person.id]: 'Ahmet' });
  expect((await foreman.get('/history')).items).toMatchObject([{ before: null, after: { body: 'Be on time' } }]);
  expect(await changesOf(clerk, 'entity=notes')).toEqual([]);
  for (const member of [foreman, clerk]) expect((await undo(member, deletion)).code).toBe('not_permitted');
});

test('every change says whether this member can undo it, as trying it then shows', async () => {
  const owner = await server.signUp();
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  const [person, account] = [await owner.addStaff(), await owner.addAccount()];
  await owner.mark(person, '2024-01-01');
  await owner.patch(`/staff/${person.id}`, { daily_wage: '1200', wage_from: '2023-01-01' });
  await owner.post(`/staff/${person.id}/reprice`, { from: '2024-01-01', to: '2024-01-01', preview: false });
  await owner.mark(person, '2024-01-02');
  await owner.pay(account, person, '500');

  const states = async (member) => (await changesOf(member)).map((change) => change.undo);
  expect(await states(foreman)).toEqual(['possible', null, null]);
  expect(await states(owner)).toEqual(['possible', 'possible', 'possible', 'possible', null, null, 'possible']);
  // The person is last in the list, and by then has a payment.
  for (const change of (await changesOf(owner)).slice(0, -1).toReversed()) {
    expect('undone' in (await undo(owner, change))).toBe(change.undo === 'possible');
  }
  expect((await states(owner)).slice(4, 8)).toEqual(['done', 'done', 'done', 'done']);
});

test('a save can be undone whenever its rows are as it left them, and otherwise names the one in the way', async () => {
  const owner = await server.signUp();
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  const person = await owner.addStaff();
  const save = { id: (await owner.mark(person, ['2024-01-01', '2024-01-02'])).change_id };
  const shown = async () => (await changesOf(foreman, `change_id=${save.id}`))[0];
  const params = { name: 'Ahmet', date: '2024-01-02' };

  const edit = await owner.post('/timesheet/bulk', {
    entries: [{ staff_id: person.id, date: '2024-01-02', day_type: 'half' }],
    overwrite: true,
  });
  expect(await shown()).toMatchObject({
    undo: null,
    in_the_way: { change_id: edit.change_id, after: { date: '2024-01-02', day_type: 'half', amount: null } },
  });
  expect(await undo(foreman, save)).toMatchObject({ code: 'changed_since', params });

  await undo(owner, { id: edit.change_id });
  expect((await shown()).undo).toBe('possible');
  expect(await undo(foreman, save)).toEqual({ undone: 2 });
  const [removal] = await changesOf(owner);
  await owner.mark(person, '2024-01-02');
  expect(await undo(owner, removal)).toMatchObject({ code: 'changed_since', params });
  expect((await undo(owner, save)).code).toBe('already_undone');
});
