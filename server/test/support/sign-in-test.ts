import { hashPassword } from '@upwell/server';
import { createHttpClient } from './http-client.js';
import { test as standardTest } from './standard-test.js';

export const PASSWORD = 'walnut harbour seventeen kites';

/** The `/auth` routes, as a signed-out client calls them. `headers` go with every request. */
export function createAuthClient(server, headers = {}) {
  const { sendRequest } = createHttpClient(server.url);
  const post = (path, body) => sendRequest('POST', path, body, headers);
  return {
    post,
    signIn: (email, password = PASSWORD) =>
      post('/auth/token', { grant: 'password', email, password }),
    refreshTokens: ({ refreshToken }) => post('/auth/token', { grant: 'refresh', refreshToken }),
    setPassword: (email, code, password = PASSWORD) =>
      post('/auth/password', { email, code, password }),
    getProfile: ({ token }) => createHttpClient(server.url, token).get('/me'),
    async receiveCode(email) {
      await post('/auth/code', { email });
      await server.waitForJobs();
      return server.mails.findLast(mail => mail.to === email)?.text.match(/\b\d{8}\b/)[0];
    },
  };
}

export async function storePassword(server, member) {
  await server.dataSource.sql`
    UPDATE members SET password_hash = ${await hashPassword(PASSWORD)} WHERE id = ${member.id}`;
}

export async function markDeactivated(server, member) {
  await server.dataSource.sql`UPDATE members SET deactivated_at = now() WHERE id = ${member.id}`;
}

/** Every row of `tableNames` as one string, for checking what is stored in clear. */
export async function dumpTables(server, ...tableNames) {
  const tables = tableNames.map(name => server.dataSource.query(`SELECT * FROM ${name}`));
  return JSON.stringify(await Promise.all(tables));
}

/** Sends `requestCount` requests at once. Resolves to the number of responses by status. */
export async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export const test = standardTest.extend('auth', ({ server }) => createAuthClient(server));
