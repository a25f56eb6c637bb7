import { foldText } from '../text/search';
import { otherPeriod } from './words';

// What a chat puts before a copied message, and then a bullet or the line's number.
const opening =
  /^(\[[^\]]{5,30}\] [^:]{1,40}: )?([-–—*•·]+ ?|\d{1,3} ?[-–.):]+ ?(?!\d)|\d{1,3} (?=\p{L})(?!k[iİ][sş][iİ] ))?/iu;
const phone = /(\+90 ?|\b0) ?\(?5\d\d\)?( ?\d){7}\b/;
const iban = /\bTR ?\d\d( ?\d){22}\b/i;
const number =
  /((?:(?:^| )-)?[₺$€£]? ?(?:\b\d \d{3}\b|\d+)(?:[.,/]\d+)*(?: ?(?:[₺$€£]|(?:tl|try|lira|usd|eur|gbp)\b))?)/i;
const perDay = /[\s/(]*\b(g[uü]nl[uü][kğg]\p{L}*|yevmiye\p{L}*|g[uü]ndelik|a day|per day)\)?/giu;
const titleWord =
  /\b(ocak|subat|mart|nisan|mayis|haziran|temmuz|agustos|eylul|ekim|kasim|aralik)\b|\b(list|eki[bp]|puantaj|personel|santiye|crew|staff)/;
const changesAmount = /^\W*(bin|k|avans|borc|alacak)\b/;
const withoutJoins = (text: string): string => text.replace(/^[\s\-–—:=,.*_>→]+|[\s\-–—:=,*_>→]+$|\.{2,}\s*$/g, '');

interface Typed {
  name: string;
  numbers: string[];
  /** The phone, the IBAN and any other words. */
  others: string[];
}

function partsOf(line: string): Typed {
  const text = line.slice(0, 500).replace(/\s+/g, ' ').trim().replace(opening, '');
  const [before = '', ...rest] = text
    .replace(/^(toplam )?\d+ k[iİ][sş][iİ] /i, 'Toplam ')
    .replace(iban, '')
    .replace(phone, '')
    .replace(perDay, ' ')
    .split(number);
  const [name = '', ...trades] = withoutJoins(before).split(/ [-–—] /);
  const words = rest.filter((_, at) => at % 2 === 1);
  const remark = [...trades, ...words.map(withoutJoins)].join(' ').trim();
  // A dash that follows the name only joins it to the wage.
  const numbers = rest.filter((_, at) => at % 2 === 0).map(withoutJoins);
  const folded = foldText(`${name} ${remark}`);
  const isPlain = !otherPeriod.test(folded.replace(/\bay\b/, '')) && !changesAmount.test(foldText(words[0] ?? ''));
  // "3rd floor" is no wage.
  const isOrdinal = numbers.length === 1 && /^\d\d?$/.test(numbers[0] ?? '') && !!remark;
  return {
    name,
    numbers: (isPlain && !isOrdinal) || numbers.length === 0 ? numbers : [`${numbers.join(' ')} ${remark || name}`],
    others: [phone.exec(text)?.[0] ?? '', iban.exec(text)?.[0] ?? '', remark],
  };
}

const isDatedTitle = (line: string): boolean =>
  /^\D*\d\d?[./]\d\d?[./]\d{2,4}\D*$/.test(line.slice(0, 200).replace(opening, '')) ||
  (/\b20[2-4]\d\b/.test(line) && titleWord.test(foldText(line.replace(opening, ''))));

export const isTypedLine = (line: string): boolean => /\p{L}.*\d/u.test(line.slice(0, 500));

/** A list such as "1. Ali Yılmaz - 1500 TL", one to a line, with tabs between its parts. */
export function withTabs(text: string): string {
  const lines = text.split('\n');
  const typed = lines.map(partsOf);
  const counts = typed
    .map(({ numbers }) => numbers.length)
    .filter(Boolean)
    .sort((a, b) => a - b);
  const usual = counts[Math.floor((counts.length - 1) / 2)] ?? 1;
  const start = typed.findIndex(({ numbers }, at) => numbers.length > 0 && !isDatedTitle(lines[at] ?? ''));
  return typed
    .map(({ name, numbers, others }, at) => {
      if (at < start || numbers.length === 0) return (lines[at] ?? '').replaceAll('\t', ' ');
      // A line with more or fewer numbers than the others is left for the user to mend.
      const cells = numbers.length === usual ? numbers : Array<string>(usual).fill(`${numbers.join(' / ')} ?`);
      return [name, ...cells, ...others].join('\t');
    })
    .join('\n');
}
