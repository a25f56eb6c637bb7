import { i18n } from '.';

function placeholdersIn(texts, path = '') {
  if (typeof texts === 'string') return [`${path}: ${[...new Set(texts.match(/%\{\w+\}/g))].sort()}`];
  return Object.entries(texts).flatMap(([key, text]) => placeholdersIn(text, `${path}.${key}`));
}

test('Turkish has the same texts as English, with the same placeholders', () => {
  const { en, tr } = i18n.translations;
  expect(placeholdersIn(tr).sort()).toEqual(placeholdersIn(en).sort());
});
