import { LOCAL_CLIENT } from '@upwell/dev/identity-provider/provider-account';
import {
  LARKSPUR,
  SAMPLE_ORGANIZATIONS,
  SAMPLE_PASSWORD,
} from '@upwell/dev/sample-data/organizations';
import { SAMPLE_QUESTIONS } from '@upwell/dev/sample-data/timeline';
import { SHARED_SERVER_ENVIRONMENT } from '@upwell/dev/server-environment';
import { createHttpClient } from '@upwell/server/test-support/http-client';
import { startServerProcess } from '@upwell/server/test-support/server-process';
import { createTestDatabase } from '@upwell/server/test-support/test-database';
import { queryDatabase } from '@upwell/dev/postgres';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../..');
const TEXT_FILE_NAME = /\.(js|ts|json|html|eta)$/;

// Minification keeps exported names, so these would show in a bundle.
const STAND_IN_NAMES = [
  'createLocalPushChannel',
  'FakeServer',
  'FakeRealtime',
  'startMailbox',
  'startIdentityProvider',
];
const DEVELOPMENT_STRINGS = [
  '@upwell/dev',
  SAMPLE_PASSWORD,
  SHARED_SERVER_ENVIRONMENT.SECRET_KEY,
  LOCAL_CLIENT.clientSecret,
  ...SAMPLE_ORGANIZATIONS.flatMap(({ name, domain }) => [name, domain]),
  ...SAMPLE_QUESTIONS.map(question => question.title),
  ...STAND_IN_NAMES,
];

function readTextFiles(relativeDirectory) {
  const directory = join(PROJECT_DIRECTORY, relativeDirectory);
  return readdirSync(directory, { recursive: true })
    .filter(fileName => TEXT_FILE_NAME.test(fileName))
    .map(fileName => readFileSync(join(directory, fileName), 'utf8'))
    .join('\n');
}

test.each([
  ['app/dist', 'createServices'],
  ['server/dist', 'createServer'],
  ['server/views', 'Upwell'],
  ['contract/dist', 'questionSchema'],
])('%s holds no test login, sample data or stand-in', (directory, productString) => {
  const content = readTextFiles(directory);

  const foundStrings = [productString, ...DEVELOPMENT_STRINGS].filter(text =>
    content.includes(text),
  );

  expect(foundStrings).toEqual([productString]);
});

test('the stand-ins still have the names that the search looks for', () => {
  const source = ['dev/app', 'dev/src', 'app/test/stand-ins'].map(readTextFiles).join('\n');

  expect(STAND_IN_NAMES.filter(name => !source.includes(name))).toEqual([]);
});

describe('the production server on an empty database', () => {
  let database;
  let server;

  beforeAll(async () => {
    database = await createTestDatabase({ empty: true });
    server = await startServerProcess({
      DATABASE_URL: database.url,
      SMTP_URL: 'smtp://unused.invalid',
    });
    return () => server.stop().then(database.drop);
  });

  test('creates no organization', async () => {
    const { rowCount } = await queryDatabase(database.name, 'SELECT FROM organizations');

    expect(rowCount).toBe(0);
  });

  test('refuses a test login', async () => {
    const response = await createHttpClient(server.url).post('/auth/token', {
      grant: 'password',
      email: LARKSPUR.admin.email,
      password: SAMPLE_PASSWORD,
    });

    expect(response.status).toBe(401);
  });
});
