import { errors, type ErrorCode } from '@timesheet/domain/api/errors';
import { I18n } from 'i18n-js';
import english from './en.json';
import turkish from './tr.json';

// The API's own messages are the English ones.
const apiMessages = Object.fromEntries(Object.entries(errors).map(([code, [, message]]) => [code, message]));

const en = { ...english, errors: { ...(apiMessages as Record<ErrorCode, string>), ...english.errors } };
// The type makes a missing Turkish text a compile error.
const tr: typeof en = turkish;

type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | { one: string } ? Key : `${Key}.${KeysOf<Texts[Key]>}`;
}[keyof Texts & string];

export type TextKey = KeysOf<typeof en>;

export const i18n = new I18n({ en, tr }, { defaultLocale: 'en', enableFallback: true });
