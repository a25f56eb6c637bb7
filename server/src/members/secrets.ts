import { createHash, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** For random secrets, which are too long to guess and so need no slow hash. */
export const hashSecret = (secret: string): string => createHash('sha256').update(secret).digest('hex');

export const newToken = (): string => randomBytes(32).toString('base64url');

// No letter that is mistaken for another when a code is read aloud or copied by hand.
const codeLetters = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function newCode(): string {
  const group = (): string => Array.from({ length: 4 }, () => codeLetters[randomInt(codeLetters.length)]).join('');
  return [group(), group(), group(), group()].join('-');
}

export const hashCode = (code: string): string => hashSecret(code.toUpperCase().replace(/[^0-9A-Z]/g, ''));

/** Argon2id. Keyboards differ in how they compose accented letters, so the text is normalised first. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

export async function isPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize('NFKC'));
  // Takes as long as a real check, so that timing does not tell which e-mails have accounts.
  await hashPassword(password);
  return false;
}
