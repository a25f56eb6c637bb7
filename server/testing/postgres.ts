import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const debianVersions = '/usr/lib/postgresql';
// PostgreSQL refuses to run as root.
export const nobody = process.getuid?.() === 0 ? { uid: 65_534, gid: 65_534 } : undefined;

function programFolder(): string {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  const newest = existsSync(debianVersions) && Math.max(...readdirSync(debianVersions).map(Number));
  const folder = join(debianVersions, String(newest), 'bin');
  if (existsSync(join(folder, 'initdb'))) return folder;
  throw new Error('These tests need PostgreSQL 15 or newer: `apt install postgresql`, or set POSTGRES_BIN.');
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export interface Postgres {
  /** As an owner role that, like a managed service's, has CREATEROLE and CREATEDB and is no superuser. */
  url: string;
  /** Holds the `data` folder, and belongs to the server's user. */
  folder: string;
  /** Ends the server at once, as a crash would, and keeps its data. */
  crash(): Promise<void>;
  start(): Promise<void>;
  /** Ends the server and deletes its data. */
  stop(): Promise<void>;
}

/** A throw-away PostgreSQL server on a free loopback port, with default settings apart from those given. */
export async function startPostgres(settings: Record<string, string> = {}): Promise<Postgres> {
  const programs = programFolder();
  const [folder, port] = [await mkdtemp(join(tmpdir(), 'timesheet-postgres-')), await freePort()];
  if (nobody) await chown(folder, nobody.uid, nobody.gid);
  const run = async (program: string, ...options: string[]): Promise<void> => {
    await promisify(execFile)(join(programs, program), ['-D', 'data', ...options], { cwd: folder, ...nobody });
  };
  const flags = Object.entries({ port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = (): Promise<void> => run('pg_ctl', 'start', '--log=log', '-o', flags);
  const crash = (): Promise<void> => run('pg_ctl', 'stop', '--mode=immediate');

  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  await start();
  const admin = new pg.Client({ host: '127.0.0.1', port, user: 'postgres' });
  await admin.connect();
  await admin.query('create role timesheet_owner login createrole createdb');
  await admin.query('alter database postgres owner to timesheet_owner');
  await admin.end();

  return {
    url: `postgres://timesheet_owner@127.0.0.1:${port}/postgres`,
    folder,
    start,
    crash,
    stop: () => crash().finally(() => rm(folder, { recursive: true })),
  };
}
