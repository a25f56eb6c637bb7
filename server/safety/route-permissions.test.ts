import { beforeAll, expect, test } from 'vitest';
import { endpoints } from '../src/endpoints';
import { password } from '../testing/api-client';
import { useServer } from '../testing/use-server';
import { anyone, routeMatrix, sendSample } from './route-matrix';
import { castOf, fingerprintOf, setScene } from './scene';

const server = useServer();
let scene, cast, fingerprint;

beforeAll(async () => {
  scene = await setScene(server);
  cast = await castOf(server, scene);
  fingerprint = await fingerprintOf(server);
});

test('every route has a row in the matrix', () => {
  expect(Object.keys(routeMatrix).sort()).toEqual(endpoints.map(({ route }) => `${route.method} ${route.path}`).sort());
});

async function anotherSession({ email }) {
  return server.client((await server.client().post('/auth/login', { email, password })).token);
}

// Reads come first, while the secrets are still on the first page of every list.
const routes = Object.keys(routeMatrix).sort((a, b) => Number(b.startsWith('GET')) - Number(a.startsWith('GET')));

test.each(routes)('%s', async (route) => {
  const { allowed, sample, namesRow, endsSession, stopsAt } = routeMatrix[route];
  if (allowed === anyone) {
    expect((await sendSample(server.client(), route, await sample(scene))).status).toBeLessThan(300);
    return;
  }

  const request = await sample(scene);
  const isAboutOurRows = namesRow || request.id !== undefined || /_id":/.test(JSON.stringify(request.body));
  const succeeds = (who) => (who.isStranger ? !isAboutOurRows : allowed(who));

  const before = await fingerprint();
  for (const who of cast.filter((who) => !succeeds(who))) {
    const { status, body } = await sendSample(who.api, route, request);
    const isHidden = who.isStranger || (who.isHolder && /^(PATCH|DELETE) \/cash-movements/.test(route));
    expect(status, who.name).toBe(isHidden ? 404 : who.levels ? 403 : 401);
    expect(scene.leaksTo(who, body), who.name).toEqual([]);
  }
  expect(await fingerprint()).toEqual(before);

  for (const who of cast.filter(succeeds)) {
    const { status, body } = await sendSample(
      endsSession ? await anotherSession(who.api) : who.api,
      route,
      await sample(scene),
    );
    if (stopsAt) expect(body.code, who.name).toBe(stopsAt);
    else expect(status, `${who.name}: ${JSON.stringify(body)}`).toBeLessThan(300);
    expect(scene.leaksTo(who, body), who.name).toEqual([]);
  }
});

test("the secrets are real: each one is in the owner's answers", async () => {
  const fresh = await setScene(server);
  const answers = [];
  for (const route of routes.filter((route) => route.startsWith('GET'))) {
    answers.push(await sendSample(fresh.owner, route, await routeMatrix[route].sample(fresh)));
  }
  expect(fresh.leaksTo({}, answers)).toEqual(fresh.secrets);
});

test("a staff viewer cannot ask for someone else's rows", async () => {
  const viewer = cast.find((who) => who.isViewer);
  for (const path of ['', '/statement'])
    expect((await viewer.api.send('GET', `/staff/${scene.person.id}${path}`)).status).toBe(404);
  for (const path of ['/timesheet', '/staff-adjustments'])
    expect((await viewer.api.get(`${path}?staff_id=${scene.person.id}`)).items).toEqual([]);
});

test('hidden money comes out neither through a replayed answer nor through an error', async () => {
  const foreman = await scene.owner.addSubuser({ timesheet: 'edit', staff: 'view' });
  const entries = [{ staff_id: scene.person.id, date: scene.today, day_type: 'full' }];
  const save = () => foreman.send('POST', '/timesheet/bulk', { entries }, { 'idempotency-key': 'k' });
  const [standing] = (await save()).body.skipped_entries;
  expect(standing.amount).toBe('7771.13');

  await scene.owner.patch(`/members/${foreman.member.id}`, { permissions: { staff: 'none' } });
  const answers = [
    await save(),
    await foreman.send('PATCH', `/timesheet/${standing.id}`, { version: 99 }),
    await foreman.send('PATCH', `/timesheet/${standing.id}`, { day_type: 'absent', overtime_hours: 1 }),
  ];
  expect(answers.map(({ body }) => body.code)).toEqual(['already_saved', 'stale_version', 'overtime_on_absent_day']);
  expect(await foreman.get('/writes?key=k')).toEqual({ saved: true, answer: null });
  expect(scene.leaksTo({ levels: { timesheet: 'edit' } }, answers)).toEqual([]);
});

test('a balance cannot be guessed at by someone who may not see it', async () => {
  const cashier = await scene.owner.addSubuser({ cash: 'edit' });
  const { body } = await routeMatrix['POST /cash-movements'].sample(scene);
  const answer = await cashier.send('POST', '/cash-movements', { ...body, expected_balance: '1.00' });
  expect(answer).toMatchObject({ status: 403, body: { code: 'not_permitted' } });
});
