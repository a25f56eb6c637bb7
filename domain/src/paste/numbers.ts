import { separators } from '../money/format';
import { readTypedNumber, type NumberKind, type TypedNumber } from '../money/typed-number';
import type { Language } from '../text/language';
import type { Answers, Reading } from './reading';

export interface NumberCell {
  text: string;
  kind: NumberKind;
}

const otherThan = (mark: string): string => (mark === '.' ? ',' : '.');
const marksIn = (text: string): string[] => text.match(/[.,](?=\s?\d)/g) ?? [];

/** As a quantity, which has no language to fall back on. */
const readAlone = (text: string): TypedNumber => readTypedNumber(text, 'quantity', 'en');

/** For a number such as 1.250: with its mark taken for thousands, and for decimals. */
function readingsOf(text: string): string[] | undefined {
  const alone = readAlone(text);
  return 'readings' in alone ? alone.readings : undefined;
}

/** The decimal mark that a number shows beyond doubt. */
function decimalMarkIn(text: string): string | undefined {
  const marks = marksIn(text);
  const last = marks.at(-1);
  if (!last || !('value' in readAlone(text))) return undefined;
  return marks.at(-2) === last ? otherThan(last) : last;
}

/** One reading for all of a table's numbers: by its clear cells or its arithmetic, else by the language, else by one question. */
export function numberReading(
  cells: NumberCell[],
  language: Language,
  answers: Answers,
  provenMark: string | undefined,
): Reading<NumberCell> {
  const marked = cells.filter(({ text }) => marksIn(text).length > 0);
  const shown = new Set(marked.flatMap(({ text }) => decimalMarkIn(text) ?? []));
  const unclear = marked
    .filter(({ text }) => readingsOf(text))
    .map((cell) => ({ ...cell, mark: marksIn(cell.text)[0] }));

  const byLanguage = shown.size === 0 && unclear.every(({ kind }) => kind === 'money');
  const likely =
    shown.size === 1 ? [...shown][0] : (provenMark ?? (byLanguage ? separators[language].decimal : undefined));
  // Money has no third decimal, so 1.500 is not taken for 1.50 unasked.
  const asked = likely
    ? unclear.find(({ kind, mark }) => kind === 'money' && mark === likely)
    : (unclear.find(({ kind }) => kind === 'quantity') ?? unclear[0]);
  const readings = asked && readingsOf(asked.text);
  const chosen = asked && readings?.find((reading) => reading === answers[asked.text]);
  const decimalMark = asked ? chosen && (chosen === readings?.[0] ? otherThan(asked.mark ?? '') : asked.mark) : likely;
  const hasThousands = unclear.some(({ kind, mark }) => kind === 'money' && mark !== decimalMark);

  return {
    question: asked && readings && { about: 'number', text: asked.text, readings, chosen },
    read({ text, kind }) {
      const [asThousands, asDecimal] = readingsOf(text) ?? [];
      if (!asThousands || !asDecimal) return readTypedNumber(text, kind, language);
      if (!decimalMark) return { waits: true };
      if (marksIn(text)[0] !== decimalMark) return readTypedNumber(asThousands.replace(/\..*/, ''), kind, language);
      if (kind === 'quantity') return { value: asDecimal };
      // Beside 1.500 for fifteen hundred, 1,750 is more likely a slip than 1.75.
      if (hasThousands) return { problem: 'ambiguous_number' };
      return asDecimal.endsWith('0') ? { value: asDecimal.slice(0, -1) } : { problem: 'too_many_decimals' };
    },
  };
}
