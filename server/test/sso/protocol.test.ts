import { submitProviderLogin } from '@upwell/dev/identity-provider/login-client';
import { SsoSignInService } from '@upwell/server';
import { milliseconds } from 'date-fns/milliseconds';
import { describe, expect } from 'vitest';
import { countStatuses } from '../support/sign-in-test.js';
import { startTestServer } from '../support/test-server.js';
import { APP_REDIRECT_URI, test } from './sso-test.js';

test.beforeEach(async ({ provider, admin, alice }) => {
  await provider.enableSso(admin);
  provider.addAccount(alice.email);
});

describe('between the app and the server', () => {
  test('the domain alone selects SSO', async ({ sso, provider, organization, outsider }) => {
    const { body } = await sso.startSignIn(`nobody@${organization.domain}`);

    expect(body.mode).toBe('sso');
    expect(new URL(body.authUrl).origin).toBe(provider.issuer);
    expect((await sso.startSignIn(outsider.email)).body).toEqual({ mode: 'password' });
  });

  test("the redirect carries the app's state and a code for the member's tokens", async ({
    sso,
    auth,
    alice,
  }) => {
    const { location, query } = await sso.openCallback(await sso.getCallbackUrl(alice.email));
    const { body: tokens } = await sso.exchangeCode(query.code);

    expect(location).toBe(`${APP_REDIRECT_URI}?code=${query.code}&state=${sso.state}`);
    expect((await auth.getProfile(tokens)).body.id).toBe(alice.id);
  });

  test.for([
    ['redirectUri', 'https://foreign.example/app/sso-callback'],
    ['redirectUri', `${APP_REDIRECT_URI}.foreign.example`],
    ['redirectUri', `${APP_REDIRECT_URI}?next=1`],
    ['redirectUri', undefined],
    ['codeChallenge', 'plain'],
    ['codeChallenge', undefined],
    ['state', undefined],
  ])('%s = %s is refused', async ([fieldName, value], { sso, alice }) => {
    const { status, body } = await sso.startSignIn(alice.email, { [fieldName]: value });

    expect(status).toBe(400);
    expect(Object.keys(body.fields)).toEqual([fieldName]);
  });

  test('a code works once, also for concurrent requests', async ({ sso, alice }) => {
    const { code } = await sso.getRedirectQuery(alice.email);

    expect(await countStatuses(4, () => sso.exchangeCode(code))).toEqual({ 200: 1, 401: 3 });
  });

  test('a wrong verifier is refused and voids the code', async ({ sso, alice }) => {
    const { code } = await sso.getRedirectQuery(alice.email);

    expect((await sso.exchangeCode(code, { codeVerifier: 'wrong' })).status).toBe(401);
    expect((await sso.exchangeCode(code)).status).toBe(401);
  });

  test('a code expires after 60 seconds', async ({ server, sso, alice }) => {
    const { code } = await sso.getRedirectQuery(alice.email);

    server.clock.advance(milliseconds({ seconds: 60 }));

    expect((await sso.exchangeCode(code)).status).toBe(401);
  });

  test('no token outlasts seven days from the sign-in', async ({ server, sso, auth, alice }) => {
    const session = await sso.signIn(alice.email);
    server.clock.advance(milliseconds({ days: 7, minutes: -10 }));
    const { status, body: tokens } = await auth.refreshTokens(session);
    server.clock.advance(milliseconds({ minutes: 10 }));

    expect(status).toBe(200);
    expect((await auth.getProfile(tokens)).status).toBe(401);
    expect((await auth.refreshTokens(tokens)).status).toBe(401);
  });
});

describe('between the server and the provider', () => {
  test('a wrong state gets an error page and no redirect', async ({ sso, alice }) => {
    const callbackUrl = await sso.getCallbackUrl(alice.email);
    callbackUrl.searchParams.set('state', 'wrong\0');

    const response = await sso.openCallback(callbackUrl);

    expect(response).toMatchObject({ status: 400, location: null });
    expect(response.text).toContain('Your company account could not be verified');
  });

  test('a replayed callback is refused', async ({ sso, alice }) => {
    const callbackUrl = await sso.getCallbackUrl(alice.email);

    expect(await countStatuses(3, () => sso.openCallback(callbackUrl))).toEqual({ 303: 1, 400: 2 });
  });

  test('a callback after 15 minutes is refused', async ({ server, sso, alice }) => {
    const callbackUrl = await sso.getCallbackUrl(alice.email);

    server.clock.advance(milliseconds({ minutes: 15 }));

    expect((await sso.openCallback(callbackUrl)).status).toBe(400);
  });

  test("the provider's code for one request is refused in another", async ({ sso, alice }) => {
    const firstUrl = await sso.getCallbackUrl(alice.email);
    const secondUrl = await sso.getCallbackUrl(alice.email);
    secondUrl.searchParams.set('code', firstUrl.searchParams.get('code'));

    expect((await sso.openCallback(secondUrl)).query.error).toBe('access_denied');
  });

  test('an ID token with another nonce is refused', async ({ sso, alice }) => {
    const authUrl = new URL((await sso.startSignIn(alice.email)).body.authUrl);
    authUrl.searchParams.set('nonce', 'another-nonce');

    const { query } = await sso.openCallback(await sso.submitLogin(authUrl.href, alice.email));

    expect(query.error).toBe('access_denied');
  });

  test("the provider's refusal reaches the app as an error with its state", async ({
    sso,
    alice,
  }) => {
    const { body } = await sso.startSignIn(alice.email);

    const { query } = await sso.openCallback(await submitProviderLogin(body.authUrl, { deny: '' }));

    expect(query).toEqual({ error: 'access_denied', state: sso.state });
  });

  test('switching SSO off refuses a pending sign-in', async ({ sso, ssoSettings, alice }) => {
    const callbackUrl = await sso.getCallbackUrl(alice.email);

    await ssoSettings.disableSso(alice.orgId);

    expect((await sso.openCallback(callbackUrl)).query.error).toBe('access_denied');
  });

  test('another instance can take the callback', async ({ server, sso, alice, onTestFinished }) => {
    const secondServer = await startTestServer({
      databaseUrl: server.settings.databaseUrl,
      environment: { PUBLIC_URL: server.settings.publicUrl },
      clock: server.clock,
    });
    onTestFinished(secondServer.stop);

    const { query } = await sso.openCallback(await sso.getCallbackUrl(alice.email), secondServer);

    expect((await sso.exchangeCode(query.code)).status).toBe(200);
  });

  test('expired requests and codes are deleted', async ({ server, sso, alice }) => {
    await sso.startSignIn(alice.email);
    await sso.getRedirectQuery(alice.email);
    server.clock.advance(milliseconds({ minutes: 16 }));

    await server.runScheduledJob('delete_expired_sso_requests');
    await server.runScheduledJob('delete_expired_sso_codes');

    expect(await server.dataSource.sql`SELECT * FROM sso_requests`).toEqual([]);
    expect(await server.dataSource.sql`SELECT * FROM sso_codes`).toEqual([]);
  });
});

describe('for the portal', () => {
  async function signInToPortal(server, sso, { email }) {
    const service = server.app.get(SsoSignInService);
    const request = await service.startPortalSignIn({ email, ipAddress: '127.0.0.1' });
    const { query } = await sso.openCallback(await sso.submitLogin(request.authUrl, email));
    return service.signInToPortal({ code: query.code, codeVerifier: request.codeVerifier });
  }

  test('an admin gets a token', async ({ server, sso, auth, admin }) => {
    const tokens = await signInToPortal(server, sso, admin);

    expect((await auth.getProfile(tokens)).body.id).toBe(admin.id);
  });

  test('any other member is refused', async ({ server, sso, alice }) => {
    await expect(signInToPortal(server, sso, alice)).rejects.toMatchObject({ code: 'admin_only' });
  });
});
