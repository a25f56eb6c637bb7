import { expect, test } from 'vitest';
import { newEmail, password, undo } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';
import { buildServer } from '../http/server';

const server = useServer();
const revisionOf = async (member) => (await member.get('/revision')).revision;

test('each kind of change gives a revision that the company has never had', async () => {
  const owner = await server.signUp();
  const seen = [await revisionOf(owner)];
  async function revised(change) {
    const answer = await change;
    const revision = await revisionOf(owner);
    expect(seen, `change ${seen.length}`).not.toContain(revision);
    seen.push(revision);
    return answer;
  }
  const ahmet = await revised(owner.addStaff());
  await revised(undo(owner, await revised(owner.mark(ahmet))));
  await revised(owner.delete(`/staff/${ahmet.id}`));
  await revised(owner.patch('/company', { phone: '0224' }));
  const member = await revised(owner.post('/invites', { role: 'subuser' }));
  const { invite_code } = await revised(owner.post(`/members/${member.id}/code`));
  await revised(server.client().post('/invites/accept', { code: invite_code, email: newEmail(), password }));
  await revised(owner.patch(`/members/${member.id}`, { permissions: { cash: 'view' } }));
  await revised(server.asOwner(`update companies set address = 'Bursa'`));
});

test('reads, previews, refusals, repeats and other companies leave it alone', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const ahmet = await owner.addStaff();
  const { change_id } = await owner.mark(ahmet, '2026-01-05');
  const addAccount = () => owner.post('/cash-accounts', { name: 'Kasa', type: 'cash' }, { 'idempotency-key': 'once' });
  await addAccount();
  const before = await revisionOf(owner);

  await owner.get('/home');
  await owner.post('/history/undo/preview', { change_id });
  await owner.post(`/staff/${ahmet.id}/reprice`, { from: '2026-01-01', to: '2026-01-31', preview: true });
  const wages = [{ staff_id: ahmet.id, amount: '2000' }];
  await owner.post('/wages/bulk', { from: '2026-01-01', wages, reprice: true, preview: true });
  expect((await owner.send('DELETE', `/staff/${ahmet.id}`)).status).toBe(409);
  await addAccount();
  await other.addStaff();
  expect(await revisionOf(owner)).toBe(before);
});

test("it changes at the company's midnight", async () => {
  const owner = await server.signUp();
  const at = async (instant) => (await server.setClock(instant), revisionOf(owner));
  const morning = await at('2026-09-30T05:00:00Z');
  expect(await at('2026-09-30T20:59:00Z')).toBe(morning);
  expect(await at('2026-09-30T21:01:00Z')).not.toBe(morning);
});

test('a staff viewer gets a bare value, and is refused once revoked', async () => {
  const owner = await server.signUp();
  const viewer = await owner.addViewer(await owner.addStaff());
  expect(await viewer.get('/revision')).toEqual({ revision: expect.stringMatching(/^[0-9a-f]{16}$/) });
  await owner.patch(`/members/${viewer.member.id}`, { status: 'revoked' });
  expect((await viewer.send('GET', '/revision')).status).toBe(401);
});

test('asking keeps a session alive, and one that was left for 30 days has ended', async () => {
  const owner = await server.signUp();
  async function statusAfter(days) {
    await server.setClock(new Date(Date.now() + days * 86_400_000).toISOString());
    return (await owner.send('GET', '/revision')).status;
  }
  expect([await statusAfter(20), await statusAfter(40), await statusAfter(71)]).toEqual([200, 200, 401]);
});

test("a second server knows of the first one's saves, and names the revision on any answer to any origin", async () => {
  const owner = await server.signUp();
  const second = buildServer({ database: server.database });
  const headers = { authorization: `Bearer ${owner.token}`, origin: 'http://localhost:8081' };
  await second.inject({ url: '/api/staff', headers });
  await owner.addStaff();
  expect((await second.inject({ url: '/api/staff', headers })).headers).toMatchObject({
    revision: await revisionOf(owner),
    'access-control-expose-headers': 'revision',
  });
  await second.close();
});
