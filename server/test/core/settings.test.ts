import { expect, test } from 'vitest';
import { parseSettings } from '../../src/core/settings.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://upwell@db.example.com/upwell',
  PUBLIC_URL: 'https://upwell.example.com/',
  SMTP_URL: 'smtp://mail.example.com:587',
  MAIL_FROM: 'upwell@example.com',
  SECRET_KEY: 'x'.repeat(32),
};

test.each(Object.keys(ENVIRONMENT))('a missing %s is named', name => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name}: is not set`);
});

test('a short SECRET_KEY is refused', () => {
  expect(() => parseSettings({ ...ENVIRONMENT, SECRET_KEY: 'short' })).toThrow(
    'SECRET_KEY: must have at least 32 characters',
  );
});

test('the web app is under PUBLIC_URL by default', () => {
  expect(parseSettings(ENVIRONMENT).webAppUrl).toBe('https://upwell.example.com/app/');
});
