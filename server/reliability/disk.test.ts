import { execFileSync } from 'node:child_process';
import { chmodSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { signUp } from '../testing/api-client';
import { builtCommand, newFolder, launch, refusal, runCommand, startServer } from '../testing/server-process';
import { untilBackedUp } from '../testing/inspect';
import { busyCompany } from '../testing/workload';

test('every commit is synced to disk before its answer, and so are folders', async () => {
  const [DATA_DIR, trace] = [newFolder(), join(newFolder(), 'trace')];
  await (await startServer({ DATA_DIR })).stop();
  const strace = [
    'strace',
    '--follow-forks',
    '--seccomp-bpf',
    '--decode-fds=path',
    '--trace=fsync,openat',
    `--output=${trace}`,
  ];
  const server = await startServer({ DATA_DIR }, { command: [...strace, ...builtCommand] });
  const owner = await signUp(server.origin);
  await untilBackedUp(owner);
  const syncsOf = (path) =>
    readFileSync(trace, 'utf8')
      .split('\n')
      .filter((line) => line.includes('fsync(') && line.includes(`<${DATA_DIR}/${path}`)).length;

  for (let commit = 0; commit < 20; commit++) {
    const before = syncsOf('database/pg_wal/0');
    await owner.addStaff();
    expect(syncsOf('database/pg_wal/0')).toBeGreaterThan(before);
  }
  for (const path of ['database/pg_xact>', 'database/base/', 'backups>'])
    expect(syncsOf(path), path).toBeGreaterThan(0);
  // Windows locks no file that is open only for appending.
  expect(readFileSync(trace, 'utf8')).toContain(`"${DATA_DIR}/lock", O_RDWR`);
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

test('a data folder that cannot be written is named, with what to do', async () => {
  const DATA_DIR = newFolder();
  chmodSync(DATA_DIR, 0o500);
  const boundByPermissions = process.getuid() === 0 ? ['setpriv', '--bounding-set=-dac_override'] : [];
  expect(await launch({ DATA_DIR }, { command: [...boundByPermissions, ...builtCommand] }).ended).toEqual(
    refusal(`cannot write to ${DATA_DIR} (EACCES). Make them the owner`),
  );
});
