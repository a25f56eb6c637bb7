import { isShownAs } from './arithmetic';
import type { ListKind } from './list';
import { asking, type Answers, type SumsQuestion } from './reading';
import type { SheetRow } from './roles';
import { sumsOfBlocks, sumsOfRuns, type Figured, type Match } from './sums';

interface Candidate<Field extends string> extends Figured {
  row: SheetRow<Field>;
  isUnnamed: boolean;
  /** How many of a unit and a number like the other entries' it has. A certain entry counts as having both. */
  likeness: number;
}

/** No row equals the sum of this many by chance. */
const beyondChance = 5;
const shapeOf = (cell = ''): string => cell.replace(/\p{L}+/gu, 'A').replace(/\d+/g, '9');

function candidatesOf<Field extends string, Row>(
  rows: SheetRow<Field>[],
  figureOf: (row: SheetRow<Field>) => number,
  numberingAt: number,
  kind: ListKind<Field, Row>,
): Candidate<Field>[] {
  const certain = rows.filter(
    ({ role, cells }) => role === 'entry' && kind.isCertain(cells) && cells[kind.product.rate],
  );
  const shapes = new Set(certain.length > 0 ? certain.map(({ line }) => shapeOf(line.cells[numberingAt])) : ['9']);
  shapes.delete('');
  return rows.map((row) => {
    const { cells, line, role } = row;
    const signs = [kind.detail && cells[kind.detail], shapes.has(shapeOf(line.cells[numberingAt]))];
    const likeness = kind.isCertain(cells) && cells[kind.product.rate] ? 2 : signs.filter(Boolean).length;
    return { row, figure: figureOf(row), isEntry: role === 'entry', isUnnamed: !cells[kind.label], likeness };
  });
}

/**
 * Finds the totals and sections that no word gives away: entries that add up others. Since a lump sum or a wage can
 * do that by chance, the sheet's own total must bear it out, or the rows' looks, or else the user.
 */
export function withSums<Field extends string, Row>(
  rows: SheetRow<Field>[],
  {
    figureOf,
    numberingAt,
    answers,
  }: { figureOf(row: SheetRow<Field>): number; numberingAt: number; answers?: Answers },
  kind: ListKind<Field, Row>,
): { rows: SheetRow<Field>[]; question?: SumsQuestion } {
  type Found = Map<Candidate<Field>, Match>;
  const all = candidatesOf(rows, figureOf, numberingAt, kind);
  const entries = all.filter(({ isEntry }) => isEntry);
  const fewest = kind.isBill ? 1 : 2;
  const unnamed = sumsOfRuns(
    all,
    new Map(),
    { mayBeSum: ({ isEntry, isUnnamed, likeness }) => isEntry && isUnnamed && likeness < 2, fewestTerms: fewest },
    'above',
  );

  function search(likeness: number, fewestTerms = fewest, isLoose = false): Found {
    const mayBeSum = (row: Candidate<Field>): boolean => row.isEntry && row.likeness <= likeness;
    // A closing total would hide where the last section ends, and the sections would hide what it adds up.
    const last = entries.at(-1);
    const solid = all.filter((row) => row === last || !mayBeSum(row));
    const closing = last && sumsOfRuns(solid, unnamed, { mayBeSum, fewestTerms }, 'above').get(last);
    const known: Found = closing ? new Map([...unnamed, [last, closing]]) : unnamed;
    const sections = sumsOfRuns(all, known, { mayBeSum, fewestTerms, isLoose }, 'below');
    // Wages often add up to one another, so a crew has sections only if it starts with one.
    const hasSections = kind.isBill || entries.slice(0, 1).some((row) => sections.has(row));
    const runs = sumsOfRuns(all, hasSections ? sections : known, { mayBeSum, fewestTerms }, 'above');
    return kind.isBill && fewestTerms === 1
      ? sumsOfBlocks(all, runs, (row) => mayBeSum(row) && row.likeness === 0)
      : runs;
  }
  const applying = (found: Found): SheetRow<Field>[] =>
    all.map((candidate) => {
      const match = found.get(candidate);
      return match ? { ...candidate.row, role: match.of === 'above' ? 'total' : 'section' } : candidate.row;
    });

  const stated = all.filter(({ row, figure }) => row.role === 'total' && figure);
  function isBorneOut(found: Found): boolean {
    const left = entries.filter((row) => !found.has(row));
    const total = left.reduce((sum, { figure }) => sum + figure, 0);
    const isOutside = ({ row }: Candidate<Field>): boolean =>
      row.line.number > (left.at(-1)?.row.line.number ?? 0) || row.line.number < (left[0]?.row.line.number ?? 0);
    return stated.some((own) => isOutside(own) && isShownAs(total, own.figure, left.length));
  }
  if (isBorneOut(unnamed)) return { rows: applying(unnamed) };
  const [bare, alike] = [search(0), search(1)];
  const borneOut = [bare, search(0, 2), alike, search(0, fewest, kind.isBill)].find(isBorneOut);
  if (borneOut) return { rows: applying(borneOut) };

  const standOut =
    kind.isBill &&
    entries.every((row) => row.likeness > 0 || bare.has(row)) &&
    [...bare.values()].some(({ terms, of }) => terms > 1 && of === 'below');
  const isSure = ([row, { terms, of }]: [Candidate<Field>, Match]): boolean =>
    unnamed.has(row) || terms >= beyondChance || (standOut && of === 'below');
  // A figure or two right under the sheet's last total or tax is more likely its end than a further row.
  const footAt = all.findLastIndex(({ row, figure }) => figure && ['total', 'tax', 'discount'].includes(row.role));
  const after = footAt < 0 ? [] : all.slice(footAt + 1);
  const trailing = after.filter(({ isEntry, figure }) => isEntry && figure);
  const isEnding =
    after[0]?.isEntry &&
    entries[0] !== trailing[0] &&
    trailing.length <= 3 &&
    trailing.every(({ likeness }) => likeness === 0);
  const ending = (isEnding ? trailing : []).map((row): [Candidate<Field>, Match] => [row, { terms: 1, of: 'above' }]);
  const sure: Found = new Map([...[...bare].filter(isSure), ...ending.filter(([row]) => row.isUnnamed)]);
  const suspects = [...[...alike].filter(([, { terms }]) => terms > fewest), ...bare, ...ending];
  const doubtful: Found = new Map(suspects.filter(([row]) => !sure.has(row)));
  if (doubtful.size === 0) return { rows: applying(sure) };

  const names = entries.filter((row) => doubtful.has(row)).map(({ row }) => row.cells[kind.label]?.slice(0, 40));
  const text = `${names.slice(0, 5).join(', ')}${names.length > 5 ? '…' : ''}`;
  const question: SumsQuestion = { about: 'sums', ...asking(text, ['totals', 'rows'], answers) };
  return { rows: applying(question.chosen === 'totals' ? new Map([...sure, ...doubtful]) : sure), question };
}
