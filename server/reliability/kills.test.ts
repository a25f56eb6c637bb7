import { existsSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { apiClient, signUp } from '../testing/api-client';
import { launch, logged, newFolder, nextRelease, runCommand, startServer } from '../testing/server-process';
import { busyCompany } from '../testing/workload';

const rounds = Number(process.env.KILL_ROUNDS ?? 3);

test(
  `${rounds} kills in mid-write lose no confirmed write and leave no half of one`,
  { timeout: 120_000 + rounds * 20_000 },
  async () => {
    const place = { DATA_DIR: newFolder() };
    let server = await startServer(place);
    const company = await busyCompany(server.origin);
    const startTimes = [];

    for (let round = 0; round < rounds; round++) {
      const writers = Array.from({ length: 4 }, () => company.writeUntilFailure(server.origin));
      await sleep(150 + ((round * 137) % 500));
      await server.stop('SIGKILL');
      expect((await Promise.all(writers)).filter(Boolean)).toEqual([]);
      const killedAt = performance.now();
      server = await startServer(place);
      startTimes.push(Math.round(performance.now() - killedAt));
      await company.settle(server.origin);
    }
    await server.stop();
    expect((await runCommand(place, 'check')).status).toBe(0);
    startTimes.sort((a, b) => a - b);
    console.log(
      `${company.writes.length} writes. Restart: median ${startTimes[rounds >> 1]} ms, longest ${startTimes.at(-1)} ms.`,
    );
  },
);

test('kills while the database is first made and migrated leave a folder that starts', async () => {
  const DATA_DIR = newFolder();
  const stallsInMigration = nextRelease(`
    checkpoint;
    do $$ begin execute format('copy (select) to %L', current_setting('data_directory') || '/migrating'); end $$;
    select pg_sleep(100)`);
  for (const path of ['database.draft/base', 'database/migrating']) {
    const server = launch({ DATA_DIR }, stallsInMigration);
    await expect.poll(() => existsSync(join(DATA_DIR, path)), { interval: 2, timeout: 60_000 }).toBe(true);
    await server.stop('SIGKILL');
  }
  const server = await startServer({ DATA_DIR });
  const { token } = await signUp(server.origin);
  await server.stop();

  // What a restore leaves when it is killed between setting the old folder aside and moving the new one in.
  renameSync(join(DATA_DIR, 'database'), join(DATA_DIR, 'database.ready'));
  expect((await apiClient((await startServer({ DATA_DIR })).origin, token).get('/me')).role).toBe('owner');
});

test('SIGTERM in mid-write ends with status 0 and loses nothing', async () => {
  const place = { DATA_DIR: newFolder() };
  const server = await startServer(place);
  const company = await busyCompany(server.origin);
  const writers = Array.from({ length: 4 }, () => company.writeUntilFailure(server.origin));
  await sleep(300);

  expect((await server.stop()).status).toBe(0);
  // The first backup may have begun meanwhile.
  expect(logged(server).filter((line) => !/^Back(ing|ed) up/.test(line))).toEqual([]);
  expect((await Promise.all(writers)).filter(Boolean)).toEqual([]);
  await company.settle((await startServer(place)).origin);
});
