import { chmod, open, readdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';

async function flush(path: string, isFolder: boolean): Promise<void> {
  // Windows cannot sync a folder.
  if (isFolder && process.platform === 'win32') return;
  const file = await open(path, isFolder ? 'r' : 'r+');
  await file.sync().finally(() => file.close());
}

/** Makes a file, or a folder with all that it holds, its owner's alone and safe from a power cut. */
export async function seal(path: string, isFolder: boolean): Promise<void> {
  await chmod(path, isFolder ? 0o700 : 0o600);
  if (isFolder) {
    const entries = await readdir(path, { withFileTypes: true });
    await Promise.all(entries.map((entry) => seal(join(path, entry.name), entry.isDirectory())));
  }
  await flush(path, isFolder);
}

export async function renameDurably(from: string, to: string): Promise<void> {
  await rename(from, to);
  await flush(dirname(to), true);
}

/** An instant that sorts by name and suits every file system: 2026-10-01T063000.000Z. */
export const timeInName = (): string => new Date().toISOString().replaceAll(':', '');
