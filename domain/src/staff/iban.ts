import { friendlyFormatIBAN, isValidIBAN } from 'ibantools';
import { fails, shortText } from '../api/fields';

/** As banks' apps copy it: in groups, in either case, or after the word IBAN. */
const compact = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Cf}\p{P}]/gu, '')
    .toUpperCase()
    .replace(/^[Iİ]BAN(NO(?=[A-Z]))?/, '');

/** In capitals without spaces. Left empty, it is stored as `null`. */
export const iban = shortText
  .nullable()
  .overwrite((typed) => (typed ? compact(typed) : null))
  .refine((text) => text === null || isValidIBAN(text), fails('invalid_iban'));

export const groupIban = (stored: string): string => friendlyFormatIBAN(stored) ?? stored;
