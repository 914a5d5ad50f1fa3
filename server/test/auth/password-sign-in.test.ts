import { expect } from 'vitest';
import { PasswordsService } from '../../src/auth/passwords.service.js';
import { markDeactivated, PASSWORD, storePassword, test } from '../support/sign-in-test.js';

test.beforeEach(({ server, alice }) => storePassword(server, alice));

test('the right password returns tokens for that member', async ({ auth, alice }) => {
  const { status, body } = await auth.signIn(alice.email);

  expect(status).toBe(200);
  expect(body).toEqual({
    token: expect.any(String),
    refreshToken: expect.any(String),
    expiresIn: 3600,
  });
  expect((await auth.getProfile(body)).body.id).toBe(alice.id);
});

test('an address with spaces and capitals is the same member', async ({ auth, alice }) => {
  const { body } = await auth.signIn(` ${alice.email.toUpperCase()} `);

  expect((await auth.getProfile(body)).body.id).toBe(alice.id);
});

test('/auth/start answers alike for members, unknown addresses and unknown domains', async ({
  auth,
  alice,
  organization,
}) => {
  for (const email of [alice.email, `nobody@${organization.domain}`, 'nobody@unknown.example']) {
    expect((await auth.post('/auth/start', { email })).body).toEqual({ mode: 'password' });
  }
});

test('a wrong password is refused', async ({ auth, alice }) => {
  expect(await auth.signIn(alice.email, `${PASSWORD} `)).toMatchObject({
    status: 401,
    body: { code: 'unauthenticated', message: 'Your company account could not be verified' },
  });
});

test('an unknown address and a member without a password get the wrong-password response', async ({
  auth,
  alice,
  bob,
  organization,
}) => {
  const { status, text } = await auth.signIn(alice.email, 'wrong');

  expect(await auth.signIn(`nobody@${organization.domain}`)).toMatchObject({ status, text });
  expect(await auth.signIn(bob.email)).toMatchObject({ status, text });
});

test('a deactivated member cannot sign in', async ({ server, auth, alice }) => {
  await markDeactivated(server, alice);

  expect((await auth.signIn(alice.email)).status).toBe(401);
});

test('a password that changes during its verification starts no session', async ({
  server,
  auth,
  alice,
}) => {
  const { dataSource } = server;
  const listBlockedQueries = () => dataSource.sql`
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%FOR SHARE'`;
  let pendingSignIn;

  await dataSource.transaction(async manager => {
    await manager.sql`UPDATE members SET password_hash = 'changed' WHERE id = ${alice.id}`;
    pendingSignIn = auth.signIn(alice.email);
    await expect.poll(listBlockedQueries).toHaveLength(1);
  });

  expect((await pendingSignIn).status).toBe(401);
});

test.for([
  ['/auth/start', { email: 'not an address' }, 'email'],
  ['/auth/code', {}, 'email'],
  ['/auth/token', { grant: 'unknown' }, 'grant'],
  ['/auth/token', { grant: 'password', email: 'a@example.com', password: 'a\0' }, 'password'],
  ['/auth/token', { grant: 'refresh', refreshToken: {} }, 'refreshToken'],
])('%s with %j names the field %s', async ([path, body, fieldName], { auth }) => {
  const response = await auth.post(path, body);

  expect(response.status).toBe(400);
  expect(Object.keys(response.body.fields)).toEqual([fieldName]);
});

test('the portal gives an admin an eight-hour token', async ({ server, admin }) => {
  await storePassword(server, admin);
  const credentials = { email: admin.email, password: PASSWORD, ipAddress: '127.0.0.1' };

  const tokens = await server.app.get(PasswordsService).signInToPortal(credentials);

  expect(tokens.expiresIn).toBe(8 * 3600);
});

test('the portal refuses a member who is not an admin', async ({ server, alice }) => {
  const credentials = { email: alice.email, password: PASSWORD, ipAddress: '127.0.0.1' };

  await expect(server.app.get(PasswordsService).signInToPortal(credentials)).rejects.toMatchObject({
    code: 'admin_only',
  });
});
