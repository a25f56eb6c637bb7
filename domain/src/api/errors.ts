import { cashErrors } from '../cash/errors';
import { givenErrors } from '../given/errors';
import { historyErrors } from '../history/errors';
import { memberErrors } from '../members/errors';
import { staffErrors } from '../staff/errors';
import { takenErrors } from '../taken/errors';
import { timesheetErrors } from '../timesheet/errors';

/** Each code with its HTTP status and English message. `%{name}` is filled from the error's `params`. */
export const errors = {
  invalid_input: [400, 'Some fields need another look.'],
  unreadable_request: [400, 'The request could not be read.'],
  required: [400, 'This is needed.'],
  invalid_value: [400, 'This is not a valid value.'],
  unknown_field: [400, 'This field is unknown or cannot be changed.'],
  invalid_text: [400, 'This text has characters that cannot be stored.'],
  name_too_long: [400, 'Use at most 200 characters.'],
  text_too_long: [400, 'Use at most 20,000 characters.'],
  invalid_number: [400, 'This is not a number.'],
  ambiguous_number: [400, 'This number can be read in two ways. Which did you mean?'],
  too_many_decimals: [400, 'This has too many decimals.'],
  amount_too_large: [400, 'This amount is too large.'],
  must_be_positive: [400, 'Enter an amount above zero.'],
  must_not_be_negative: [400, 'This cannot be below zero.'],
  invalid_date: [400, 'Enter a real date from 1900 on.'],
  future_date: [400, 'This date is after today.'],
  dated_too_early: [400, 'This change cannot be dated before %{date}.'],
  ends_before_start: [400, 'The end is before the start.'],
  invalid_cursor: [400, 'This page marker is not valid. Start from the first page.'],
  nothing_to_save: [400, 'There is nothing to save.'],
  not_signed_in: [401, 'Sign in to go on.'],
  not_permitted: [403, 'Not permitted. Ask the owner for access.'],
  not_found: [404, 'This does not exist, or has been deleted.'],
  stale_version: [409, 'Someone else changed this after you opened it.'],
  key_reused: [409, 'Your earlier attempt was saved. These later changes were not.'],
  already_saved: [409, 'This was already saved.'],
  books_closed: [409, 'The books are closed through %{closed_through}. The owner can reopen them.'],
  has_entries: [409, 'This cannot be deleted: it has timesheet entries.'],
  has_movements: [409, 'This cannot be deleted: it has payments or cash movements.'],
  has_counts: [409, 'This cannot be deleted: it has been counted.'],
  has_adjustments: [409, 'This cannot be deleted: it has an opening balance, a bonus or a deduction.'],
  has_assignments: [409, 'This cannot be deleted: work is assigned under it.'],
  has_projects: [409, 'This cannot be deleted: it has projects.'],
  has_offer_letters: [409, 'This cannot be deleted: it has offer letters.'],
  has_notes: [409, 'This cannot be deleted: it has notes.'],
  has_login: [409, 'This cannot be deleted: a login is linked to it.'],
  body_too_large: [413, 'The request is larger than 2 MB, or than 16 KB without a session.'],
  too_many_rows: [413, 'Save at most 5,000 rows at once.'],
  too_many_attempts: [429, 'Too many attempts. Wait a few minutes and try again.'],
  too_many_sign_ups: [429, 'Too many companies were made from this network today. Try again tomorrow.'],
  daily_limit: [
    429,
    'This company has saved all that the server allows in one day. Try again tomorrow, or ask whoever runs it.',
  ],
  server_error: [500, 'Something went wrong on the server. Try again.'],
  database_unavailable: [503, 'The database is not answering. Try again in a moment.'],
  ...memberErrors,
  ...staffErrors,
  ...timesheetErrors,
  ...cashErrors,
  ...givenErrors,
  ...takenErrors,
  ...historyErrors,
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof errors;

/** Maps a path such as `entries.3.overtime_hours` to what is wrong there. */
export type FieldErrors = Record<string, ErrorCode>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: FieldErrors;
  params?: Record<string, string>;
  /** With `stale_version`: the row as it stands now. */
  current?: unknown;
}

export const isErrorCode = (text: string): text is ErrorCode => Object.hasOwn(errors, text);
