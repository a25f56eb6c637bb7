import type { Language } from '../text/language';
import type { Money } from './decimal';

export const separators: Record<Language, { thousands: string; decimal: string }> = {
  en: { thousands: ',', decimal: '.' },
  tr: { thousands: '.', decimal: ',' },
};

const symbols: Partial<Record<string, string>> = { TRY: '₺', USD: '$', EUR: '€', GBP: '£' };

export const currencySymbol = (currency: string): string => symbols[currency] ?? `${currency}\u00a0`;

/** Works on the digits, because `Intl.NumberFormat` on phones takes only floats. */
export function formatDecimal(decimal: string, language: Language): string {
  const [whole = '', fraction] = decimal.split('.');
  const marks = separators[language];
  return whole.replace(/\B(?=(\d{3})+$)/g, marks.thousands) + (fraction ? marks.decimal + fraction : '');
}

/** A quantity, a day count or hours, without trailing zeros. */
export const formatQuantity = (quantity: string | number, language: Language): string =>
  formatDecimal(String(quantity).replace(/\.0*$|(\.\d*?)0+$/, '$1'), language);

export const formatMoney = (amount: Money, currency: string, language: Language): string =>
  (amount.startsWith('-') ? '−' : '') + currencySymbol(currency) + formatDecimal(amount.replace('-', ''), language);
