// Writes server/reliability/stored/<version>.dump: the full books in this release's format. Once released, a file is never rewritten.
import { readFileSync } from 'node:fs';
import { writeDump } from '../src/backups/dump';
import { keepFullBooks } from './full-books';
import { startPostgres } from './postgres';
import { startStandIn } from './stand-in';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const file = `server/reliability/stored/${version}.dump`;
const postgres = await startPostgres();
try {
  process.env.TEST_DATABASE_URL = postgres.url;
  const standIn = await startStandIn();
  try {
    await keepFullBooks(standIn, { email: 'owner@example.com' });
    await writeDump(standIn.database, standIn.database.url, file);
  } finally {
    await standIn.stop();
  }
} finally {
  await postgres.stop();
}
console.log(`Wrote ${file}`);
