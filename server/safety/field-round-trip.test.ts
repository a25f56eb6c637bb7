// Each field is sent with two values, so that neither a default nor the value from before can pass for a stored one.
import { expect, test } from 'vitest';
import * as z from 'zod';
import { endpoints } from '../src/endpoints';
import { useServer } from '../testing/use-server';
import { changesOtherRows, fieldSamples, steersTheWrite, storesNoFields } from './field-samples';

const server = useServer();

const bodies = Object.fromEntries(
  endpoints
    .filter(({ route }) => route.body)
    .map(({ route }) => [`${route.method} ${route.path}`, z.toJSONSchema(route.body, { io: 'input' })]),
);
const writes = Object.keys(bodies).filter((route) => !(route in storesNoFields));

const holdsRows = (field) => field.items?.properties !== undefined;

const ownFields = (properties) => Object.entries(properties).filter(([name]) => !(name in changesOtherRows));

const fieldsOf = ({ properties }) =>
  ownFields(properties).flatMap(([name, field]) => (holdsRows(field) ? fieldsOf(field.items) : [name]));

const bodyOf = ({ properties }, values) =>
  Object.fromEntries(
    ownFields(properties).map(([name, field]) => [
      name,
      holdsRows(field) ? [bodyOf(field.items, values)] : values[name],
    ]),
  );

const sideOf = (fields, side) =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, Array.isArray(value) ? value[side] : value]));

async function save(owner, route, values, id?) {
  const [method, path] = route.split(' ');
  const answer = await owner.send(method, path.replace(':id', id), bodyOf(bodies[route], values));
  expect(answer.status, `${route} answered ${JSON.stringify(answer.body)}`).toBeLessThan(300);
  return answer.body.items?.[0] ?? answer.body;
}

/** Sends one side of a sample in a new company, and gives the fields whose two values differ. */
async function expectToComeBack(route, { routes, fields, add, read }, side) {
  const owner = await server.signUp();
  const both = await fields(owner, server);
  const [values, others] = [sideOf(both, side), sideOf(both, 1 - side)];
  const row = route.includes(':id') && (await (add ? add(owner, others) : save(owner, routes[0], others)));
  const names = fieldsOf(bodies[route]).filter((name) => name in values);
  const sent = Object.fromEntries(names.map((name) => [name, values[name]]));

  const saved = await save(owner, route, sent, row.id);
  expect({ ...saved, ...(await read?.(owner, saved, sent, server)) }).toMatchObject(sent);
  return names.filter((name) => JSON.stringify(values[name]) !== JSON.stringify(others[name]));
}

test.each(writes)('every field of %s comes back as it was sent', async (route) => {
  const tried = [];
  for (const sample of fieldSamples.filter(({ routes }) => routes.includes(route))) {
    for (const side of [0, 1]) tried.push(...(await expectToComeBack(route, sample, side)));
  }
  const untried = fieldsOf(bodies[route]).filter((name) => !tried.includes(name) && !steersTheWrite(name));
  expect(untried, 'Give these fields two values in field-samples.ts').toEqual([]);
});

test('the samples and exemptions name only routes that take a body', () => {
  const named = [...fieldSamples.flatMap(({ routes }) => routes), ...Object.keys(storesNoFields)];
  expect(named.filter((route) => !(route in bodies))).toEqual([]);
});
