import { LOCAL_CLIENT } from '@upwell/dev/identity-provider/provider-account';
import { SsoSignInService } from '@upwell/server';
import { milliseconds } from 'date-fns/milliseconds';
import { describe, expect } from 'vitest';
import { getSsoErrorMessage, SsoError } from '../../src/sso/sso-error.js';
import { dumpTables, storePassword } from '../support/sign-in-test.js';
import { startTestProvider } from '../support/sso.js';
import { test as ssoTest } from './sso-test.js';

const test = ssoTest.extend('setup', ({ server, provider, sso, ssoSettings, admin }) => {
  const defaults = { issuer: provider.issuer, ...LOCAL_CLIENT, createsMembers: false };
  const startTest = () => server.app.get(SsoSignInService).startTestSignIn(admin);
  return {
    startTest,
    saveSettings: overrides => ssoSettings.saveSettings(admin.orgId, { ...defaults, ...overrides }),
    /** Resolves to the connection, with the result of the test sign-in. */
    async completeTest(email = admin.email) {
      provider.addAccount(email);
      await ssoSettings.approveIssuer(admin.orgId, provider.issuer);
      await sso.openCallback(await sso.submitLogin(await startTest(), email));
      return (await ssoSettings.getSettings(admin.orgId)).connection;
    },
  };
});

describe('saving', () => {
  test('settings are returned without the secret', async ({
    server,
    provider,
    setup,
    ssoSettings,
    admin,
  }) => {
    await setup.saveSettings();

    expect(await ssoSettings.getSettings(admin.orgId)).toEqual({
      isEnabled: false,
      redirectUri: `${server.url}/auth/sso/callback`,
      connection: {
        issuer: provider.issuer,
        clientId: LOCAL_CLIENT.clientId,
        createsMembers: false,
        isIssuerApproved: false,
        hasPassedTest: false,
        testFailure: null,
      },
    });
  });

  test('the secret is not stored in clear', async ({ server, setup }) => {
    await setup.saveSettings();

    expect(await dumpTables(server, 'sso_connections')).not.toContain(LOCAL_CLIENT.clientSecret);
  });

  test('the stored secret is not carried over to another issuer', async ({ provider, setup }) => {
    await setup.saveSettings();

    await expect(
      setup.saveSettings({ issuer: `${provider.issuer}/other`, clientSecret: '' }),
    ).rejects.toThrow(new SsoError('secret_required'));
  });

  test('credentials cannot change while SSO is on', async ({ provider, setup, admin }) => {
    await provider.enableSso(admin);

    await expect(setup.saveSettings({ clientSecret: 'new' })).rejects.toThrow(
      new SsoError('sso_enabled'),
    );
  });
});

describe('the test sign-in', () => {
  test('does not contact an issuer that is approved for another organization only', async ({
    server,
    setup,
    ssoSettings,
    outsider,
    onTestFinished,
  }) => {
    const { issuer, oidcProvider, close } = await startTestProvider(server);
    onTestFinished(close);
    const requestedPaths = [];
    oidcProvider.use((context, next) => {
      requestedPaths.push(context.path);
      return next();
    });
    await ssoSettings.approveIssuer(outsider.orgId, issuer);
    await setup.saveSettings({ issuer });

    await expect(setup.startTest()).rejects.toThrow(new SsoError('issuer_not_approved'));
    expect(requestedPaths).toEqual([]);
  });

  test('has to pass before SSO is switched on', async ({ setup, ssoSettings, admin }) => {
    await setup.saveSettings();
    await expect(ssoSettings.enableSso(admin.orgId)).rejects.toThrow(new SsoError('test_required'));

    await setup.completeTest();
    await ssoSettings.enableSso(admin.orgId);

    expect((await ssoSettings.getSettings(admin.orgId)).isEnabled).toBe(true);
  });

  test('fails with a wrong secret', async ({ setup }) => {
    await setup.saveSettings({ clientSecret: 'wrong' });

    expect(await setup.completeTest()).toMatchObject({
      hasPassedTest: false,
      testFailure: getSsoErrorMessage('exchange_failed'),
    });
  });

  test("fails with another member's account", async ({ setup, alice }) => {
    await setup.saveSettings();

    const { testFailure } = await setup.completeTest(alice.email);

    expect(testFailure).toBe(getSsoErrorMessage('wrong_test_account'));
  });

  test('does not count for credentials that were saved later', async ({
    setup,
    ssoSettings,
    admin,
  }) => {
    await setup.saveSettings();
    await setup.completeTest();

    await setup.saveSettings({ clientSecret: 'untested' });

    await expect(ssoSettings.enableSso(admin.orgId)).rejects.toThrow(new SsoError('test_required'));
  });
});

describe('with SSO on', () => {
  test('passwords are refused until it is switched off', async ({
    server,
    provider,
    ssoSettings,
    auth,
    admin,
  }) => {
    await storePassword(server, admin);

    await provider.enableSso(admin);
    expect((await auth.signIn(admin.email)).status).toBe(401);

    await ssoSettings.disableSso(admin.orgId);
    expect((await auth.signIn(admin.email)).status).toBe(200);
  });

  test('no code is mailed', async ({ provider, auth, admin }) => {
    await provider.enableSso(admin);

    expect(await auth.receiveCode(admin.email)).toBeUndefined();
  });

  test('a code that was mailed earlier is refused', async ({ provider, auth, admin }) => {
    const code = await auth.receiveCode(admin.email);

    await provider.enableSso(admin);

    expect((await auth.setPassword(admin.email, code)).status).toBe(400);
  });

  test("the organization's password sessions end within seven days", async ({
    server,
    provider,
    auth,
    admin,
    outsider,
  }) => {
    await provider.enableSso(admin);

    server.clock.advance(milliseconds({ days: 7 }));

    expect((await auth.refreshTokens(admin)).status).toBe(401);
    expect((await auth.refreshTokens(outsider)).status).toBe(200);
  });

  test('an unreachable provider gives the general failure', async ({ server, sso, admin }) => {
    const provider = await startTestProvider(server);
    await provider.enableSso(admin);
    await provider.close();
    server.clock.advance(milliseconds({ hours: 1 }));

    expect((await sso.startSignIn(admin.email)).body.code).toBe('unauthenticated');
  });
});
