import { knownZone, weekdayOf, type Day, type Month } from '@timesheet/domain/calendar/dates';
import type { Money } from '@timesheet/domain/money/decimal';
import { currencySymbol, formatMoney, formatQuantity } from '@timesheet/domain/money/format';
import type { Language } from '@timesheet/domain/text/language';
import { i18n, type TextKey } from '@/locales';
import type { ProblemCode } from '@/services/api-error';

const dayStyles = {
  /** 6 Jan 2027 */
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 6 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Wed 6 Jan */
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 06/01/2027 */
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  /** Wed */
  weekday: { weekday: 'short' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Jan */
  shortMonth: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Words and figures in the user's language and the company's currency. */
export interface Locale {
  language: Language;
  currency: string;
  currencySymbol: string;
  /** Numbers are written the language's way. `count` picks `one` or `other`, and stands in the text as `%{n}`. */
  t(key: TextKey, values?: Record<string, string | number>): string;
  money(amount: Money): string;
  quantity(value: string | number): string;
  day(day: Day, style?: keyof typeof dayStyles): string;
  /** Two letters, no two alike. */
  weekday(day: Day): string;
  month(month: Month, style?: 'month' | 'shortMonth'): string;
  /** Day and time in the company's time zone. */
  instant(isoTime: string): string;
  problem(problem: { code: ProblemCode; params?: Record<string, string> }): string;
}

export interface AppLocale extends Locale {
  /** For lists and cards: the same, except that a whole amount has no decimals. */
  brief: Locale;
}

function createLocale(language: Language, currency: string, timeZone: string): AppLocale {
  const tag = language === 'en' ? 'en-GB' : language;
  const zone = knownZone(timeZone);
  const formats = new Map<string, Intl.DateTimeFormat>();
  function format(name: string, options: Intl.DateTimeFormatOptions, instant: string): string {
    const known = formats.get(name) ?? new Intl.DateTimeFormat(tag, options);
    formats.set(name, known);
    return known.format(new Date(instant));
  }

  // Every row asks for the same few words and dates.
  const texts = new Map<string, string>();
  function once(name: string, write: () => string): string {
    const text = texts.get(name) ?? write();
    texts.set(name, text);
    return text;
  }

  const quantity: Locale['quantity'] = (value) => formatQuantity(value, language);
  const day: Locale['day'] = (date, style = 'full') =>
    once(style + date, () => format(style, { ...dayStyles[style], timeZone: 'UTC' }, `${date}T00:00:00Z`));
  const t: Locale['t'] = (key, values) => (values ? translate(key, values) : once(key, () => translate(key)));
  const translate: Locale['t'] = (key, { count, ...values } = {}) => {
    const written = Object.entries({ ...values, n: count }).map(([name, value]) => [
      name,
      typeof value === 'number' ? quantity(value) : value,
    ]);
    return i18n.t(key, { ...Object.fromEntries(written), count, locale: language });
  };

  const locale: Locale = {
    language,
    currency,
    currencySymbol: currencySymbol(currency).trim(),
    t,
    quantity,
    day,
    weekday: (date) => t('common.weekdays').split(' ')[weekdayOf(date) - 1] ?? '',
    money: (amount) => formatMoney(amount, currency, language),
    month: (month, style = 'month') => day(`${month}-01`, style),
    instant: (isoTime) =>
      format('instant', { ...dayStyles.full, hour: '2-digit', minute: '2-digit', timeZone: zone }, isoTime),
    problem({ code, params = {} }) {
      const written = Object.entries(params).map(([name, value]) => [
        name,
        /^\d{4}-\d\d-\d\d$/.test(value) ? day(value) : value,
      ]);
      const message = t(`errors.${code}`, Object.fromEntries(written));
      return params.by ? `${message} ${t('common.deletedBy', { name: params.by })}` : message;
    },
  };
  return { ...locale, brief: { ...locale, money: (amount) => locale.money(amount.replace(/\.00$/, '')) } };
}

const locales = new Map<string, AppLocale>();

/** The same object for the same settings, so that memoised rows stay put. */
export function localeFor(language: Language, currency: string, timeZone: string): AppLocale {
  const key = `${language} ${currency} ${timeZone}`;
  const locale = locales.get(key) ?? createLocale(language, currency, timeZone);
  locales.set(key, locale);
  return locale;
}
