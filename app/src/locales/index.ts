import { errors, type ErrorCode } from '@timesheet/domain/api/errors';
import { I18n } from 'i18n-js';
import en_common from './en/common.json';
import en_timesheet from './en/timesheet.json';
import en_staff from './en/staff.json';
import en_cash from './en/cash.json';
import en_statements from './en/statements.json';
import en_given from './en/given.json';
import en_taken from './en/taken.json';
import en_members from './en/members.json';
import tr_common from './tr/common.json';
import tr_timesheet from './tr/timesheet.json';
import tr_staff from './tr/staff.json';
import tr_cash from './tr/cash.json';
import tr_statements from './tr/statements.json';
import tr_given from './tr/given.json';
import tr_taken from './tr/taken.json';
import tr_members from './tr/members.json';

// The API's own messages are the English ones.
const apiMessages = Object.fromEntries(Object.entries(errors).map(([code, [, message]]) => [code, message]));

const en = {
  ...en_common,
  ...en_timesheet,
  ...en_staff,
  ...en_cash,
  ...en_statements,
  ...en_given,
  ...en_taken,
  ...en_members,
  errors: {
    ...(apiMessages as Record<ErrorCode, string>),
    ...en_common.errors,
    ...en_timesheet.errors,
    ...en_staff.errors,
    ...en_cash.errors,
    ...en_statements.errors,
    ...en_given.errors,
    ...en_taken.errors,
    ...en_members.errors,
  },
};
// The type makes a missing Turkish text a compile error.
const tr: typeof en = {
  ...tr_common,
  ...tr_timesheet,
  ...tr_staff,
  ...tr_cash,
  ...tr_statements,
  ...tr_given,
  ...tr_taken,
  ...tr_members,
  errors: {
    ...tr_common.errors,
    ...tr_timesheet.errors,
    ...tr_staff.errors,
    ...tr_cash.errors,
    ...tr_statements.errors,
    ...tr_given.errors,
    ...tr_taken.errors,
    ...tr_members.errors,
  },
};

type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | { one: string } ? Key : `${Key}.${KeysOf<Texts[Key]>}`;
}[keyof Texts & string];

export type TextKey = KeysOf<typeof en>;

export const i18n = new I18n({ en, tr }, { defaultLocale: 'en', enableFallback: true });
