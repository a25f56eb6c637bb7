import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { expect, test } from 'vitest';
import { needsBrowser } from './browser-text';

test.each(['Regular', 'Medium'])('every letter that is left to pdfmake is in Roboto %s', (weight) => {
  const font = openSync(createRequire(import.meta.url).resolve(`pdfmake/build/fonts/Roboto/Roboto-${weight}.ttf`));
  const letters = Array.from({ length: 0x3000 }, (_, index) => String.fromCodePoint(index + 32));
  const left = letters.filter((letter) => !needsBrowser(letter));
  expect(left).toEqual(expect.arrayContaining([...'ğİı₺½×²–']));
  expect(left.filter((letter) => !font.hasGlyphForCodePoint(letter.codePointAt(0)))).toEqual([]);
});
