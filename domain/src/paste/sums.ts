import { isShownAs } from './arithmetic';

/** A row as the search for totals sees it. Its figure only finds which rows add up, and is never saved. */
export interface Figured {
  figure: number;
  /** Any other row ends a run of entries. */
  isEntry: boolean;
}

export interface Match {
  /** How many entries it adds up. */
  terms: number;
  of: 'above' | 'below' | 'elsewhere';
}

interface Search<Row> {
  mayBeSum(row: Row): boolean;
  fewestTerms: number;
  /** Lets a run end between any two entries. */
  isLoose?: boolean;
}

const endsTried = 200;

/** The rows that add up a run of the entries before them in this order. Rows that are `known` are no entries. */
export function sumsOfRuns<Row extends Figured>(
  rows: Row[],
  known: ReadonlyMap<Row, Match>,
  { mayBeSum, fewestTerms, isLoose }: Search<Row>,
  of: Match['of'],
): Map<Row, Match> {
  const found = new Map(known);
  const start = { total: 0, count: 0 };
  const ends = [start];
  let reached = start;
  for (const row of of === 'below' ? [...rows].reverse() : rows) {
    const { total, count } = reached;
    const addsUp = (end: typeof start): boolean =>
      count - end.count >= fewestTerms && isShownAs(total - end.total, row.figure, count - end.count);
    const from = row.figure && !found.has(row) && mayBeSum(row) && [start, ...ends.slice(-endsTried)].find(addsUp);
    if (from) found.set(row, { terms: count - from.count, of });
    const counts = row.isEntry && !found.has(row);
    if (counts) reached = { total: total + row.figure, count: count + 1 };
    if ((!counts || isLoose) && ends.at(-1) !== reached) ends.push(reached);
  }
  return found;
}

/** The rows that repeat the sum of another block of entries, as a summary page does. */
export function sumsOfBlocks<Row extends Figured>(
  rows: Row[],
  known: ReadonlyMap<Row, Match>,
  mayBeSum: (row: Row) => boolean,
): Map<Row, Match> {
  const blocks: Row[][] = [[]];
  for (const row of rows) {
    if (row.isEntry && !known.has(row)) blocks.at(-1)?.push(row);
    else blocks.push([]);
  }
  const centsOf = (block: Row[]): number => Math.round(block.reduce((total, { figure }) => total + figure, 0) * 100);
  const sums = new Set(blocks.filter((block) => !block.every(mayBeSum)).map(centsOf));
  const repeating = rows.filter((row) => row.figure && !known.has(row) && mayBeSum(row) && sums.has(centsOf([row])));
  return new Map([...known, ...repeating.map((row): [Row, Match] => [row, { terms: 1, of: 'elsewhere' }])]);
}
