import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { Duplex } from 'node:stream';
import { Worker } from 'node:worker_threads';
import type pg from 'pg';
import { extract } from 'tar';
import { paths } from '../paths';
import {
  databaseFolderIn,
  finishInstalling,
  installDatabase,
  lockDataDir,
  refuseIfMoved,
  requireEngineVersion,
} from './data-folder';
import { databaseOn, type Database } from '../db/database';

/** What `pg` needs of a socket, with the worker at the other end. */
class WorkerSocket extends Duplex {
  constructor(private readonly worker: Worker) {
    super();
    const receive = (bytes: Uint8Array): boolean => this.push(bytes);
    worker.on('message', receive);
    this.once('close', () => worker.off('message', receive)).once('finish', () => this.destroy());
  }

  connect(): void {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay(): void {}
  ref(): void {}
  override _read(): void {}

  override _writev(writes: { chunk: Buffer }[], done: () => void): void {
    this.worker.postMessage(Buffer.concat(writes.map(({ chunk }) => chunk)));
    done();
  }
}

interface EngineOptions {
  /** The archive that a database in memory starts from. */
  archive?: string;
  /** For a backup's working copy: it offers the `pageinspect` extension, and is not synced to disk. */
  isCopy?: boolean;
  afterClose?: () => void;
}

/** Opens the database in `folder`, or a new one in memory. It takes no lock. */
export async function startEngine(folder?: string, options: EngineOptions = {}): Promise<Database> {
  const { archive = paths.emptyDatabase, isCopy, afterClose } = options;
  const worker = new Worker(paths.embeddedWorker, { workerData: { folder, archive, isCopy }, execArgv: [] });
  worker.on('message', ({ failure }: { failure?: string }) => {
    if (failure === undefined) return;
    // The engine cannot go on, and the next start recovers every confirmed write from its log.
    console.error(failure);
    process.exit(1);
  });
  await once(worker, 'message');
  const connection = {
    max: 1,
    user: 'postgres',
    ssl: false,
    stream: () => new WorkerSocket(worker),
    // The engine's one session outlives a connection.
    onConnect: (client: pg.ClientBase) => client.query('deallocate all'),
  };
  const database = databaseOn(connection, async () => {
    worker.postMessage('close');
    await once(worker, 'exit');
    afterClose?.();
  });
  return { ...database, folder };
}

export const createDatabaseIn = (folder: string): Promise<void> =>
  extract({ file: paths.emptyDatabase, cwd: folder, preserveOwner: false });

export const openMemoryDatabase = (): Promise<Database> => startEngine();

export async function openEmbeddedDatabase(dataDir: string): Promise<Database> {
  const unlock = lockDataDir(dataDir);
  const folder = databaseFolderIn(dataDir);
  try {
    refuseIfMoved(dataDir);
    await finishInstalling(dataDir);
    if (!existsSync(folder)) await installDatabase(dataDir, createDatabaseIn);
    await requireEngineVersion(folder);
    return await startEngine(folder, { afterClose: unlock });
  } catch (error) {
    unlock();
    throw error;
  }
}
