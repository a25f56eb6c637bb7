import type { Language } from './language';

/** Search ignores case and accents, and takes İ I ı i as one letter. */
export const foldText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replaceAll('ς', 'σ')
    .replace(/\s+/g, ' ')
    .trim();

/** True when every typed word is somewhere in the text. */
export function matchesSearch(text: string, search: string): boolean {
  if (!search) return true;
  const folded = foldText(text);
  return foldText(search)
    .split(' ')
    .every((word) => folded.includes(word));
}

const collators: Partial<Record<Language, Intl.Collator>> = {};

export function sortByName<Row>(rows: readonly Row[], nameOf: (row: Row) => string, language: Language): Row[] {
  const collator = (collators[language] ??= new Intl.Collator(language, { numeric: true }));
  return [...rows].sort((a, b) => collator.compare(nameOf(a), nameOf(b)));
}
