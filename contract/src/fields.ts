import * as z from 'zod/mini';
import type { FieldIssue } from './field-issues.js';
import { type LengthRange, PASSWORD_CODE_LENGTH, TEXT_LIMITS } from './limits.js';
import { countCharacters, hasUnstorableCharacters, hasVisibleCharacters } from './text.js';

const MAX_EMAIL_LENGTH = 254;
const MAX_OPAQUE_LENGTH = 4096;

function createCheck(isValid: (text: string) => boolean, issue: FieldIssue) {
  return z.refine<string>(isValid, { params: issue, abort: true });
}

const storableCheck = createCheck(text => !hasUnstorableCharacters(text), {
  code: 'unstorable_characters',
});

export function createTextSchema({ min, max }: LengthRange) {
  return z.string().check(
    z.trim(),
    createCheck(text => min === 0 || text !== '', { code: 'required' }),
    createCheck(text => countCharacters(text) <= max, { code: 'too_long', limit: max }),
    storableCheck,
    createCheck(text => text === '' || hasVisibleCharacters(text), { code: 'nothing_visible' }),
    createCheck(text => countCharacters(text) >= min, { code: 'too_short', limit: min }),
  );
}

// Lower case, because ids are also compared as strings: in room names, lock keys and sort orders.
export const idSchema = z.guid().check(z.toLowerCase());

export const searchTextSchema = createTextSchema(TEXT_LIMITS.search);

/** A token, cursor or other machine-made value. */
export const opaqueStringSchema = z
  .string()
  .check(z.minLength(1), z.maxLength(MAX_OPAQUE_LENGTH), storableCheck);

export const emailSchema = z.string().check(
  z.trim(),
  z.toLowerCase(),
  createCheck(text => text !== '', { code: 'required' }),
  createCheck(text => text.length <= MAX_EMAIL_LENGTH && z.regexes.email.test(text), {
    code: 'invalid_email',
  }),
);

// Not trimmed: spaces are part of a password.
export const newPasswordSchema = z.string().check(
  createCheck(text => Array.from(text).length <= TEXT_LIMITS.password.max, {
    code: 'too_long',
    limit: TEXT_LIMITS.password.max,
  }),
  storableCheck,
  createCheck(text => Array.from(text).length >= TEXT_LIMITS.password.min, {
    code: 'too_short',
    limit: TEXT_LIMITS.password.min,
  }),
);

export const passwordCodeSchema = z.string().check(
  z.trim(),
  createCheck(text => text.length === PASSWORD_CODE_LENGTH && /^\d+$/.test(text), {
    code: 'invalid_code',
  }),
);
