import { foldText } from '@timesheet/domain/text/search';
import sql, { type Sql } from 'sql-template-tag';

const looseAccents = '[\\u0300-\\u036f]*';

const escaped = (letter: string): string => `\\U${Number(letter.codePointAt(0)).toString(16).padStart(8, '0')}`;
const folded = (text: string): string => foldText(text).normalize();

/** Each folded letter, with the others that fold to it. */
const otherSpellings = new Map<string, string>();
for (let code = 0; code <= 0xffff; code++) {
  const letter = String.fromCharCode(code);
  const plain = folded(letter);
  if (plain !== letter) otherSpellings.set(plain, (otherSpellings.get(plain) ?? '') + escaped(letter));
}

const patternOf = (word: string): string =>
  [...word].map((letter) => `[${escaped(letter)}${otherSpellings.get(letter) ?? ''}]`).join(looseAccents);

/**
 * Whether every typed word is somewhere in the text, whatever its case and accents. The pattern allows for those,
 * because folding the stored text instead takes thirty times as long.
 */
export function hasWords(text: Sql, search: string): Sql {
  const words = new Set(folded(search).split(' '));
  return sql`${text} ~ all (${[...words].map(patternOf)}::text[])`;
}
