/** A calendar day, `YYYY-MM-DD`. It is no instant, so no time zone can move it. Days compare as strings. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;

export interface Period {
  from: Day;
  to: Day;
}

const millisecondsPerDay = 86_400_000;

/** Days since 1 January 1970. */
export const dayNumber = (day: Day): number => Date.parse(`${day}T00:00:00Z`) / millisecondsPerDay;
const dayOfNumber = (number: number): Day => new Date(number * millisecondsPerDay).toISOString().slice(0, 10);

export const addDays = (day: Day, days: number): Day => dayOfNumber(dayNumber(day) + days);

/** Counts both ends. */
export const lengthInDays = ({ from, to }: Period): number => dayNumber(to) - dayNumber(from) + 1;

export const daysOf = (period: Period): Day[] =>
  Array.from({ length: lengthInDays(period) }, (_, index) => addDays(period.from, index));

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (day: Day): number => new Date(`${day}T00:00:00Z`).getUTCDay() || 7;

export const monthOf = (day: Day): Month => day.slice(0, 7);

export function addMonths(month: Month, months: number): Month {
  const first = new Date(`${month}-01T00:00:00Z`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

export function periodOfMonth(month: Month): Period {
  const last = new Date(`${month}-01T00:00:00Z`);
  last.setUTCMonth(last.getUTCMonth() + 1, 0);
  return { from: `${month}-01`, to: last.toISOString().slice(0, 10) };
}

const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** The day that an instant falls on in a time zone. */
export function dayIn(timeZone: string, instant: Date): Day {
  const format =
    dayFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: knownZone(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dayFormats.set(timeZone, format);
  // Hermes on iOS has no `formatToParts`.
  const [month, day, year] = format.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    // PostgreSQL reads an offset such as +03:00 with the opposite sign.
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

/** An old phone throws on a zone that is newer than it. It then goes by its own, which is what no zone means. */
export const knownZone = (name: string): string | undefined => (isTimeZone(name) ? name : undefined);

const zonesByOddOffset: Partial<Record<number, string>> = {
  210: 'Asia/Tehran',
  270: 'Asia/Kabul',
  330: 'Asia/Kolkata',
  345: 'Asia/Kathmandu',
  390: 'Asia/Yangon',
  570: 'Australia/Darwin',
};

/** A zone for a device that names none, or only an offset such as `GMT+03:00`. */
export function zoneOfDevice(name: string | null, minutesAheadOfUtc: number): string {
  if (name && !/:|^(GMT|UTC)[+-]/.test(name) && isTimeZone(name)) return name;
  // The sign of these zones is the opposite of the usual one.
  const hours = -Math.round(minutesAheadOfUtc / 60);
  return zonesByOddOffset[minutesAheadOfUtc] ?? `Etc/GMT${hours < 0 ? '' : '+'}${hours}`;
}

/** No line is dated later. One can lie after today, by the 26 hours that a company's time zone can move west. */
export const latestSavedDay = (today: Day): Day => addDays(today, 2);
