import { copyFileSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { appendManifest, checkedCounts } from '../src/backups/manifest';
import { signUp } from '../testing/api-client';
import { backupsIn, embedded, query, untilBackedUp, usePostgres } from '../testing/inspect';
import { builtCommand, launch, newFolder, refusal, runCommand, startServer, succeed } from '../testing/server-process';

const postgres = usePostgres();

async function withOneWage(place) {
  const server = await startServer(place);
  const owner = await signUp(server.origin);
  await owner.addStaff();
  await untilBackedUp(owner);
  await server.stop();
  return place;
}

function flipBit(file, position) {
  const bytes = readFileSync(file);
  bytes[position(bytes)] ^= 1;
  writeFileSync(file, bytes);
}

test.each(postgres.engines)(
  'on %s, a backup survives a wrong clock, and is checked at a restore',
  async (_, newPlace) => {
    const place = await withOneWage(await newPlace());
    const [first] = backupsIn(place);
    for (let count = 0; count < 5; count++) {
      writeFileSync(join(place.DATA_DIR, 'backups', first.replace(/^[^_]+/, `2099-01-01T00000${count}.000Z`)), '');
    }
    const file = await succeed(place, 'backup');
    expect(backupsIn(place)).toHaveLength(7);

    const [target, copy] = [await newPlace(), join(newFolder(), first)];
    copyFileSync(file, copy);
    flipBit(copy, (bytes) => Math.max(4, bytes.indexOf('COPY public.wages')));
    expect(await runCommand(target, 'restore', copy)).toEqual(refusal('does not match its checksum'));

    copyFileSync(file, copy);
    await appendManifest(copy, { ...(await checkedCounts(file)), 'public.wages': 2 });
    expect(await runCommand(target, 'restore', copy)).toEqual(refusal('public.wages has 1 of its 2 rows'));
    expect(await runCommand(target, 'check')).toEqual(refusal('no data'));

    if (place.DATABASE_URL) await query(place, 'set client_min_messages = error; drop schema private cascade');
    else rmSync(join(place.DATA_DIR, 'database'), { recursive: true });
    expect(await runCommand(place)).toEqual(refusal('but there are backups'));
    expect(existsSync(join(place.DATA_DIR, 'database'))).toBe(false);
  },
);

test('a flipped bit in a table or an index fails the backup, which then pushes out nothing', async () => {
  const place = await withOneWage(await embedded());
  const before = backupsIn(place);
  const files = await query(place, `select pg_relation_filepath(unnest('{wages,wages_pkey}'::regclass[])) as path`);
  for (const { path } of files) {
    const flip = () => flipBit(join(place.DATA_DIR, 'database', path), (bytes) => bytes.length - 30);
    flip();
    expect(await runCommand(place, 'backup')).toEqual(refusal('invalid page'));
    flip();
  }
  expect(backupsIn(place)).toEqual(before);
  expect(await query(place, 'select from private.backups where failed_at is not null')).toHaveLength(1);
});

test('a dump that lacks rows is no backup', async () => {
  const [place, programs] = [await withOneWage(await postgres.newPlace()), newFolder()];
  const script = `#!/bin/sh\nPATH='${process.env.PATH}' exec pg_dump --exclude-table-data=wages "$@"`;
  writeFileSync(join(programs, 'pg_dump'), script, { mode: 0o700 });
  expect(await runCommand({ ...place, PATH: `${programs}:${process.env.PATH}` }, 'backup')).toEqual(
    refusal('public.wages has none of its 1 rows'),
  );
  expect(backupsIn(place)).toHaveLength(1);
});

test('rows that together outgrow the heap are moved, backed up and restored', async () => {
  const [source, moved, restored] = [
    await withOneWage(await embedded()),
    await postgres.newPlace(),
    await postgres.newPlace(),
  ];
  const inSmallHeap = async (place, ...words) => {
    const { status, output } = await launch(place, {
      command: [...builtCommand.toSpliced(1, 0, '--max-old-space-size=96'), ...words],
    }).ended;
    expect(status, output).toBe(0);
    return output.trim();
  };
  await query(
    source,
    `insert into private.answers (company_id, user_id, key_hash, request_hash, body, modules_seen)
     select id, owner_id, number, '', repeat('x', case when number < 60 then 2000000 else number * 100 end), '{}'
     from companies, generate_series(1, 200) number`,
  );
  const sizes = 'select count(*), sum(octet_length(body)) from private.answers';
  const before = await query(source, sizes);

  await inSmallHeap({ ...moved, ...source }, 'move-to-postgres');
  await inSmallHeap(restored, 'restore', await inSmallHeap(moved, 'backup'));
  expect(await query(restored, sizes)).toEqual(before);
});
