import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();
const bodiesOf = async (member, query = '') => (await member.get(`/notes?${query}`)).items.map((note) => note.body);

test('a tied note needs the notes permission and view on what it is tied to', async () => {
  const owner = await server.signUp();
  const links = {
    staff: { linked_type: 'staff', linked_id: (await owner.addStaff()).id },
    taken: { linked_type: 'project', linked_id: (await owner.addProject()).id },
    given: { linked_type: 'contractor', linked_id: (await owner.addContractor()).id },
  };
  const free = await owner.post('/notes', { body: 'free' });
  const tied = {};
  for (const [module, link] of Object.entries(links))
    tied[module] = await owner.post('/notes', { body: module, ...link });

  for (const module of Object.keys(links)) {
    expect(await bodiesOf(await owner.addSubuser({ notes: 'view', [module]: 'view' }))).toEqual([module, 'free']);
  }
  const foreman = await owner.addSubuser({ notes: 'edit', timesheet: 'edit' });
  expect(await bodiesOf(foreman)).toEqual(['free']);
  expect((await foreman.send('DELETE', `/notes/${tied['staff'].id}`)).status).toBe(404);
  expect((await foreman.send('POST', '/notes', { body: 'x', ...links.staff })).status).toBe(403);
  expect((await foreman.send('PATCH', `/notes/${free.id}`, links.taken)).status).toBe(403);
  expect((await (await owner.addSubuser({ staff: 'edit' })).send('GET', '/notes')).status).toBe(403);
});

test('a note keeps its tie through an edit, and can be moved or untied', async () => {
  const owner = await server.signUp();
  const [person, project] = [await owner.addStaff(), await owner.addProject()];
  const note = await owner.post('/notes', { body: 'Boots', linked_type: 'staff', linked_id: person.id });
  const change = (fields) => owner.patch(`/notes/${note.id}`, fields);

  expect(await change({ body: 'Boots, size 43' })).toMatchObject({ linked_name: 'Ahmet' });
  expect(await bodiesOf(owner, `linked_id=${person.id}`)).toEqual(['Boots, size 43']);
  await expect(change({ linked_id: project.id })).rejects.toThrow('"linked_id":"not_found"');
  expect(await change({ linked_type: 'project', linked_id: project.id })).toMatchObject({ linked_name: 'Block A' });
  expect((await owner.send('DELETE', `/taken-projects/${project.id}`)).body.code).toBe('has_notes');
  expect(await change({ linked_id: null })).toMatchObject({ linked_type: null, linked_name: null });
});

test('search finds every word in a note or in what it is tied to, whatever the case', async () => {
  const owner = await server.signUp();
  const { id } = await owner.addStaff({ name: 'IŞIK' });
  await owner.post('/notes', { body: 'Çimento 50% geldi', linked_type: 'staff', linked_id: id });
  await owner.post('/notes', { body: 'Çimento bitti' });
  const count = async (search) => (await owner.get(`/notes?search=${encodeURIComponent(search)}`)).items.length;
  expect(await Promise.all(['CIMENTO', 'isik cimento', '%', 'kum'].map(count))).toEqual([2, 1, 1, 0]);
});
