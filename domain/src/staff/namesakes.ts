import type { Language } from '../text/language';
import { foldText, matchesSearch } from '../text/search';

const wordsOf = (name: string): string[] => foldText(name).split(' ');

/** Those whom a typed name may mean: whoever a search for it finds, and then whoever shares a word of it. */
export function namesakesOf<Person extends { name: string }>(typed: string, people: readonly Person[]): Person[] {
  const [first = '', ...rest] = wordsOf(typed);
  const found = people.filter(({ name }) => matchesSearch(name, typed));
  const sharing = (words: string[]): Person[] =>
    people.filter(({ name }) => wordsOf(name).some((word) => words.includes(word)));
  return [...new Set([...found, ...sharing([first]), ...sharing(rest)])];
}

/** A search is typed without capitals, and a name has them. */
export const nameFromSearch = (search: string, language: Language): string =>
  search
    .trim()
    .split(/\s+/)
    .map((word) => (word === word.toLowerCase() ? word.charAt(0).toLocaleUpperCase(language) + word.slice(1) : word))
    .join(' ');
