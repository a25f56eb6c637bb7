import Papa from 'papaparse';
import { limits } from '../api/fields';
import { isTypedLine, withTabs } from './typed-lines';

/** A row that holds a letter or a digit. */
export interface Line {
  /** Its text, and which copy of that text it is. */
  key: string;
  /** As the spreadsheet counts it, from the first row that was copied. */
  number: number;
  cells: string[];
  /** Commas part its cells, and one of them could be a number's own, as in 1,750 without quotes. */
  maySplitNumber: boolean;
}

// The comma is last, since it also stands inside numbers and names.
const delimiters = ['\t', ';', '|', ','];
/** Leaves room for titles, totals and empty rows around the most that can be saved. */
const mostLines = limits.bulkRows * 3;
const mostColumns = 100;
const nameAndWage = /^[^,]*, [\d.]+(,\d+)? ?(tl|₺)?\s*$/i;

export const isTooLarge = (text: string): boolean =>
  text.length > limits.bodyBytes || new TextEncoder().encode(text).length > limits.bodyBytes;

/** A quick look, after which only reading the text tells. */
export const mayExceedLimits = (text: string): boolean => isTooLarge(text) || text.split('\n').length > limits.bulkRows;

/** Papa Parse's own guess is misled by title rows and decimal commas. Nothing for a list that was typed without one. */
function delimiterOf(text: string, mayBeTyped: boolean): string | undefined {
  const lines = text
    .slice(0, 50_000)
    .replace(/(^|[\t;|,] *)"[^"\t]*(?:""[^"\t]*)*"/gm, '$1')
    .split('\n');
  const parts = (line: string, delimiter: string): boolean =>
    delimiter === ',' ? /(^|\D),|,\D/.test(line) && !(mayBeTyped && nameAndWage.test(line)) : line.includes(delimiter);
  const counts = delimiters.map((delimiter) => lines.filter((line) => parts(line, delimiter)).length);
  const typed = lines.filter((line) => isTypedLine(line) && !delimiters.some((delimiter) => parts(line, delimiter)));
  const most = Math.max(...counts);
  return mayBeTyped && typed.length > most
    ? undefined
    : (delimiters[counts.findIndex((count) => count * 2 > most)] ?? '\t');
}

/** A spreadsheet copies `"A" block` and a ditto mark as they are, and such a quote would swallow the rows after it. */
function withStrayQuotesEscaped(text: string, delimiter: string): string {
  const inside = delimiter === '\t' ? '[^"\\t]*' : '[^"]*';
  const quoted = `"${inside}(?:""${inside})*"|"[^"\\n]*"`;
  const cell = new RegExp(`(^|[${delimiter}]) *(?:(${quoted}) *(?=[${delimiter}]|$)|("[^${delimiter}\\n]*))`, 'gm');
  return text.replace(
    cell,
    (_, before: string, whole: string | undefined, stray: string) =>
      before + (whole ?? `"${stray.replaceAll('"', '""')}"`),
  );
}

const numberWithComma = /(^|,)\W?(\d{1,3},\d{3}|[\d.]+,\d\d?(,|$))/;

const tidy = (cell: string): string =>
  cell
    .replace(/[\u200b\u200e\u200f\u2060\ufeff]|(?![\n\t])\p{Cc}/gu, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    // How a CSV file keeps leading zeros.
    .replace(/^="(.*)"$|^'(?=[\d+])/, '$1')
    .normalize();

/** What a spreadsheet or a CSV file's text puts on the clipboard. Nothing if it has too many rows. */
export function splitLines(pasted: string, mayBeTyped: boolean): Line[] | undefined {
  const text = pasted.replace(/^\ufeff?(sep=.(?=[\r\n]))?/, '').replace(/\r\r\n|\r\n?/g, '\n');
  const found = delimiterOf(text, mayBeTyped);
  const delimiter = found ?? '\t';
  if (!found && text.split('\n').length > mostLines) return undefined;
  const table = found ? text : withTabs(text);
  const { data, meta } = Papa.parse<string[]>(withStrayQuotesEscaped(table, delimiter).trimEnd(), {
    delimiter,
    newline: '\n',
    preview: mostLines,
  });
  if (meta.truncated) return undefined;
  const copies = new Map<string, number>();
  return data
    .map((pastedCells, index) => {
      const cells = pastedCells.slice(0, mostColumns).map(tidy);
      const content = cells.join('\t').trimEnd();
      const copy = (copies.get(content) ?? 0) + 1;
      copies.set(content, copy);
      return {
        key: `${copy} ${content}`,
        number: index + 1,
        cells,
        maySplitNumber: delimiter === ',' && numberWithComma.test(cells.join()),
      };
    })
    .filter(({ cells }) => cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)));
}
