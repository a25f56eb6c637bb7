// The app's languages run left to right, and a name in Arabic or Hebrew would take the figures beside it along.
// Only what draws text uses this, so that nothing invisible reaches stored data, a cell or a file's name.

export interface Run {
  text: string;
  isRightToLeft: boolean;
}

const letters = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
/** They come along with pasted text, and would turn what follows it. */
const marks = '\\u200e\\u200f\\u202a-\\u202e\\u2066-\\u2069';

const concernsDirection = new RegExp(`[${letters}${marks}]`);
const everyMark = new RegExp(`[${marks}]`, 'g');
const everyLetter = new RegExp(`[${letters}]`, 'g');
/** Right-to-left words, with what may stand between the words of one name. */
const phrase = new RegExp(`([${letters}](?:[ \\d.'/\\u200c\\u200d-]*[${letters}])*)`);
const otherLetter = `A-Za-z\\u00c0-\\u00d6\\u00d8-\\u058f`;
const everyOtherLetter = new RegExp(`[${otherLetter}]`, 'g');
const fromLetterToLetter = new RegExp(`^[("]?[${letters}](?:.*[${letters}])?(?: \\d{1,3})?[.!?)" ]*$`);

const count = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

/** A sentence such as a note's, which may hold figures and a foreign word, and is read as one. */
const isSentence = (text: string): boolean =>
  fromLetterToLetter.test(text) &&
  count(text, everyLetter) >= 4 * count(text, everyOtherLetter) &&
  !/[₺$€£→]/.test(text);

/** The pieces to draw from left to right, each in its own direction. Undefined for a text that needs no help. */
export function runsOf(text: string): Run[] | undefined {
  if (!concernsDirection.test(text)) return undefined;
  return text
    .replace(everyMark, '')
    .split(/( · |\r?\n)/)
    .flatMap((fact) =>
      (isSentence(fact) ? ['', fact] : fact.split(phrase)).map((piece, index) => ({
        text: piece,
        isRightToLeft: index % 2 === 1,
      })),
    )
    .filter((run) => run.text !== '');
}

/** Such a text stands alone, and so may set the direction of its own box. */
export const isOneRun = (runs: Run[]): boolean => runs.length <= 1;

/** For a canvas or a phone's text, which have no markup. An embedding between two marks works where isolates do not. */
export function withDirectionMarks(text: string): string {
  const runs = runsOf(text);
  if (!runs) return text;
  if (isOneRun(runs)) return runs[0]?.text ?? '';
  return runs.map((run) => (run.isRightToLeft ? `\u200e\u202b${run.text}\u202c\u200e` : run.text)).join('');
}
