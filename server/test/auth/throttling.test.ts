import { expect } from 'vitest';
import { SIGN_IN_LIMITS } from '../../src/auth/sign-in-throttle.js';
import { countStatuses, createAuthClient, storePassword, test } from '../support/sign-in-test.js';
import { startTestServer } from '../support/test-server.js';

test.beforeEach(async ({ server, alice }) => {
  await server.dataSource.sql`DELETE FROM sign_in_limits`;
  await storePassword(server, alice);
});

/** Sets the counter directly, since thousands of real failures would each compute a hash. */
async function setRemainingIpFailures(server, remainingCount) {
  await createAuthClient(server).signIn('nobody@example.com');
  await server.dataSource.sql`
    UPDATE sign_in_limits SET points = ${SIGN_IN_LIMITS.failuresPerIpAddress.points - remainingCount}
    WHERE key LIKE 'failuresPerIpAddress:%'`;
}

test('of 25 concurrent password guesses, 10 are evaluated', async ({ auth, alice }) => {
  expect(await countStatuses(25, () => auth.signIn(alice.email, 'wrong'))).toEqual({
    401: 10,
    429: 15,
  });
});

test('an unknown address is throttled like a member', async ({ auth }) => {
  expect(await countStatuses(11, () => auth.signIn('nobody@example.com'))).toEqual({
    401: 10,
    429: 1,
  });
});

test('a throttled account refuses the right password, with Retry-After', async ({
  auth,
  alice,
}) => {
  await countStatuses(10, () => auth.signIn(alice.email.toUpperCase(), 'wrong'));

  const response = await auth.signIn(alice.email);

  expect(response.body.code).toBe('rate_limited');
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('a throttled account does not affect a colleague on the same IP address', async ({
  auth,
  alice,
  bob,
}) => {
  await countStatuses(11, () => auth.signIn(bob.email, 'wrong'));

  expect((await auth.signIn(alice.email)).status).toBe(200);
});

test('the limit ends with its window', async ({ server, auth, alice }) => {
  await countStatuses(11, () => auth.signIn(alice.email, 'wrong'));

  await server.dataSource.sql`UPDATE sign_in_limits SET expire = expire - 15 * 60 * 1000`;

  expect((await auth.signIn(alice.email)).status).toBe(200);
});

test('setting a password by code lifts the limit', async ({ auth, alice }) => {
  await countStatuses(11, () => auth.signIn(alice.email, 'wrong'));

  await auth.setPassword(alice.email, await auth.receiveCode(alice.email));

  expect((await auth.signIn(alice.email)).status).toBe(200);
});

test('concurrent successful sign-ins reach neither the account limit nor the IP limit', async ({
  server,
  auth,
  alice,
}) => {
  await setRemainingIpFailures(server, 10);

  expect(await countStatuses(30, () => auth.signIn(alice.email))).toEqual({ 200: 30 });
});

test('failures across accounts reach the limit of their IP address', async ({ server, auth }) => {
  await setRemainingIpFailures(server, 3);

  expect(await countStatuses(5, index => auth.signIn(`nobody${index}@example.com`))).toEqual({
    401: 3,
    429: 2,
  });
});

test('code guesses are limited for each address', async ({ auth, alice }) => {
  expect(await countStatuses(20, () => auth.setPassword(alice.email, '12345678'))).toEqual({
    400: 15,
    429: 5,
  });
});

test('code requests are limited for each address', async ({ auth, alice }) => {
  expect(await countStatuses(7, () => auth.post('/auth/code', { email: alice.email }))).toEqual({
    204: 5,
    429: 2,
  });
});

test('two instances share one limit', async ({ server, auth, alice, onTestFinished }) => {
  const secondServer = await startTestServer({ databaseUrl: server.settings.databaseUrl });
  onTestFinished(secondServer.stop);
  const clients = [auth, createAuthClient(secondServer)];

  const statusCounts = await countStatuses(16, index =>
    clients[index % 2].signIn(alice.email, 'wrong'),
  );

  expect(statusCounts).toEqual({ 401: 10, 429: 6 });
});

test('REQUESTS_PER_MINUTE limits each member separately', async ({
  server,
  alice,
  bob,
  onTestFinished,
}) => {
  const limitedServer = await startTestServer({
    databaseUrl: server.settings.databaseUrl,
    environment: { REQUESTS_PER_MINUTE: '3' },
  });
  onTestFinished(limitedServer.stop);
  const { getProfile } = createAuthClient(limitedServer);

  expect(await countStatuses(5, () => getProfile(alice))).toEqual({ 200: 3, 429: 2 });
  expect((await getProfile(bob)).status).toBe(200);
});
