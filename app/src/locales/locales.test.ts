import { labelWords } from '@timesheet/domain/cash/label-words';
import { i18n } from '.';

function textsIn(texts, path = '') {
  if (typeof texts === 'string') return [[path, texts]];
  return Object.entries(texts).flatMap(([key, text]) => textsIn(text, `${path}.${key}`));
}

const placeholdersIn = (texts) =>
  textsIn(texts).map(([path, text]) => `${path}: ${[...new Set(text.match(/%\{\w+\}/g))].sort()}`);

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

// The glossary is in docs/LOOK.md.
test.each([
  ['en', /\b(sites?|assignments?|workers?|employees?|sub-?users?|firms?|subcontractors?|already counted)\b/],
  ['tr', /şantiye|alınan iş|işçi(?!lik)|alt kullanıcı|şirket|hesabı(mı|nız) sil/],
])('%s has one word for each thing', (locale, droppedWords) => {
  const wordsOf = (text) => text.replaceAll(/%\{\w+\}/g, '').toLocaleLowerCase(locale);
  expect(textsIn(i18n.translations[locale]).filter(([, text]) => droppedWords.test(wordsOf(text)))).toEqual([]);
});
