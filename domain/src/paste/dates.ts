import { day } from '../api/fields';
import { addDays, type Day } from '../calendar/dates';
import { foldText } from '../text/search';
import type { Answers, ReadCell, Reading } from './reading';

const monthNames = [
  'january february march april may june july august september october november december',
  'ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik',
].map((names) => names.split(' '));
const weekday =
  /\b((mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?|pazar(tesi)?|sali|carsamba|persembe|cuma(rtesi)?)\b/;
// A time with a zone may belong to another day here, unless it is a date's own midnight.
const time = /[t ]00:00(:00(\.0+)?)?(z|\+00:?00)$|[t ]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/;
const dayOfSerialZero = '1899-12-30';

function dayOf(year: string, month: string | number, date: string): Day | undefined {
  const century = year.length === 2 ? (year < '70' ? '20' : '19') : '';
  const text = `${century}${year}-${String(month).padStart(2, '0')}-${date.padStart(2, '0')}`;
  return day.safeParse(text).success && text < '2100' ? text : undefined;
}

function monthNamed(word: string): number {
  const [index = -1] = monthNames
    .map((names) => names.findIndex((name) => word.length >= 3 && name.startsWith(word)))
    .filter((found) => found >= 0);
  return index + 1;
}

interface Readings {
  dayFirst: Day | undefined;
  monthFirst: Day | undefined;
}

function readingsOf(cell: string): Readings {
  const text = foldText(cell).replace(weekday, '').trim().replace(time, '');
  const either = (found: Day | undefined): Readings => ({ dayFirst: found, monthFirst: found });
  if (/^[2-6]\d{4}$/.test(text)) return either(addDays(dayOfSerialZero, Number(text)));

  const parts = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .match(/\d+|[^\d\s.,/\-–]+/g);
  const [first = '', second = '', third = ''] = parts?.length === 3 ? parts : [];
  if (/^\d{4}$/.test(first)) return either(dayOf(first, monthNamed(second) || second, third));
  if (monthNamed(second)) return either(dayOf(third, monthNamed(second), first));
  if (monthNamed(first)) return either(dayOf(third, monthNamed(first), second));
  return { dayFirst: dayOf(third, second, first), monthFirst: dayOf(third, first, second) };
}

const cellOf = (value: Day | undefined): ReadCell => (value ? { value } : { problem: 'invalid_date' });

/** As both of the app's languages write a date. */
export const readTypedDay = (text: string): ReadCell => cellOf(readingsOf(text).dayFirst);

/** One order of day and month for all of a table's dates: by its clear cells, else by one question. */
export function dateReading(cells: string[], answers: Answers): Reading<string> {
  const readings = new Map([...new Set(cells)].map((text) => [text, readingsOf(text)]));
  const all = [...readings].map(([text, both]) => ({ text, ...both }));
  // Nobody who writes dates with points puts the month first.
  const showsDayFirst = all.some(({ text, dayFirst, monthFirst }) =>
    dayFirst !== monthFirst && dayFirst ? !monthFirst || /^\d+\./.test(text) : false,
  );
  const showsMonthFirst = all.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  const asked =
    showsDayFirst === showsMonthFirst
      ? all.find(({ dayFirst, monthFirst }) => dayFirst && monthFirst && dayFirst !== monthFirst)
      : undefined;
  const choices = [asked?.dayFirst, asked?.monthFirst].filter((choice) => choice !== undefined);
  const chosen = asked && choices.find((choice) => choice === answers[asked.text]);
  const isMonthFirst = asked ? chosen === asked.monthFirst : showsMonthFirst && !showsDayFirst;

  return {
    question: asked && { about: 'day', text: asked.text, readings: choices, chosen },
    read(text) {
      const { dayFirst, monthFirst } = readings.get(text) ?? readingsOf(text);
      if (asked && !chosen && (dayFirst ?? monthFirst)) return { waits: true };
      return cellOf(isMonthFirst ? monthFirst : dayFirst);
    },
  };
}
