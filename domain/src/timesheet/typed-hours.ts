/** A number of hours that the user may have meant. `clock` is set when it comes from reading minutes. */
export interface HoursChoice {
  hours: number;
  clock?: { hours: number; minutes: number };
  isExact: boolean;
}

export type TypedHours = { value: number } | { choices: HoursChoice[] } | { problem: 'invalid_number' };

const hourUnit = '(?:h|hrs?|hours?|s|sa|saat)\\.?';
const minuteUnit = '(?:m|mins?|minutes?|dk|dak|dakika)\\.?';
const clockForms = [
  new RegExp(`^(\\d{0,2}):([0-5]\\d)(?::00)?(?:${hourUnit})?$`),
  new RegExp(`^(\\d{1,2})${hourUnit}([0-5]?\\d)(?:${minuteUnit})?$`),
  new RegExp(`^()(\\d{1,3})${minuteUnit}$`),
];
const decimalForm = new RegExp(`^(\\d{0,3})(?:[.,](\\d{0,4}))?(?:${hourUnit})?$`);

/** The tenth of an hour that a fraction of hours is, or the two that it lies between. */
function nearestTo(numerator: number, denominator: number, clock?: HoursChoice['clock']): HoursChoice[] {
  const tenths = (numerator * 10) / denominator;
  const nearest = new Set([Math.floor(tenths), Math.ceil(tenths)]);
  return [...nearest].map((whole) => ({ hours: whole / 10, clock, isExact: nearest.size === 1 }));
}

const byClock = (hours: number, minutes: number): HoursChoice[] =>
  nearestTo(hours * 60 + minutes, 60, { hours, minutes });

function choicesFor(text: string): HoursChoice[] {
  const clock = clockForms.map((form) => form.exec(text)).find(Boolean);
  if (clock) return byClock(Number(clock[1]), Number(clock[2]));

  const [, whole, fraction = ''] = decimalForm.exec(text) ?? [];
  if (whole === undefined || whole + fraction === '') return [];
  const couldBeMinutes = /^[0-5]\d$/.test(fraction) && fraction !== '00';
  return [
    ...(couldBeMinutes ? byClock(Number(whole), Number(fraction)) : []),
    ...nearestTo(Number(whole + fraction), 10 ** fraction.length),
  ];
}

/** Reads hours as a decimal or as a clock shows them, and never guesses or rounds. An empty field is no hours. */
export function readTypedHours(typed: string): TypedHours {
  const text = typed
    // Keeps 1 30 from becoming 130 once the spaces go.
    .replace(/(\d)\s+(?=\d)/g, '$1?')
    .replace(/[\s\u200b-\u200f]|^\s*\+/g, '')
    .replace('½', '.5')
    .replace(/İ/g, 'i')
    .toLowerCase();
  if (text === '') return { value: 0 };
  const all = choicesFor(text);
  const choices = all.filter(({ hours }, index) => all.findIndex((other) => other.hours === hours) === index);
  if (!choices[0]) return { problem: 'invalid_number' };
  return choices.length === 1 ? { value: choices[0].hours } : { choices };
}
