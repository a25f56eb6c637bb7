import { foldText } from '../text/search';
import type { ExpenseCategory, MovementKind } from './rules';

/** What the app calls a cash book's lines, in both languages. A test holds these to its texts. */
export const labelWords = {
  kinds: {
    staff_payment: 'Staff payment, Personel ödemesi',
    contractor_payment: 'Contractor payment, Taşeron ödemesi',
    collection: 'Collection, Tahsilat',
    other_income: 'Income, Gelir',
    other_expense: 'Expense, Gider',
    transfer: 'Transfer, Virman',
    count: 'Count, Sayım',
  } satisfies Record<MovementKind | 'count', string>,
  categories: {
    materials: 'Materials, Malzeme',
    machines: 'Machines, İş makinesi',
    fuel: 'Fuel, Yakıt',
    food: 'Food, Yemek',
    transport: 'Transport, Nakliye',
    other: 'Other, Diğer',
  } satisfies Record<ExpenseCategory, string>,
  advance: 'Advance, Avans',
};

/** The labels that have a word which starts with the typed one. */
export function labelsNamedBy(word: string): { kinds: string[]; categories: string[]; advance: boolean } {
  const typed = foldText(word);
  const isNamed = (label: string): boolean =>
    foldText(label)
      .split(/,? /)
      .some((part) => part.startsWith(typed));
  const namedIn = (labels: Record<string, string>): string[] =>
    Object.entries(labels).flatMap(([name, label]) => (isNamed(label) ? [name] : []));
  return {
    kinds: namedIn(labelWords.kinds),
    categories: namedIn(labelWords.categories),
    advance: isNamed(labelWords.advance),
  };
}
