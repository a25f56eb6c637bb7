import { dayNumber } from '@timesheet/domain/calendar/dates';
import { utils, write, type CellObject } from 'xlsx';
import type { Locale } from '@/utils/locale';
import type { Cell, Fact, Printable, Table, ValueType } from './document';
import { companyDetails, shorten, wordCell } from './wording';

type SheetRow = (CellObject | null)[];

/** A spreadsheet's serial number for 1 January 1970. Its count is wrong before March 1900. */
const epochSerial = 25_569;
const firstSoundDay = '1900-03-01';
const longestSheetName = 31;
/** Cells in arrays, which is much faster for a long sheet. The library's types lack the option. */
const layout: object = { dense: true };

// A cell of type `s` is never run as a formula. A reader would take `_x0041_` for an escaped letter.
const textCell = (text: string): CellObject => ({ t: 's', v: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') });

function cellOf(locale: Locale, cell: Cell | undefined, type: ValueType = 'text'): CellObject | null {
  if (cell === null || cell === undefined || cell === '') return null;
  if (typeof cell === 'object') return textCell(cell.text);
  if (type === 'money') return { t: 'n', v: Number(cell), z: `"${locale.currencySymbol}"#,##0.00` };
  if (type === 'number' || typeof cell === 'number') return { t: 'n', v: Number(cell) };
  if (type !== 'day' || cell < firstSoundDay) return textCell(cell);
  // A whole number rather than a `Date`, which the library would shift by the time zone.
  return { t: 'n', v: dayNumber(cell) + epochSerial, z: locale.language === 'tr' ? 'dd\\.mm\\.yyyy' : 'dd/mm/yyyy' };
}

function rowsOf(document: Printable, table: Table): SheetRow[] {
  const { locale, facts = [], figures = [], paragraphs = [], signatures = [] } = document;
  const body = [
    table.columns.map(({ title }) => textCell(title)),
    ...[...table.rows, ...(table.totals ? [table.totals] : [])].map((row) =>
      table.columns.map(({ type }, index) => cellOf(locale, row[index], type)),
    ),
  ];
  if (table.bare) return body;

  const lines = (texts: string[]): SheetRow[] => texts.map((text) => [textCell(text)]);
  const factRow = ({ label, value, type }: Fact): SheetRow => [textCell(label), cellOf(locale, value, type)];
  const blocks = [
    lines([document.company.name, ...companyDetails(document)]),
    [...lines([document.title, document.subject]), ...facts.map(factRow)],
    lines(document.opening ? [document.opening] : []),
    body,
    figures.map(factRow),
    ...paragraphs.map(({ title, text }) => lines([...(title ? [title] : []), ...text.split(/\r?\n/)])),
    lines(signatures),
  ];
  return blocks.filter((block) => block.length > 0).flatMap((block, index) => (index === 0 ? block : [[], ...block]));
}

/** In characters. The labels and values of facts stand in the first two columns too. */
function columnWidths({ locale, facts = [], figures = [] }: Printable, table: Table): number[] {
  const beside = table.bare ? [] : [...facts, ...figures];
  const others = [
    beside.map(({ label }) => label),
    beside.filter(({ type = 'text' }) => type !== 'text').map(({ value, type }) => wordCell(locale, value, type)),
  ];
  return table.columns.map(({ title, type }, index) => {
    const values = new Set([...table.rows, table.totals ?? []].map((row) => row[index]));
    const cells = [...values].map((value) => wordCell(locale, value, type));
    const longest = [title, ...cells, ...(others[index] ?? [])].reduce((most, text) => Math.max(most, text.length), 0);
    return type === 'signature' ? 18 : Math.min(longest + 2, 60);
  });
}

function sheetNameOf(name: string, taken: string[]): string {
  const clean = shorten(name.replace(/[\\/?*[\]:\p{Cc}]/gu, '-'), longestSheetName).replace(/^['\s]+|['\s]+$/g, '');
  const isFree = clean !== '' && !taken.some((other) => other.toLowerCase() === clean.toLowerCase());
  return isFree ? clean : `${shorten(clean, longestSheetName - 5)} (${taken.length + 1})`.trim();
}

export function workbookOf(document: Printable): Uint8Array<ArrayBuffer> {
  const book = utils.book_new();
  book.Props = { Title: `${document.title} - ${document.subject}`, Author: document.company.name };
  for (const table of document.tables) {
    const sheet = utils.aoa_to_sheet(rowsOf(document, table), layout);
    sheet['!cols'] = columnWidths(document, table).map((wch) => ({ wch }));
    utils.book_append_sheet(book, sheet, sheetNameOf(table.name, book.SheetNames));
  }
  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }));
}
