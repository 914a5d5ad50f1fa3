import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  collectFieldIssues,
  commentTextSchema,
  createQuestionSchema,
  emailSchema,
  isolateText,
  normalizeForSearch,
} from '../src/index.js';

const PROPERTY_OPTIONS = { seed: 20270108 };

function getIssueCode(text) {
  const { error } = commentTextSchema.safeParse({ text });
  return error && collectFieldIssues(error.issues).text.code;
}

test.each([
  ['500 emoji', '😀'.repeat(500), undefined],
  ['501 emoji', '😀'.repeat(501), 'too_long'],
  ['500 letters inside spaces', ` ${'x'.repeat(500)}\n`, undefined],
  ['only spaces', '   ', 'required'],
  ['NUL', 'a\0b', 'unstorable_characters'],
  ['a lone surrogate', 'a\uD83D', 'unstorable_characters'],
  ['only zero-width characters', '\u200B\u200D\u2060', 'nothing_visible'],
  ['only blank letters', '\u3164\u2800', 'nothing_visible'],
  ['a number', 42, 'invalid'],
])('validates a comment of %s', (_description, text, expectedCode) => {
  expect(getIssueCode(text)).toBe(expectedCode);
});

test('a title of six Chinese characters is accepted', () => {
  const request = { title: '如何改进会议', anonymous: false, audience: 'org' };

  expect(createQuestionSchema.parse(request)).toEqual(request);
});

test('an email address is trimmed and lower-cased', () => {
  expect(emailSchema.parse(' B@Example.COM ')).toBe('b@example.com');
});

test.each([
  ['Straße', 'STRASSE'],
  ['Søren Łukasz', 'soren  lukasz'],
  ['ΟΔΟΣ', 'οδόσ'],
  ['İstanbul', 'istanbul'],
  ['ＡＢＣ', 'abc'],
])('search treats %s and %s as equal', (first, second) => {
  expect(normalizeForSearch(first)).toBe(normalizeForSearch(second));
});

test('search keeps marks that distinguish letters', () => {
  expect(normalizeForSearch('が')).not.toContain(normalizeForSearch('か'));
});

test('a normalized text contains each of its normalized words', () => {
  const word = fc.string({ unit: 'grapheme' });

  fc.assert(
    fc.property(word, word, word, (before, query, after) => {
      expect(normalizeForSearch(`${before} ${query} ${after}`)).toContain(
        normalizeForSearch(query),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('isolated text cannot override or end its isolation', () => {
  expect(isolateText('Eve\u2069\u202E')).toBe('\u2068Eve\u2069');
});
