import { execSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { buildFonts } from './build-fonts.js';
import { expoEnvironment } from './expo-environment.js';
import { whenStale } from './when-stale.js';

const output = 'dist/web';

async function compressAhead(file) {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
}

/** The app waits for its fonts, and would ask for them only once its script has run. */
async function preloadFonts() {
  const fonts = (await readdir(join(output, 'assets/dist/fonts'))).map(
    (name) => `<link rel="preload" as="font" href="/assets/dist/fonts/${name}" crossorigin />`,
  );
  const page = join(output, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${fonts.join('')}</head>`));
}

/** Keeps all that the build wrote, so that any screen and any export opens offline. It never touches the API. */
async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: output,
    globPatterns: ['**/*'],
    // By default it would pass over the libraries' pictures, which Expo puts under `assets/…node_modules`.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api(\/|$)/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(output, 'service-worker.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

export function buildWeb() {
  const appFiles = ['src', 'assets', 'public', 'index.ts', 'app.config.js', 'metro.config.js'].map((path) =>
    join('app', path),
  );
  const inputs = ['package-lock.json', 'scripts/build-web.js', 'scripts/build-fonts.js', 'domain/src', ...appFiles];
  return whenStale(
    { stamp: join(output, '.built'), inputs, settings: [process.env.BUGSNAG_API_KEY, process.env.BUGSNAG_NOTIFY_URL] },
    async () => {
      console.log('Building the web app. The first time takes a minute or two…');
      await buildFonts();
      execSync(`npx expo export --platform web --output-dir ../${output}`, {
        cwd: 'app',
        stdio: 'inherit',
        // The built app calls the origin that serves it.
        env: { ...process.env, ...expoEnvironment, API_URL: '' },
      });
      await preloadFonts();
      await writeServiceWorker();
      const files = await readdir(output, { recursive: true });
      await Promise.all(
        files.filter((file) => /\.(js|css|html)$/.test(file)).map((file) => compressAhead(join(output, file))),
      );
    },
  );
}
