import { errors } from '@timesheet/domain/api/errors';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { endpoints } from '../src/endpoints';
import { useServer } from '../testing/use-server';
import { routeMatrix, sendSample } from './route-matrix';
import { fingerprintOf, setScene } from './scene';

const server = useServer();
const seed = Number(process.env.BAD_INPUT_SEED ?? 20_270_106);
const runsPerRoute = Number(process.env.BAD_INPUT_RUNS ?? 25);
let scene, fingerprint;

beforeAll(async () => {
  scene = await setScene(server);
  fingerprint = await fingerprintOf(server);
});

const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
const awkward = fc.oneof(
  fc.constantFrom(
    null,
    true,
    {},
    [],
    [[]],
    nested(500),
    { toString: 1, length: 1e9 },
    0,
    -1,
    0.1,
    1e308,
    2 ** 31,
    2 ** 53,
  ),
  fc.constantFrom('', ' ', '\0', 'a\0b', '\ud800', "'; --", '%_\\', 'constructor', 'x'.repeat(201), '😀'.repeat(900)),
  fc.constantFrom(
    'NaN',
    'Infinity',
    '-0',
    '0',
    '-1',
    '1e5',
    '1,5',
    '0.001',
    '999999999.999',
    '9999999999.99',
    '-9999999999.99',
    '9'.repeat(18),
    '9'.repeat(40),
  ),
  fc.constantFrom(
    '2026-02-30',
    '0000-01-01',
    '1899-12-31',
    '1900-01-01',
    '9999-12-31',
    '9999-12',
    '2026-13',
    '2026-01-01T00:00Z',
    '2026-01-01_1',
    '1_1',
  ),
  fc.constantFrom(
    '00000000-0000-0000-0000-000000000000',
    'none',
    'transfer',
    'collection',
    'absent',
    'owner',
    'active',
    'opening',
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Every place in a request where a value can stand. */
function placesIn(value, path) {
  const inner = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...inner.flatMap(([key, part]) => placesIn(part, [...path, key]))];
}

function withValue(request, [key, ...rest], value) {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(request) ? [...request] : { ...request }, {
    [key]: withValue(request?.[key], rest, value),
  });
}

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

const takingInput = endpoints
  .map(({ route }) => route)
  .filter((route) => route.body ?? route.query ?? route.path.includes(':id'));

test.each(takingInput.map((route) => [`${route.method} ${route.path}`, route]))('%s', async (name, route) => {
  let request = await routeMatrix[name].sample(scene);
  let before = await fingerprint();
  const places = [
    ...(request.id ? [['id']] : []),
    ...Object.keys(route.query?.shape ?? {}).map((field) => ['query', field]),
    ...Object.keys(route.body?.shape ?? {}).map((field) => ['body', field]),
    ...(request.body ? placesIn(request.body, ['body']) : []),
  ];

  const property = fc.asyncProperty(fc.constantFrom(...places), awkward, async (place, value) => {
    const { status, body } = await sendSample(
      scene.owner,
      name,
      withValue(request, place, place[0] === 'body' ? value : asText(value)),
    );
    expect(status).toBeLessThan(500);
    if (status >= 400) {
      for (const code of [body.code, ...Object.values(body.fields ?? {})]) expect(errors).toHaveProperty([code]);
    }
    if (route.method === 'GET') return;
    if (status >= 400) {
      expect(await fingerprint()).toEqual(before);
      return;
    }
    // Some awkward values are valid, and the next request starts afresh.
    await scene.owner.patch('/company', { closed_through: null });
    request = await routeMatrix[name].sample(scene);
    before = await fingerprint();
  });
  await fc.assert(property, { seed: seed + takingInput.indexOf(route), numRuns: runsPerRoute, endOnFailure: true });
});

test.each([
  ['broken JSON', '{"name":', 'application/json', 400],
  ['deep nesting', '['.repeat(900_000) + ']'.repeat(900_000), 'application/json', 400],
  ['a prototype key', '{"__proto__":{"name":"A"}}', 'application/json', 400],
  ['another content type', 'name=A', 'application/x-www-form-urlencoded', 400],
  [
    'a hundred thousand unknown fields',
    JSON.stringify(Object.fromEntries(Array.from({ length: 1e5 }, (_, key) => [key, 0]))),
    'application/json',
    400,
  ],
  ['a body over 2 MB', JSON.stringify({ name: 'x'.repeat(2.1e6) }), 'application/json', 413],
])('%s is refused with a short answer', async (_, body, type, status) => {
  const headers = { 'content-type': type, authorization: `Bearer ${scene.owner.token}`, 'idempotency-key': 'k' };
  const response = await fetch(`${server.origin}/api/clients`, { method: 'POST', headers, body });
  const text = await response.text();
  expect(response.status).toBe(status);
  expect(errors).toHaveProperty([JSON.parse(text).code]);
  expect(text.length).toBeLessThan(20_000);
});
