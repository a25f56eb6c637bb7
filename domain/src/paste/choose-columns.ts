import { foldText } from '../text/search';
import { provenMark, type Figures } from './arithmetic';
import type { Choices } from './choices';
import { isMostly, sumOf, taking, type Columns, type Option, type Proposal, type SheetColumn } from './columns';
import { fieldsOf, holdsNumbers, type ListKind } from './list';
import { asking, type ColumnQuestion } from './reading';

/** The columns that take no part in the arithmetic go by their headings, else by their looks. */
function plainProposals<Field extends string, Row>(
  columns: SheetColumn<Field>[],
  kind: ListKind<Field, Row>,
): Proposal<Field>[] {
  const unnamed = columns.filter(({ field, holds }) => !field && holds !== 'numbering');
  const looking = (field: Field): SheetColumn<Field>[] =>
    unnamed.filter(({ cells }) => isMostly(cells, (cell) => !!kind.columns[field].looksLike?.test(foldText(cell))));
  const plain = fieldsOf(kind).filter((field) => !holdsNumbers(kind.columns[field]));
  const allTexts = unnamed.filter((column) => column.holds === 'text' && !plain.flatMap(looking).includes(column));
  // Without headings, words after the figures are remarks.
  const figuresAt = columns.find(({ holds, heading }) => holds === 'figures' && !heading)?.at ?? 0;
  const leading = allTexts.filter(({ at }) => at < figuresAt);
  const texts = leading.length > 0 ? leading : allTexts;

  return plain.flatMap((field) => {
    const isLabel = field === kind.label;
    const headed = columns.filter((column) => column.field === field);
    const filled = headed.filter(({ holds }) => holds !== 'nothing');
    const named = filled.length > 0 || (isLabel ? texts : looking(field)).length > 0 ? filled : headed;
    const best = named.filter(({ rank }) => named.every((other) => rank <= other.rank));
    const found = best.length > 0 ? best : isLabel ? texts : looking(field);
    const options = found.map((column) => taking(field, column));
    const isSure = found.length === 1 || (named.length > 0 && filled.length === 0);
    return found.length === 0 ? [] : [{ field, options: isLabel ? options : [...options, []], isSure }];
  });
}

/** "Price: 300", "Material + Labour", or for a wage that no column holds, "Amount ÷ Days". */
function labelOf<Field>(option: Option<Field>, { field, against }: Proposal<Field>): string {
  const nameOf = ({ heading, cells: [cell = ''] }: SheetColumn<Field>): string => heading || cell;
  const terms = option.filter(([, meaning]) => meaning === field || meaning === against);
  const [first, second] = terms;
  if (!first) return option.map(([column]) => nameOf(column)).join(' ÷ ');
  if (second) {
    return terms
      .map(([column, meaning], at) => `${at === 0 ? '' : meaning === against ? ' − ' : ' + '}${nameOf(column)}`)
      .join('');
  }
  const [{ heading, cells }, meaning] = first;
  return [heading, `${meaning === against ? '−' : ''}${cells[0] ?? ''}`].filter(Boolean).join(': ');
}

export interface ChosenColumns<Field> {
  columns: Columns<Field>;
  questions: ColumnQuestion<Field>[];
  /** The decimal mark, where only one of them multiplies out. */
  mark: string | undefined;
}

/** What the sheet proves, then what the user has answered, then what they have set by hand. */
export function chooseColumns<Field extends string, Row>(
  sheet: SheetColumn<Field>[],
  kind: ListKind<Field, Row>,
  key: string,
  choices: Choices<Field> = {},
): ChosenColumns<Field> {
  const plain = plainProposals(sheet, kind);
  const taken = new Set(plain.flatMap(({ options }) => options.flat().map(([column]) => column)));
  const free = sheet.filter(
    (column) => !taken.has(column) && (!column.field || holdsNumbers(kind.columns[column.field])),
  );
  const byHand = choices.columns?.[key] ?? {};
  const setByHand = Object.values(byHand);

  const proposed: Columns<Field> = sheet.map(() => null);
  const questions: ColumnQuestion<Field>[] = [];
  for (const proposal of [...plain, ...kind.propose(free)]) {
    const { field, options, isSure } = proposal;
    const readings = options.map((option) => option.map(([{ at }, meaning]) => `${at} ${meaning}`).join() || 'none');
    const asked = asking(`${field} ${key}`, readings, choices.answers);
    if (!isSure && options.length > 0 && !setByHand.includes(field)) {
      questions.push({ about: 'column', field, labels: options.map((option) => labelOf(option, proposal)), ...asked });
    }
    const option = options[isSure ? 0 : readings.indexOf(asked.chosen ?? '')];
    for (const [{ at }, meaning] of option ?? []) proposed[at] = meaning;
  }
  const columns = proposed.map((field, at) => (byHand[at] === undefined ? field : byHand[at]));

  const figuresIn = (field: Field): Figures => sumOf(sheet.filter(({ at }) => columns[at] === field));
  const { count, rate, amount } = kind.product;
  return { columns, questions, mark: provenMark(figuresIn(count), figuresIn(rate), figuresIn(amount)) };
}
