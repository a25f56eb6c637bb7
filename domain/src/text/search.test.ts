import { expect, test } from 'vitest';
import { matchesSearch, sortByName } from './search';

test.each([
  ['IŞIK', 'isik'],
  ['Işık', 'İŞİK'],
  ['İsmail Kaya', 'ISMAIL'],
  ['Gülşen Öztürk', '  ozturk  gul '],
  ['Çağrı'.normalize('NFD'), 'çağrı'],
  ['Ali (Usta)', '(usta'],
  ['Ali', ''],
])('%s is found by "%s"', (name, search) => {
  expect(matchesSearch(name, search)).toBe(true);
});

test('every word must match, as plain text', () => {
  expect([matchesSearch('Ali Kaya', 'ali demir'), matchesSearch('Ali', '.*')]).toEqual([false, false]);
});

test("names sort by the user's alphabet, and numbers by value", () => {
  const names = ['Demir', 'İlker', 'Çelik', 'Cuma', 'can', 'Işık', 'Blok 10', 'Blok 2'];
  const sorted = (language) => sortByName(names, (name) => name, language);
  expect(sorted('tr')).toEqual(['Blok 2', 'Blok 10', 'can', 'Cuma', 'Çelik', 'Demir', 'Işık', 'İlker']);
  expect(sorted('en')).toEqual(['Blok 2', 'Blok 10', 'can', 'Çelik', 'Cuma', 'Demir', 'İlker', 'Işık']);
});
