#!/usr/bin/env node
import { openServerDatabase } from './db/database';
import { openEmbeddedDatabase } from './db/embedded';
import { migrate } from './db/migrate';
import { buildServer } from './http/server';
import { readSettings } from './settings';

const settings = readSettings(process.env);
const database = settings.DATABASE_URL
  ? openServerDatabase(settings.DATABASE_URL)
  : await openEmbeddedDatabase(settings.DATA_DIR);
await migrate(database);

const server = buildServer({ database });
server.addHook('onClose', () => database.close());
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
console.log(`Open ${await server.listen({ host: settings.HOST, port: settings.PORT })}`);
