import type { Language } from '../text/language';
import { usualCurrencies } from './currencies';
import { fromUnits, toUnits } from './decimal';
import { formatDecimal, formatQuantity, separators } from './format';

export type NumberKind = 'money' | 'quantity' | 'percent';

export type TypedNumber =
  | { value: string }
  | { problem: 'required' | 'invalid_number' | 'too_many_decimals' | 'amount_too_large' }
  | { problem: 'ambiguous_number'; readings: string[] };

const places: Record<NumberKind, number> = { money: 2, quantity: 3, percent: 3 };
const longestNumber = 40;
// Spaces, the invisible marks that come along with a paste, and the apostrophe in 1'250.
const ignored = /[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]|['’](?=\d{3})/g;
const currency = new RegExp(`[₺$€£]|TL\\.?|l[iıİ]ra|${usualCurrencies.join('|')}`, 'gi');
const grouped = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const withoutMarks = (digits: string): string => digits.replace(/[.,]/g, '');

/** Leaves a sign, digits and separators. A currency between digits stays, so that 100 TL 50 is not read as 10050. */
function withoutDressing(text: string): string {
  return (
    text
      .replace(ignored, '')
      .replace(currency, (sign, at: number, all: string) =>
        /\d/.test(all.slice(0, at)) && /\d/.test(all.slice(at)) ? sign : '',
      )
      // A spreadsheet's negative, (500), and a receipt's round sum, 1.250,- or 1.250.-
      .replace(/^\((.+)\)$/, '-$1')
      .replace(/(\d)[.,][-–]$/, '$1')
  );
}

/** Reads a number as people type it, and never guesses between two readings. */
export function readTypedNumber(text: string, kind: NumberKind, language: Language): TypedNumber {
  if (text.trim().length > longestNumber)
    return { problem: /[^\d\s.,-]/.test(text) ? 'invalid_number' : 'amount_too_large' };
  const cleaned = withoutDressing(kind === 'percent' ? text.replace(/^\s*%|%\s*$/, '') : text);
  if (cleaned === '') return { problem: 'required' };
  const [, sign, digits] = /^([-−–+]?)([\d.,]*\d[.,]?)$/.exec(cleaned) ?? [];
  if (digits === undefined) return { problem: 'invalid_number' };

  const decimalOf = (whole: string, fraction: string): string => {
    const units = toUnits(`${withoutMarks(whole)}.${fraction}`, places[kind]);
    return fromUnits(sign && sign !== '+' ? -units : units, places[kind]);
  };
  const [, whole = digits, mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(digits) ?? [];

  if (grouped.test(digits)) {
    const asThousands = decimalOf(digits, '');
    if (/[.,]/.test(whole) || (kind === 'money' && mark === separators[language].thousands)) {
      return { value: asThousands };
    }
    const significant = fraction.replace(/0+$/, '');
    const asDecimal = significant.length <= places[kind] ? [decimalOf(whole, significant)] : [];
    return { problem: 'ambiguous_number', readings: [asThousands, ...asDecimal] };
  }
  if (/[.,]/.test(whole) && (!grouped.test(whole) || whole.includes(mark ?? ''))) return { problem: 'invalid_number' };

  // A fourth decimal of zero is how a quantity such as 1.2550 is written without doubt.
  const decimals = kind === 'money' ? fraction : fraction.replace(/0+$/, '');
  return decimals.length > places[kind] ? { problem: 'too_many_decimals' } : { value: decimalOf(whole, decimals) };
}

/** The text for an input that `readTypedNumber` reads back as the same value. */
export function writeTypedNumber(value: string, kind: NumberKind, language: Language): string {
  if (kind === 'money') return formatDecimal(value, language);
  const text = formatQuantity(value, language).replaceAll(separators[language].thousands, '');
  return grouped.test(text.replace('-', '')) ? `${text}0` : text;
}
