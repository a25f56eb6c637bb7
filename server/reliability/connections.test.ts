import { execFileSync, spawn } from 'node:child_process';
import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { signUp } from '../testing/api-client';
import { query, untilBackedUp } from '../testing/inspect';
import { freePort, nobody, startPostgres } from '../testing/postgres';
import { newFolder, refusal, runCommand, startServer, succeed } from '../testing/server-process';
import { createServerDatabase } from '../testing/databases';

let postgres;
const as = (url, parts) => ({ DATABASE_URL: Object.assign(new URL(url), parts).href, DATA_DIR: newFolder() });
const administer = (text) => query(as(postgres.url, { username: 'postgres' }), text);
const fileOf = (name) => join(postgres.folder, name);

/** Its own authority signs the server's certificate, and a database named `secure` needs TLS and a password. */
beforeAll(async () => {
  postgres = await startPostgres({ fsync: 'off' });
  const certify = (name, options) =>
    execFileSync(
      'openssl',
      `req -x509 -newkey rsa:2048 -nodes -keyout ${name}.key -out ${name}.crt ${options}`.split(' '),
      {
        cwd: postgres.folder,
        stdio: 'ignore',
        ...nobody,
      },
    );
  certify('ca', '-subj /CN=authority');
  certify('data/server', '-subj /CN=localhost -addext subjectAltName=DNS:localhost -CA ca.crt -CAkey ca.key');
  const rules = ['hostssl secure all all scram-sha-256', 'host secure all all reject', 'host all all all trust'];
  writeFileSync(fileOf('data/pg_hba.conf'), rules.join('\n'));
  writeFileSync(fileOf('data/postgresql.auto.conf'), 'ssl = on');
  await postgres.crash();
  await postgres.start();
});
afterAll(() => postgres.stop());

test('a backup works with every URL that the server does', async () => {
  await administer(`alter role timesheet_owner password '100%sure'`);
  await administer('create database secure owner timesheet_owner');
  const place = (options, password = '100%sure') => ({
    DATABASE_URL: `postgres://timesheet_owner:${password}@localhost:${new URL(postgres.url).port}/secure?${options}`,
    DATA_DIR: newFolder(),
  });
  const server = await startServer(place('sslmode=no-verify'));
  await untilBackedUp(await signUp(server.origin));
  await server.stop();

  await succeed(place('uselibpqcompat=true&sslmode=require', '100%25sure'), 'backup');
  await succeed(place(`sslmode=verify-full&sslrootcert=${fileOf('ca.crt')}`), 'backup');
  await succeed({ ...place('sslmode=verify-full'), NODE_EXTRA_CA_CERTS: fileOf('ca.crt') }, 'backup');
  await succeed(
    place(`uselibpqcompat=true&sslmode=verify-ca&sslrootcert=${fileOf('ca.crt')}&host=127.0.0.1`),
    'backup',
  );
  expect(await runCommand(place('sslmode=verify-full'), 'backup')).toEqual(refusal('certificate'));

  const programs = newFolder();
  writeFileSync(join(programs, 'pg_dump'), `#!/bin/sh\necho "$PGSSLMODE $*" > ${programs}/seen; exit 1`, {
    mode: 0o700,
  });
  await runCommand(
    { ...place('sslmode=verify-full'), NODE_EXTRA_CA_CERTS: fileOf('ca.crt'), PATH: programs },
    'backup',
  );
  expect(readFileSync(join(programs, 'seen'), 'utf8')).toMatch(/^verify-full (?!.*sure)/);
});

test('the server works and backs up through PgBouncer in session mode', async () => {
  const [url, port, folder] = [await createServerDatabase(postgres.url), await freePort(), newFolder()];
  chmodSync(folder, 0o755);
  writeFileSync(join(folder, 'users'), '"timesheet_owner" ""');
  writeFileSync(
    join(folder, 'pooler.ini'),
    `[databases]\n* = host=127.0.0.1 port=${new URL(url).port}\n[pgbouncer]\nlisten_addr = 127.0.0.1\nlisten_port = ${port}
     unix_socket_dir =\npool_mode = session\nauth_type = trust\nauth_file = users\n`,
  );
  const pooler = spawn('/usr/sbin/pgbouncer', ['pooler.ini'], { cwd: folder, stdio: 'ignore', ...nobody });
  onTestFinished(() => void pooler.kill('SIGKILL'));
  const place = as(url, { port });
  await expect.poll(() => query(place, 'show jit'), { timeout: 10_000 }).toEqual([{ jit: 'off' }]);

  const owner = await signUp((await startServer(place)).origin);
  expect((await owner.addStaff()).start_date).toBe('2020-01-01');
  await untilBackedUp(owner);
});

test('an owner who may not take the runtime role is told what an administrator must run, and that is enough', async () => {
  await (await startServer(as(await createServerDatabase(postgres.url)))).stop();
  // Before PostgreSQL 16, CREATEROLE may grant any role.
  const [{ isStrict }] = await administer(`select current_setting('server_version_num')::int >= 160000 as "isStrict"`);
  await administer(`create role second_owner login ${isStrict ? 'createrole' : ''}`);
  await administer('create database second owner second_owner');
  const place = as(postgres.url, { username: 'second_owner', pathname: 'second' });

  const refused = await runCommand(place);
  expect(refused).toEqual(refusal('administrator run: grant timesheet_runtime to second_owner;'));
  await administer(refused.output.split('run: ')[1]);
  const server = await startServer(place);
  const owner = await signUp(server.origin);
  await owner.addStaff();
  await untilBackedUp(owner);

  const restored = as(await createServerDatabase(postgres.url));
  await succeed(restored, 'restore', await succeed(place, 'backup'));
  expect(await query(restored, 'select from wages')).toHaveLength(1);
});
