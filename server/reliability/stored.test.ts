import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { apiClient, password } from '../testing/api-client';
import { awkwardText, balancesOf, sampleBalances } from '../testing/sample-books';
import { newFolder, runCommand, startServer } from '../testing/server-process';

const folder = join(import.meta.dirname, 'stored');

test.each(readdirSync(folder))('the stored data set %s opens with its balances', async (name) => {
  const place = { DATA_DIR: newFolder() };
  expect(await runCommand(place, 'restore', join(folder, name))).toMatchObject({
    output: expect.stringContaining('Restored'),
  });

  const server = await startServer(place);
  const { token } = await apiClient(server.origin).post('/auth/login', { email: 'owner@example.com', password });
  const owner = apiClient(server.origin, token);
  expect(await balancesOf(owner)).toEqual(sampleBalances);
  expect((await owner.get('/notes')).items[0].body).toBe(awkwardText);
  await server.stop();
  expect((await runCommand(place, 'check')).status).toBe(0);
});
