import { readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, test } from 'vitest';
import { signUp } from '../testing/api-client';
import { query, usePostgres } from '../testing/inspect';
import { newFolder, startServer } from '../testing/server-process';

const postgres = usePostgres();

test.each(postgres.engines)('on %s, SIGTERM to `npm start` alone stops the server', async (_, newPlace) => {
  const [place, cwd] = [await newPlace(), newFolder()];
  const { start } = JSON.parse(readFileSync('package.json', 'utf8')).scripts;
  writeFileSync(join(cwd, 'package.json'), JSON.stringify({ scripts: { start } }));
  symlinkSync(resolve('dist'), join(cwd, 'dist'));
  const npm = await startServer(place, { command: ['npm', 'start'], cwd });

  npm.child.kill('SIGTERM');
  // The output closes only once the server, which shares it, has ended too.
  await npm.ended;
  await expect(signUp(npm.origin)).rejects.toThrow('ECONNREFUSED');
  // cmd.exe runs this script on Windows.
  expect(start).toMatch(/^node [\w/.]+$/);
});

test.each(postgres.engines)(
  'on %s, a stop ends a long queue of saves at its grace, and only the confirmed ones stand',
  async (_, newPlace) => {
    const place = await newPlace();
    await (await startServer(place)).stop();
    await query(
      place,
      `create function dawdle() returns trigger language plpgsql as 'begin perform pg_sleep(3); return new; end';
       create trigger dawdle before insert on notes for each row execute function dawdle()`,
    );
    const server = await startServer(place);
    const owner = await signUp(server.origin);
    const saves = Array.from({ length: 20 }, (_, index) =>
      owner.post('/notes', { body: `Note ${index}` }).catch(() => undefined),
    );
    await Promise.race(saves);

    expect((await server.stop()).status).toBe(0);
    const confirmed = (await Promise.all(saves)).filter(Boolean).map(({ body }) => body);
    // One before the signal, and about two more in the 8 seconds.
    expect(confirmed.length).toBeLessThan(6);
    expect((await query(place, 'select body from notes')).map(({ body }) => body).sort()).toEqual(confirmed.sort());
  },
);
