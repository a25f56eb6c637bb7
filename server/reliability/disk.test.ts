import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { signUp } from '../testing/api-client';
import { builtCommand, newFolder, runCommand, startServer } from '../testing/server-process';
import { untilBackedUp } from '../testing/inspect';
import { busyCompany } from '../testing/workload';

const refusal = (text) => ({ status: 1, output: expect.stringContaining(text) });

test('every commit is synced to disk before its answer, and so are folders', async () => {
  const [DATA_DIR, trace] = [newFolder(), join(newFolder(), 'trace')];
  await (await startServer({ DATA_DIR })).stop();
  const strace = [
    'strace',
    '--follow-forks',
    '--seccomp-bpf',
    '--decode-fds=path',
    '--trace=fsync',
    `--output=${trace}`,
  ];
  const server = await startServer({ DATA_DIR }, { command: [...strace, ...builtCommand] });
  const owner = await signUp(server.origin);
  await untilBackedUp(owner);
  const syncsOf = (path) => readFileSync(trace, 'utf8').split(`<${DATA_DIR}/${path}`).length - 1;

  for (let commit = 0; commit < 20; commit++) {
    const before = syncsOf('database/pg_wal/0');
    await owner.addStaff();
    expect(syncsOf('database/pg_wal/0')).toBeGreaterThan(before);
  }
  for (const path of ['database/pg_xact>', 'database/base/', 'backups>'])
    expect(syncsOf(path), path).toBeGreaterThan(0);
});

test('a second server on the folder is refused, also while the first is paused', async () => {
  const place = { DATA_DIR: newFolder() };
  const first = await startServer(place);
  expect(await runCommand(place)).toEqual(refusal('Another server is using'));
  first.signal('SIGSTOP');
  expect(await runCommand(place)).toEqual(refusal('Another server is using'));
  first.signal('SIGCONT');
  expect((await signUp(first.origin)).me.role).toBe('owner');
  expect(await runCommand({ DATA_DIR: newFolder(), PORT: new URL(first.origin).port })).toEqual(refusal('Set PORT'));
  await first.stop();

  const versionFile = join(place.DATA_DIR, 'database/PG_VERSION');
  writeFileSync(versionFile, '14\n');
  expect(await runCommand(place)).toEqual(refusal('made by PostgreSQL 14'));
  rmSync(versionFile);
  expect(await runCommand(place)).toEqual(refusal('Restore a backup'));
});

test('a disk that takes no more ends the server with a message, and nothing confirmed is lost', async () => {
  const place = { DATA_DIR: newFolder() };
  const server = await startServer(place);
  const company = await busyCompany(server.origin);
  await untilBackedUp(company.owner);
  for (let write = 0; write < 30; write++) await company.send(server.origin, company.nextWrite());

  execFileSync('prlimit', [`--pid=${server.child.pid}`, '--fsize=4096']);
  expect(await company.writeUntilFailure(server.origin)).toBeUndefined();
  expect(await server.ended).toEqual(refusal('the disk is full'));
  await company.settle((await startServer(place)).origin);
});
