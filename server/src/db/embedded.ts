import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Duplex } from 'node:stream';
import { Worker } from 'node:worker_threads';
import { lock } from 'proper-lockfile';
import { paths } from '../paths';
import { databaseOn, type Database } from './database';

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

async function startEngine(folder?: string, afterClose?: () => Promise<void>): Promise<Database> {
  const worker = new Worker(paths.embeddedWorker, { workerData: { folder }, execArgv: [] });
  await once(worker, 'message');
  return databaseOn({ max: 1, user: 'postgres', ssl: false, stream: () => new WorkerSocket(worker) }, async () => {
    worker.postMessage('close');
    await once(worker, 'exit');
    await afterClose?.();
  });
}

export const openMemoryDatabase = (): Promise<Database> => startEngine();

export async function openEmbeddedDatabase(dataDir: string): Promise<Database> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  // Two engines on one folder lose rows. The retries outlast the lock that a killed server leaves behind.
  const unlock = await lock(dataDir, {
    lockfilePath: join(dataDir, 'lock'),
    stale: 5000,
    retries: { retries: 14, factor: 1, minTimeout: 500 },
  }).catch((cause: unknown) => {
    throw new Error(`Another server is using ${dataDir}. Stop it, or set DATA_DIR to another folder.`, { cause });
  });
  return startEngine(join(dataDir, 'database'), unlock);
}
