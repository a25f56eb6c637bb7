import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

export function buildServer() {
  return build({
    entryPoints: ['server/src/cli.ts', 'server/src/db/embedded-worker.ts'],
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
