import { expect } from 'vitest';
import { createAuthClient, PASSWORD, storePassword, test } from '../support/sign-in-test.js';
import { startTestServer } from '../support/test-server.js';

const COOKIE_REFRESH = { grant: 'refresh', useCookie: true };

async function signInWithCookie(server, member) {
  await storePassword(server, member);
  const response = await createAuthClient(server).post('/auth/token', {
    grant: 'password',
    email: member.email,
    password: PASSWORD,
    useCookie: true,
  });
  const [cookie, ...attributes] = response.headers.get('set-cookie').split('; ');
  return { response, cookie, attributes, browser: createAuthClient(server, { cookie }) };
}

test('a browser gets the refresh token only in an HttpOnly, SameSite cookie', async ({
  server,
  alice,
}) => {
  const { response, attributes } = await signInWithCookie(server, alice);

  expect(response.body).not.toHaveProperty('refreshToken');
  expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Strict']));
});

test('with an HTTPS public URL, the cookie is Secure and bound to the host', async ({
  server,
  alice,
  onTestFinished,
}) => {
  const httpsServer = await startTestServer({
    databaseUrl: server.settings.databaseUrl,
    environment: { PUBLIC_URL: 'https://upwell.example' },
  });
  onTestFinished(httpsServer.stop);

  const { cookie, attributes } = await signInWithCookie(httpsServer, alice);

  expect(cookie).toMatch(/^__Host-/);
  expect(attributes).toContain('Secure');
});

test('a refresh rotates the cookie', async ({ server, auth, alice }) => {
  const { browser, cookie } = await signInWithCookie(server, alice);

  const response = await browser.post('/auth/token', COOKIE_REFRESH);

  expect(response.headers.get('set-cookie')).not.toContain(cookie);
  expect((await auth.getProfile(response.body)).body.id).toBe(alice.id);
});

test('a script cannot exchange the cookie for a refresh token in the body', async ({
  server,
  alice,
}) => {
  const { browser } = await signInWithCookie(server, alice);

  expect((await browser.post('/auth/token', { grant: 'refresh' })).status).toBe(401);
});

test('a refresh without a cookie is refused', async ({ auth }) => {
  expect((await auth.post('/auth/token', COOKIE_REFRESH)).status).toBe(401);
});

test('the cookie alone signs out, and is cleared', async ({ server, alice }) => {
  const { browser } = await signInWithCookie(server, alice);

  const response = await browser.post('/auth/sign-out');

  expect(response.headers.get('set-cookie')).toMatch(/^upwell_refresh=; Max-Age=0/);
  expect((await browser.post('/auth/token', COOKIE_REFRESH)).status).toBe(401);
});
