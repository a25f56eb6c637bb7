// Cuts the web's fonts down to what the app can show. `app/metro.config.js` takes these in place of the whole ones.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const { resolve } = createRequire(import.meta.url);
const output = 'app/dist/fonts';
const iconFiles = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const range = (first, last) => String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, at) => first + at));
/** Western European and Turkish letters, punctuation and currency signs. `index.html` names the fonts for the rest. */
const typed = `${range(0x20, 0xff)}ĞğİıŞşƏə–—‘’“”…€₺₼₽₹₴`;

async function readSources(...folders) {
  const entries = await Promise.all(folders.map((folder) => readdir(folder, { recursive: true, withFileTypes: true })));
  const files = entries.flat().filter((entry) => entry.isFile() && !entry.name.includes('.test.'));
  return (await Promise.all(files.map(({ parentPath, name }) => readFile(join(parentPath, name), 'utf8')))).join('\n');
}

const stringsIn = async (folder) => (await readSources(folder)).match(/(?<=['"])[a-z\d-]+(?=['"])/g);

/** An icon's name is written out whole. Only the navigation joins one, as `${icon}-outline`. */
const iconNames = async () => [
  ...(await stringsIn('app/src')),
  ...(await stringsIn('app/src/navigation')).map((name) => `${name}-outline`),
];

async function cut(font, name, text) {
  const { default: subsetFont } = await import('subset-font');
  const keepFeatures = ['ccmp', 'locl', 'kern', 'tnum'];
  const options = { targetFormat: 'woff2', noHinting: true, keepFeatures };
  await writeFile(join(output, `${name}.woff2`), await subsetFont(await readFile(resolve(font)), text, options));
}

export async function buildFonts() {
  await mkdir(output, { recursive: true });
  const source = await readSources('app/src', 'domain/src');
  const signs = source.match(/[\p{P}\p{S}\p{Z}\p{No}]/gu).join('');
  for (const [, weight] of source.matchAll(/'@expo-google-fonts\/inter\/(\w+)'/g))
    await cut(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, `Inter_${weight}`, typed + signs);

  const all = JSON.parse(await readFile(resolve(`${iconFiles}/glyphmaps/Ionicons.json`), 'utf8'));
  const named = new Set(await iconNames());
  const icons = Object.fromEntries(Object.entries(all).filter(([name]) => named.has(name)));
  await writeFile(join(output, 'Ionicons.json'), JSON.stringify(icons));
  await cut(`${iconFiles}/Fonts/Ionicons.ttf`, 'Ionicons', String.fromCodePoint(...Object.values(icons)));
}
