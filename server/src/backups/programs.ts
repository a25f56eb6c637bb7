import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import split from 'split2';

/** What a program prints. If it fails, the error has its complaint. */
export async function* linesFrom(
  program: string,
  options: string[],
  settings: Pick<SpawnOptions, 'env' | 'signal'> = {},
): AsyncGenerator<string> {
  const child = spawn(program, options, { ...settings, stdio: ['ignore', 'pipe', 'pipe'] });
  const complaint = text(child.stderr);
  const failure = once(child, 'close').then(
    async ([status, signal]) =>
      status !== 0 && ((await complaint).trim() || `${program} ended with ${signal ?? status}.`),
    ({ code, message }: NodeJS.ErrnoException) =>
      code === 'ENOENT' ? `${program} was not found. Install PostgreSQL's client programs.` : message,
  );
  try {
    yield* child.stdout.pipe(split());
    const message = await failure;
    if (message) throw new Error(message);
  } finally {
    child.kill();
  }
}

export async function outputOf(...call: Parameters<typeof linesFrom>): Promise<string> {
  return text(linesFrom(...call));
}
