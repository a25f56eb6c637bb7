import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/server both lie two folders below the package's root.
const fromRoot = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const paths = {
  migrations: fromRoot('server/migrations'),
  schema: fromRoot('server/schema'),
  manifest: fromRoot('package.json'),
  webApp: fromRoot('dist/web'),
  emptyDatabase: fromRoot('dist/server/empty-database.tar.gz'),
  readBack: fromRoot('dist/server/read-back.js'),
  embeddedWorker: fromRoot('dist/server/embedded-worker.js'),
};
