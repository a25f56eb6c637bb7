import { expect, test } from 'vitest';
import { runsOf, withDirectionMarks } from './direction';

const [name, other] = ['محمد الأحمد', 'דוד'];
const turned = (text) => runsOf(text).flatMap((run) => (run.isRightToLeft ? run.text : []));

test.each([
  [`${name} · 12 Dec 2026`, [name]],
  [`${name}, 12 Dec 2026`, [name]],
  [`${name} 12/12/2026`, [name]],
  [`Paid ${name} ₺1,200.00 (${other})`, [name, other]],
  [`${name} ₺500, ${other}`, [name, other]],
  [`${name} · 2 · ${other}`, [name, other]],
  ['12 Dec · برج 2 · ₺500', ['برج 2']],
  [`${name} → ${other}`, [name, other]],
  [`Already entered: ${name} 12 Dec, ${other} 13 Dec.`, [name, other]],
  ['اشترينا 12 أنبوب PVC للموقع, والباقي غدا.', ['اشترينا 12 أنبوب PVC للموقع, والباقي غدا.']],
])('%s', (text, expected) => {
  expect(turned(text)).toEqual(expected);
  expect(
    runsOf(text)
      .map((run) => run.text)
      .join(''),
  ).toBe(text);
});

test('a text of one direction is drawn as it is, and a pasted mark turns nothing', () => {
  for (const text of ['Işık · 12 Ara 2026', name, '']) expect(withDirectionMarks(text)).toBe(text);
  expect(withDirectionMarks('Ali\u202e · 12 Dec')).toBe('Ali · 12 Dec');
  expect(withDirectionMarks(`${name} 12 Dec`)).toBe(`\u200e\u202b${name}\u202c\u200e 12 Dec`);
});
