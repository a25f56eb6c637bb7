import { labelWords } from '@timesheet/domain/cash/label-words';
import { i18n } from '.';

function placeholdersIn(texts, path = '') {
  if (typeof texts === 'string') return [`${path}: ${[...new Set(texts.match(/%\{\w+\}/g))].sort()}`];
  return Object.entries(texts).flatMap(([key, text]) => placeholdersIn(text, `${path}.${key}`));
}

test('Turkish has the same texts as English, with the same placeholders', () => {
  const { en, tr } = i18n.translations;
  expect(placeholdersIn(tr).sort()).toEqual(placeholdersIn(en).sort());
});

test("a cash book's search knows the words that its lines show", () => {
  const inBoth = (key) => ['en', 'tr'].map((locale) => i18n.t(key, { locale })).join(', ');
  const named = (labels, keyOf) => Object.fromEntries(Object.keys(labels).map((name) => [name, inBoth(keyOf(name))]));
  expect(labelWords).toEqual({
    kinds: named(labelWords.kinds, (kind) => (kind === 'count' ? 'cash.count.name' : `movementKinds.${kind}`)),
    categories: named(labelWords.categories, (category) => `cash.categories.${category}`),
    advance: inBoth('cash.advance'),
  });
});
