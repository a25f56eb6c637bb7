import { foldText } from '../text/search';
import type { ColumnRule } from './list';
import type { Line } from './split';

/** What each column means, from the left. */
export type Columns<Field> = (Field | null)[];

const currencies = /\b(tl|try|usd|eur|gbp|lira)\b/g;
const otherPeriods = /\b(ay|aylik|hafta|saat|month|week|hour|hr|year|yil)/;

/** Without case, accents, spacing and punctuation, and without a currency or a remark in brackets. */
const keyOf = (heading: string): string =>
  foldText(heading.slice(0, 200))
    .replace(/[([][^)\]]*[)\]]/g, (remark) => (otherPeriods.test(remark) ? remark : ''))
    .replace(currencies, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Gives the reader of a row as headings. Of two columns with the same heading it takes neither. */
export function headingReader<Field extends string>(rules: Record<Field, ColumnRule>): (line: Line) => Columns<Field> {
  const known = new Map(
    (Object.keys(rules) as Field[]).flatMap((field) =>
      rules[field].headings.split(',').map((heading, rank) => [keyOf(heading), { field, rank }] as const),
    ),
  );
  return ({ cells }) => {
    const found = cells.map((cell) => known.get(keyOf(cell)));
    return found.map((own, index) =>
      own && !found.some((other, at) => at !== index && other?.field === own.field && other.rank <= own.rank)
        ? own.field
        : null,
    );
  };
}

export const countOf = (columns: Columns<string>): number => columns.filter(Boolean).length;

const totalWords = 'toplam|toplami|toplamlar|yekun|total|totals|subtotal';
const onlyTotal = new RegExp(`^(genel|ara|sayfa|nakli|grand|sub|net)?(${totalWords}|sum)(tutar|amount)?$`);
const namesTotal = new RegExp(`\\b(${totalWords}|k\\.?d\\.?v|v\\.?a\\.?t)\\b`);
const statistic = /^(ortalama|average|avg|mean|count|headcount|(kisi|personel|isci)sayisi)(yevmiye|wage)?$/;

export const isOnlyTotal = (cell: string): boolean => onlyTotal.test(keyOf(cell));
/** Such as "Walls, total" or "VAT 20%". */
export const mentionsTotal = (cell: string): boolean => namesTotal.test(foldText(cell));
export const isStatistic = (cell: string): boolean => statistic.test(keyOf(cell));
