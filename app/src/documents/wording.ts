import { formatDecimal } from '@timesheet/domain/money/format';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import type { Cell, Format, Printable, Table, ValueType } from './document';

/** A cell as a person reads it. */
export function wordCell(locale: Locale, cell: Cell | undefined, type: ValueType = 'text'): string {
  if (cell === null || cell === undefined || cell === '') return '';
  if (typeof cell === 'object') return cell.text;
  if (type === 'money') return locale.money(String(cell));
  if (type === 'day') return locale.day(String(cell), 'numeric');
  return type === 'number' || typeof cell === 'number' ? locale.quantity(cell) : cell;
}

/** Money without its currency sign, for a table that has no room for one. */
export const wordBareMoney = ({ language }: Locale, amount: string): string =>
  formatDecimal(amount, language).replace('-', '−');

/** The lines under the company's name. */
export const companyDetails = ({ company: { address, phone, tax_no }, locale }: Printable): string[] =>
  [address ?? '', joinFacts(phone, tax_no && locale.t('documents.taxNo', { number: tax_no }))].filter(Boolean);

export const isGridTable = ({ columns }: Table): boolean => columns.some(({ type }) => type === 'narrow');

/** Names the currency when a table's amounts have no sign. */
export function footerOf({ company, title, subject, tables, today, locale }: Printable): string {
  const hasBareMoney = tables.some((table) => isGridTable(table) && table.columns.some(({ type }) => type === 'money'));
  const currency = hasBareMoney && locale.t('documents.amountsIn', { currency: locale.currency });
  return joinFacts(locale.day(today, 'numeric'), currency, title, subject, company.name);
}

/** At most `length` UTF-16 units, without half of a character at the end. */
export const shorten = (text: string, length: number): string => text.slice(0, length).replace(/[\ud800-\udbff]$/, '');

/** Safe on every file system, and in Java's `URI`, and short enough for a system that counts bytes. */
export function fileNameOf({ title, subject }: Printable, format: Format): string {
  const name = `${title} - ${subject}`.replace(/[\\/:*?"<>|%#[\]{}^`\p{Cc}\p{Cf}]/gu, '-').replace(/\s+/g, ' ');
  return `${shorten(name, 80).replace(/^[. ]+|[-. ]+$/g, '')}.${format}`;
}

export const mediaTypes: Record<Format, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
