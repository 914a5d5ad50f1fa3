import { afterEach, describe, expect, test } from '@jest/globals';
import { errorBodySchema, fieldIssueSchema } from '@upwell/contract';
import {
  formatAge,
  formatDate,
  formatTimeLeft,
  i18n,
  translateFieldIssue,
  translateNotification,
} from '../../src/i18n';
import * as en from '../../src/i18n/locales/en';
import * as es from '../../src/i18n/locales/es';

/** Maps the path of each text to its sorted placeholders. Spanish alone has a `many` plural. */
function getPlaceholdersByKey(node, path = '') {
  if (path.endsWith('_many') && !path.endsWith('too_many')) return {};
  if (typeof node === 'string') return { [path]: (node.match(/{{.+?}}/g) ?? []).sort() };
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) => getPlaceholdersByKey(child, `${path}.${key}`)),
  );
}

afterEach(() => i18n.changeLanguage('en'));

describe('translations', () => {
  test('English and Spanish have the same keys and placeholders', () => {
    expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
  });

  test('every error code has a text', () => {
    expect(Object.keys(en.errors.codes)).toEqual(
      expect.arrayContaining(errorBodySchema.shape.code.options),
    );
  });

  test('every field issue has a text', () => {
    expect(Object.keys(en.errors.fields)).toEqual(
      expect.arrayContaining(fieldIssueSchema.shape.code.options),
    );
  });

  test('a field issue states its limit', () => {
    expect(translateFieldIssue({ code: 'too_long', limit: 150 })).toBe(
      'Use at most 150 characters',
    );
  });

  test('user text is inserted as typed', () => {
    const text = "<img src=x> {{count}} {{score}} $t(a) $& 100%_'";
    expect(i18n.t('dashboard:bar', { score: 2, text })).toBe(`Score 2: ${text}`);
  });

  test.each([
    ['en', 1, '1 new vote on your answer'],
    ['en', 3, '3 new votes on your answer'],
    ['es', 1, '1 voto nuevo en tu respuesta'],
    ['es', 3, '3 votos nuevos en tu respuesta'],
  ])('in %s, a count of %d gives "%s"', async (language, count, expected) => {
    await i18n.changeLanguage(language);
    expect(translateNotification({ type: 'vote', count })).toBe(expected);
  });
});

describe('dates', () => {
  const now = new Date(2027, 0, 14, 17, 0);
  const addMinutes = minutes => new Date(now.getTime() + minutes * 60_000);

  test.each([
    [-2, 'now'],
    [0.5, 'now'],
    [59, '59 min'],
    [60, '1 h'],
    [24 * 60, '1 d'],
    [7 * 24 * 60, '7 Jan'],
    [20 * 24 * 60, '25 Dec 2026'],
  ])('an age of %d minutes is "%s"', (minutes, expected) => {
    expect(formatAge(addMinutes(-minutes), now)).toBe(expected);
  });

  test('a countdown never shows zero', () => {
    expect(formatTimeLeft(addMinutes(0.1), now)).toBe('1 min');
  });

  test.each([
    ['en', 'Thursday 14 January, 17:00'],
    ['es', 'jueves 14 de enero, 17:00'],
  ])('a full date in %s is "%s"', async (language, expected) => {
    await i18n.changeLanguage(language);
    expect(formatDate(now, 'full', now)).toBe(expected);
  });
});
