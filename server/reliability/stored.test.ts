import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { signIn } from '../testing/api-client';
import { awkwardText, balancesOf, sampleBalances } from '../testing/sample-books';
import { newFolder, refusal, runCommand, startServer } from '../testing/server-process';

const folder = join(import.meta.dirname, 'stored');

test.each(readdirSync(folder))('the stored data set %s opens with its balances', async (name) => {
  const place = { DATA_DIR: newFolder() };
  expect(await runCommand(place, 'restore', join(folder, name))).toMatchObject({
    output: expect.stringContaining('Restored'),
  });

  const server = await startServer(place);
  const owner = await signIn(server.origin, 'owner@example.com');
  expect(await balancesOf(owner)).toEqual(sampleBalances);
  expect((await owner.get('/notes')).items[0].body).toBe(awkwardText);
  await server.stop();
  expect((await runCommand(place, 'check')).status).toBe(0);
});

test.each([
  ['COPY public.wages', 'lacks public.wages'],
  ["SELECT pg_catalog.setval('public.save_order'", 'lacks public.save_order'],
])('a dump without a checksum is refused when its "%s" is unreadable', async (line, message) => {
  const [bytes, file] = [readFileSync(join(folder, '0.1.0.dump')), join(newFolder(), 'flipped.dump')];
  bytes[bytes.indexOf(line)] ^= 1;
  writeFileSync(file, bytes);
  expect(await runCommand({ DATA_DIR: newFolder() }, 'restore', file)).toEqual(refusal(message));
});
