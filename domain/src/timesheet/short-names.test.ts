import { expect, test } from 'vitest';
import { shortNames } from './short-names';

const upTo = (length) => (text) => [...text].length <= length;

test('the word that tells namesakes apart is the one that is kept', () => {
  const names = [
    'Mehmet Ali Yıldırım',
    'Mehmet Can Yıldırım',
    'Mehmet Emin Yıldırım',
    'Abdurrahman Karakaya',
    'Cem Ak',
  ];
  expect([...shortNames(names, upTo(14)).values()].sort()).toEqual([
    'Abdurrahman K.',
    'Cem Ak',
    'Mehmet Ali Y.',
    'Mehmet Can Y.',
    'Mehmet Emin Y.',
  ]);
});

test('shown names fit, and differ whenever the real ones do', () => {
  let seed = 23;
  const roll = (sides) => (seed = (seed * 48_271) % 2_147_483_647) % sides;
  const words = [
    'Mehmet',
    'Mehmed',
    'M.',
    'Ali',
    'Yıldırım',
    'Yıldız',
    'Karaosmanoğulları',
    'Karaosmanoğlu',
    '2',
    '👷',
  ];
  for (let round = 0; round < 200; round++) {
    const names = Array.from({ length: 30 }, () =>
      Array.from({ length: 1 + roll(4) }, () => words[roll(10)]).join(' '),
    );
    const fits = upTo(8 + roll(10));
    const shown = [...shortNames(names, fits).values()];
    expect(new Set(shown).size).toBe(new Set(names).size);
    expect(shown.filter((text) => !fits(text))).toEqual([]);
  }
});
