import { readTypedNumber } from '../money/typed-number';

// These floats only find which columns belong together. What is saved is worked out and checked exactly.

const decimalMarks = ['.', ','] as const;

/** A column's cells in some rows, once for each decimal mark. Anything but a number is zero. */
export type Figures = [number[], number[]];

function valuesOf(cell: string): [number, number] {
  const found = readTypedNumber(cell, 'quantity', 'en');
  if (!('readings' in found)) return 'value' in found ? [Number(found.value), Number(found.value)] : [0, 0];
  const [asThousands = 0, asDecimal = 0] = found.readings.map(Number);
  return /\.\d/.test(cell) ? [asDecimal, asThousands] : [asThousands, asDecimal];
}

export function figuresOf(cells: string[]): Figures {
  const values = cells.map(valuesOf);
  return [values.map(([point]) => point), values.map(([, comma]) => comma)];
}

export function added(first: Figures, ...others: Figures[]): Figures {
  const under = (mark: 0 | 1): number[] =>
    first[mark].map((value, row) => others.reduce((total, other) => total + (other[mark][row] ?? 0), value));
  return [under(0), under(1)];
}

export function multiplied(count: Figures, rate: Figures): Figures {
  const under = (mark: 0 | 1): number[] => count[mark].map((value, row) => value * (rate[mark][row] ?? 0));
  return [under(0), under(1)];
}

export const negated = ([point, comma]: Figures): Figures => [
  point.map((value) => -value),
  comma.map((value) => -value),
];

/** With 1.500 taken for fifteen hundred. */
export const sizesOf = ([point, comma]: Figures): number[] =>
  point.map((value, row) => Math.max(Math.abs(value), Math.abs(comma[row] ?? 0)));

/** Whether a figure that the sheet shows is this one, rounded. One that shows no kuruş may hide some. */
export function isShownAs(worked: number, shown: number, terms = 1): boolean {
  const drift = Math.ceil(Math.sqrt(terms));
  const hidden = Number.isInteger(shown) ? Math.min(drift / 2, Math.abs(shown) / 10_000) : 0;
  return Math.abs(worked - shown) <= Math.max(drift / 100, hidden) + 0.001;
}

export const areEqual = (a: Figures, b: Figures): boolean =>
  ([0, 1] as const).some((mark) => a[mark].every((value, row) => isShownAs(value, b[mark][row] ?? 0, 4)));

function rowsUnder(mark: 0 | 1, count: Figures, rate: Figures, amount: Figures): number[] {
  const rows: number[] = [];
  let [misses, tells] = [0, false];
  amount[mark].forEach((shown, row) => {
    const [a = 0, b = 0] = [count[mark][row], rate[mark][row]];
    if (!a || !b || !shown) return;
    if (!isShownAs(a * b, shown)) return void misses++;
    rows.push(row);
    tells ||= a !== 1 && b !== 1;
  });
  return tells && rows.length > misses ? rows : [];
}

/** The rows in which count × rate = amount, if that is most of those that have all three. */
export function productRows(count: Figures, rate: Figures, amount: Figures): number[] {
  const [point, comma] = [rowsUnder(0, count, rate, amount), rowsUnder(1, count, rate, amount)];
  return point.length > comma.length ? point : comma;
}

/** The decimal mark under which more rows multiply out. */
export function provenMark(count: Figures, rate: Figures, amount: Figures): string | undefined {
  const [point, comma] = [rowsUnder(0, count, rate, amount).length, rowsUnder(1, count, rate, amount).length];
  return point === comma ? undefined : decimalMarks[point > comma ? 0 : 1];
}
