import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expect, onTestFinished } from 'vitest';

export const builtCommand = [process.execPath, resolve('dist/server/cli.js')];
export const smallHeap = { command: builtCommand.toSpliced(1, 0, '--max-old-space-size=256') };
const noSettings = { HOST: '', DATABASE_URL: '', BACKUP_DIR: '', SIGNUP: '', DAILY_WRITE_MB: '', TRUST_PROXY: '' };

/** Deleted when the test ends. */
export function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'timesheet-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The built command as a process of its own, ended with the test at the latest. */
export function launch(settings, { command = builtCommand, cwd = undefined } = {}) {
  const env = { ...process.env, ...noSettings, PORT: '0', ...settings };
  const child = spawn(command[0], command.slice(1), { env, cwd, detached: true });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  // The whole process group, so that a signal also reaches a server that runs under another program.
  const signal = (name) => child.exitCode === null && child.signalCode === null && process.kill(-child.pid, name);
  const stop = (name = 'SIGTERM') => (signal(name), ended);
  onTestFinished(() => stop('SIGKILL'));
  return { child, ended, signal, stop, output: () => output };
}

export async function startServer(settings, options?) {
  const server = launch(settings, options);
  const origin = await new Promise((listening, failed) => {
    server.child.stdout.on('data', () => {
      const address = /Open (http\S+)/.exec(server.output());
      if (address) listening(address[1]);
    });
    server.ended.then(({ output }) => failed(new Error(`The server ended: ${output}`)));
  });
  return { ...server, origin };
}

/** Runs one of the command line's commands to its end, and gives `{status, output}`. */
export const runCommand = (settings, ...words) => launch(settings, { command: [...builtCommand, ...words] }).ended;

/** Gives what the command printed. */
export async function succeed(settings, ...words) {
  const { status, output } = await runCommand(settings, ...words);
  expect(status, output).toBe(0);
  return output.trim();
}

/** All that a server has printed but its address. Each line must start with a time, which is cut off. */
export const logged = (server) =>
  server
    .output()
    .split('\n')
    .filter((line) => line && !line.startsWith('Open '))
    .map((line) => /^\d{4}-\d\d-\d\dT[\d:.]+Z (.*)/.exec(line)?.[1] ?? `No time: ${line}`);

export const refusal = (text) => ({ status: 1, output: expect.stringContaining(text) });

/** Options that launch a copy of this release with one more migration. */
export function nextRelease(migration) {
  const root = newFolder();
  for (const path of ['dist/server', 'server/migrations', 'server/schema', 'package.json'])
    cpSync(path, join(root, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
  writeFileSync(join(root, 'server/migrations/999_next.sql'), migration);
  return { command: [process.execPath, join(root, 'dist/server/cli.js')] };
}
