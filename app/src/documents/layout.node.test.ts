import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { expect, test } from 'vitest';
import { dayLines, fitGrid, gridType } from './grid-layout';

const fontOf = (weight) =>
  openSync(createRequire(import.meta.url).resolve(`pdfmake/build/fonts/Roboto/Roboto-${weight}.ttf`));
const [regular, bold] = [fontOf('Regular'), fontOf('Medium')];
const widthIn = (font, text, size) => (font.layout(text).advanceWidth / font.unitsPerEm) * size;

test.each([0, 3, 7])('beside %i columns of money, headings stay whole and overtime keeps apart', (count) => {
  const days = Array.from({ length: 31 }, (_, day) => ({ title: String(day + 1), type: 'narrow' }));
  const money = Array.from({ length: count }, () => ({ title: 'Hakediş', type: 'money' }));
  const columns = [
    { title: 'Ad' },
    ...days,
    { title: 'Mesai (sa)', type: 'number' },
    ...money,
    { title: 'İmza', type: 'signature' },
  ];
  const row = [
    'Abdurrahman Küçükkaramehmetoğlu',
    ...days.map(() => '1\n+2×3'),
    '62',
    ...money.map(() => '112.500,00'),
    '',
  ];
  const { widths, fontSize } = fitGrid(columns, [row], undefined, 806);

  expect(widths.reduce((sum, width) => sum + width)).toBeCloseTo(806);
  const room = widths[32] - 2 * gridType.padding.x - gridType.rule;
  expect(widthIn(bold, 'Mesai ', fontSize * gridType.smallShare)).toBeLessThan(room);
  for (const overtime of ['+2', '+2×3', '+1,5×2', '+10,5×3']) {
    for (const line of dayLines(`1\n${overtime}`, fontSize, widths[1]))
      expect(widths[1] - widthIn(regular, line.text, line.fontSize)).toBeGreaterThan(1.9);
  }
});
