import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { apiClient } from '../testing/api-client';
import { logged, runCommand, startServer } from '../testing/server-process';
import { query, untilBackedUp, usePostgres } from '../testing/inspect';
import { busyCompany } from '../testing/workload';

const postgres = usePostgres();

test('while PostgreSQL is down the API answers 503, and it recovers by itself', async () => {
  const place = await postgres.newPlace();
  const { origin } = await startServer(place);
  const company = await busyCompany(origin);
  const endSessions = `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = user and pid <> pg_backend_pid()`;
  await untilBackedUp(company.owner);
  const writeUntilFailure = () => Promise.all(Array.from({ length: 6 }, () => company.writeUntilFailure(origin)));
  const unavailable = Array(6).fill({ status: 503, body: expect.objectContaining({ code: 'database_unavailable' }) });

  const answers = writeUntilFailure();
  await sleep(200);
  await query(place, endSessions);
  await sleep(200);
  await postgres.crash();
  expect(await answers).toEqual(unavailable);
  expect((await company.owner.send('GET', '/health')).status).toBe(503);
  expect(await runCommand(place)).toEqual({ status: 1, output: expect.stringContaining('not answering') });

  await postgres.start();
  await company.settle(origin);
});

test('two processes that start together serve 50 writers with no deadlock, duplicate or drift', async () => {
  const place = await postgres.newPlace();
  const servers = await Promise.all([startServer(place), startServer(place)]);
  const origins = servers.map(({ origin }) => origin);
  const companies = await Promise.all(Array.from({ length: 5 }, (_, index) => busyCompany(origins[index % 2])));

  async function writer(company) {
    for (let count = 0; count < 12; count++) {
      const write = company.nextWrite();
      const [first, repeat] = await Promise.all(origins.map((origin) => company.send(origin, write)));
      expect(first.status).toBeLessThan(300);
      expect(repeat).toEqual(first);
    }
  }
  await Promise.all(companies.flatMap((company) => Array.from({ length: 10 }, () => writer(company))));
  for (const company of companies) await company.settle(origins[1]);
  expect((await runCommand(place, 'check')).status).toBe(0);

  const { owner } = companies[0];
  const { token, member } = await owner.addSubuser({ cash: 'view' });
  const statusOnOther = async () => (await apiClient(origins[1], token).send('GET', '/cash-accounts')).status;
  expect(await statusOnOther()).toBe(200);
  await owner.patch(`/members/${member.id}`, { status: 'revoked' });
  expect(await statusOnOther()).toBe(401);

  await untilBackedUp(owner);
  expect(readdirSync(join(place.DATA_DIR, 'backups'))).toHaveLength(1);
  expect(await query(place, 'select rolsuper from pg_roles where rolname = user')).toEqual([{ rolsuper: false }]);
  for (const server of servers) expect((await server.stop()).status).toBe(0);
  expect(servers.flatMap(logged)).toEqual(['Backing up.', expect.stringMatching(/^Backed up/)]);
});
