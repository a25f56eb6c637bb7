import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();

test('a foreman is told who entered, changed, repriced or deleted a day, and who deleted a person', async () => {
  const owner = await server.signUp({ owner_name: 'Ayşe' });
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  const [ali, cem] = [await owner.addStaff(), await owner.addStaff({ name: 'Cem' })];
  const day = { staff_id: ali.id, date: '2024-03-04', day_type: 'full' };
  const save = (entry) => foreman.send('POST', '/timesheet/bulk', { entries: [entry] });
  await save(day);
  const [{ id }] = (await owner.get('/timesheet')).items;
  const changes = async (ids, member = foreman) => (await member.get(`/timesheet/last-changes?ids=${ids}`)).items;
  const byAyse = (action) => [{ id, action, changed_by_name: 'Ayşe', name: null }];

  expect(await changes([id, ali.id])).toMatchObject([{ action: 'entered', changed_by_name: foreman.email }]);
  await owner.patch(`/timesheet/${id}`, { day_type: 'half' });
  expect(await changes(id)).toEqual(byAyse('changed'));
  await owner.patch(`/staff/${ali.id}`, { daily_wage: '1200', wage_from: day.date });
  await owner.post(`/staff/${ali.id}/reprice`, { from: day.date, to: day.date });
  expect((await save({ ...day, replaces_version: 2 })).body.skipped_changes).toEqual(byAyse('repriced'));
  await owner.delete(`/timesheet/${id}`);
  expect((await save({ ...day, replaces_id: id })).body).toMatchObject({
    code: 'entry_deleted',
    params: { by: 'Ayşe' },
  });

  await owner.delete(`/staff/${cem.id}`);
  expect(await changes(cem.id)).toMatchObject([{ action: 'deleted', name: 'Cem', changed_by_name: 'Ayşe' }]);
  expect((await save({ ...day, staff_id: cem.id })).body).toMatchObject({ code: 'not_found', params: { by: 'Ayşe' } });
  expect(await changes([id, cem.id], await server.signUp())).toEqual([]);
});
