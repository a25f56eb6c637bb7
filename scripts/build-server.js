import { readFileSync, writeFileSync } from 'node:fs';
import { whenStale } from './when-stale.js';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

// initdb takes seconds and 900 MB, so it runs here once instead of at each first start.
async function buildEmptyDatabase() {
  const { PGlite } = await import('@electric-sql/pglite');
  const engine = await PGlite.create();
  const archive = await engine.dumpDataDir('gzip');
  await engine.close();
  writeFileSync('dist/server/empty-database.tar.gz', new Uint8Array(await archive.arrayBuffer()));
}

export async function bundleServer(root, entryPoints) {
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: root,
    entryPoints,
    entryNames: '[name]',
    outdir: 'dist/server',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // These carry WebAssembly or native files, and are the package's only dependencies.
    external: Object.keys(dependencies),
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
}

export async function buildServer() {
  const inputs = ['package-lock.json', 'scripts/build-server.js', 'domain/src', 'server/src'];
  await whenStale({ stamp: 'dist/server/.bundled', inputs }, () =>
    bundleServer(process.cwd(), [
      'server/src/cli.ts',
      'server/src/embedded/embedded-worker.ts',
      'server/src/backups/read-back.ts',
    ]),
  );
  await whenStale({ stamp: 'dist/server/.built', inputs: [], settings: [dependencies] }, buildEmptyDatabase);
}
