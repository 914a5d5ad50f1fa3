import { hash, verify } from '@node-rs/argon2';

// Keyboards encode the same accented letter in different ways.
const UNICODE_FORM = 'NFKC';

/** Argon2id with the library's defaults: 19 MiB, two iterations, one lane. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

/** Takes as long without a `passwordHash` as with one, so timing reveals no account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize(UNICODE_FORM));
  await hashPassword(password);
  return false;
}
