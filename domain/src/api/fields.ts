import * as z from 'zod';
import { fromUnits, signOf, toUnits } from '../money/decimal';
import type { ErrorCode } from './errors';

const megabyte = 1024 * 1024;

export const limits = {
  bodyBytes: 2 * megabyte,
  /** Of a request without a session. */
  publicBodyBytes: 16 * 1024,
  bulkRows: 5000,
  name: 200,
  text: 20_000,
  page: 1000,
  pageBytes: 4 * megabyte,
  letterBytes: 2 * megabyte,
  /** How long the answer to an `Idempotency-Key` is kept. */
  answerDays: 14,
} as const;

/** Options for a zod check that fails with this code, and skips the checks after it. */
export const fails = (
  code: ErrorCode,
  ...path: (string | number)[]
): { error: ErrorCode; abort: true; path?: typeof path } => ({
  error: code,
  abort: true,
  ...(path.length > 0 && { path }),
});

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const isStorable = (text: string): boolean => !/[\0\ud800-\udfff]/u.test(text);
const textUpTo = (length: number, code: ErrorCode): z.ZodString =>
  z.string().trim().max(length, fails(code)).refine(isStorable, fails('invalid_text'));

export const shortText = textUpTo(limits.name, 'name_too_long');
export const longText = textUpTo(limits.text, 'text_too_long');
export const name = shortText.min(1);
/** Left empty, it is stored as `null`. */
export const optionalText = shortText.nullable().overwrite((text) => text || null);
/** Optional. `null` is taken for no text, as it is for every other field that may be empty. */
export const description = longText
  .nullable()
  .transform((text) => text ?? '')
  .optional();

export const id = z.guid().toLowerCase();
export const changeId = z.string().regex(/^\d{1,18}$/);
export const version = z
  .int()
  .min(1)
  .max(2 ** 31 - 1);
export const day = z.iso.date(fails('invalid_date')).refine((text) => text >= '1900', fails('invalid_date'));
export const month = z.string().regex(/^(19|[2-9]\d)\d\d-(0[1-9]|1[0-2])$/, fails('invalid_date'));

const decimal = (wholeDigits: number, places: number): z.ZodType<string, string> =>
  z
    .string(fails('invalid_number'))
    .regex(/^-?\d+(\.\d+)?$/, fails('invalid_number'))
    .regex(new RegExp(`^-?\\d{1,${wholeDigits}}(\\.|$)`), fails('amount_too_large'))
    .regex(new RegExp(`^[^.]*(\\.\\d{1,${places}})?$`), fails('too_many_decimals'))
    .transform((text) => fromUnits(toUnits(text, places), places));

export const signedMoney = decimal(10, 2);
export const money = signedMoney.refine((amount) => signOf(amount) >= 0, fails('must_not_be_negative'));
export const positiveMoney = signedMoney.refine((amount) => signOf(amount) > 0, fails('must_be_positive'));
/** A sum of many amounts, which may outgrow any one of them. */
export const balance = decimal(18, 2);
export const quantity = decimal(9, 3).refine((text) => !text.startsWith('-'), fails('must_not_be_negative'));

/** The rows of a bulk save. The count is checked first, so that an oversized save is refused without being read. */
export const bulkRows = <Row extends z.ZodType>(row: Row): z.ZodType<z.output<Row>[], z.input<Row>[]> =>
  z.preprocess(
    (rows: z.input<Row>[], context) => {
      if (Array.isArray(rows) && rows.length > limits.bulkRows) context.addIssue('too_many_rows' satisfies ErrorCode);
      return rows;
    },
    z.array(row).min(1, fails('nothing_to_save')),
  );

/** Fields of answers. They come from the database, so only their types are declared. */
export const out = {
  id: z.string().meta({ format: 'uuid' }),
  day: z.string().meta({ format: 'date' }),
  money: z.string().meta({ description: 'A decimal string', examples: ['1500.00'] }),
  hiddenMoney: z.string().nullable().meta({ description: 'A decimal string, or null when the member may not see it' }),
  instant: z.string().meta({ format: 'date-time' }),
  text: z.string(),
  count: z.number(),
};
