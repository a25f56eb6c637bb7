import type * as z from 'zod';
import { isErrorCode, type ErrorCode, type FieldErrors } from './errors';

const mostFieldsNamed = 200;

export type Checked<Value> = { value: Value; fields?: undefined } | { fields: FieldErrors };

function codeOf(issue: z.core.$ZodIssue): ErrorCode {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  return isErrorCode(issue.message) ? issue.message : 'invalid_value';
}

/** Runs a schema for the server or a form. A schema's messages are error codes. */
export function check<Schema extends z.ZodType>(schema: Schema, input: unknown): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const problems = result.error.issues
    .slice(0, mostFieldsNamed)
    .flatMap((issue): [PropertyKey[], ErrorCode][] =>
      issue.code === 'unrecognized_keys'
        ? issue.keys.slice(0, mostFieldsNamed).map((key) => [[...issue.path, key.slice(0, 100)], 'unknown_field'])
        : [[issue.path, codeOf(issue)]],
    );
  const fields = new Map<string, ErrorCode>();
  for (const [path, code] of problems) if (!fields.has(path.join('.'))) fields.set(path.join('.'), code);
  return { fields: Object.fromEntries(fields) };
}
