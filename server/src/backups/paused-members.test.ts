import { expect, test } from 'vitest';
import { password } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();
const backupAt = '2026-10-01T06:30:00.000Z';
const pause = (at = backupAt) => server.asOwner(`call private.pause_members('${at}')`);
const waiting = async (owner) => (await owner.get('/paused-members')).items;
const letIn = (owner, ...people) =>
  owner.send('POST', '/paused-members/let-in', { member_ids: people.map(({ member }) => member.id) });

async function signIn({ email }) {
  const { body } = await server.client().send('POST', '/auth/login', { email, password });
  return body.code ?? body.me.role;
}

test('only owners sign in, and one save lets the chosen back in with the access that they had', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const [foreman, leaver, removed] = [
    await owner.addSubuser({ timesheet: 'edit' }),
    await owner.addSubuser({}),
    await owner.addSubuser({}),
  ];
  const [viewer, stranger] = [await owner.addViewer(await owner.addStaff()), await other.addSubuser({})];
  await owner.patch(`/members/${removed.member.id}`, { status: 'revoked' });
  await owner.post('/invites', { role: 'subuser' });
  await pause();
  // The backup of a restored database, restored in turn.
  await pause('2026-10-02');

  const everyone = () => Promise.all([owner, foreman, viewer, leaver, removed, stranger].map(signIn));
  expect(await everyone()).toEqual([
    'owner',
    'access_paused',
    'access_paused',
    'access_paused',
    'access_revoked',
    'access_paused',
  ]);
  expect(await waiting(owner)).toMatchObject(
    [foreman, leaver, viewer].map(({ email }) => ({ email, backup_at: backupAt })),
  );

  for (const notPaused of [removed, stranger]) expect((await letIn(owner, foreman, notPaused)).status).toBe(409);
  expect(await waiting(owner)).toHaveLength(3);
  for (let time = 0; time < 2; time++) expect((await letIn(owner, foreman, viewer)).status).toBe(204);
  // From a screen that was opened before that save.
  expect((await letIn(owner, leaver)).body.code).toBe('member_revoked');

  expect(await everyone()).toEqual([
    'owner',
    'subuser',
    'staff_viewer',
    'access_revoked',
    'access_revoked',
    'access_paused',
  ]);
  expect(await waiting(owner)).toEqual([]);
  expect((await owner.get(`/members?user_id=${foreman.me.user_id}`)).items[0].permissions).toEqual(
    foreman.me.permissions,
  );
});

test('whoever is let in another way, or cannot come back, leaves the list, and nobody need be chosen', async () => {
  const owner = await server.signUp();
  const [returned, moved, last] = [await owner.addSubuser({}), await owner.addSubuser({}), await owner.addSubuser({})];
  const [deleted, relinked] = [await owner.addStaff(), await owner.addStaff()];
  for (const person of [deleted, relinked]) await owner.addViewer(person);
  await pause();

  for (const status of ['active', 'revoked']) await owner.patch(`/members/${returned.member.id}`, { status });
  await server.client().post('/auth/signup', { email: moved.email, password });
  await owner.delete(`/staff/${deleted.id}`);
  await owner.addViewer(relinked);
  expect(await waiting(owner)).toMatchObject([{ email: last.email }]);

  const before = await owner.get('/revision');
  await letIn(owner);
  expect([await waiting(owner), await signIn(last)]).toEqual([[], 'access_revoked']);
  expect(await owner.get('/revision')).not.toEqual(before);
});
