// Rules that depend on a vendor's issuer URL are tested as functions, so no vendor is contacted.
import { describe, expect } from 'vitest';
import { normalizeIssuer } from '../../src/sso/issuers.js';
import { readIdentity } from '../../src/sso/provider-claims.js';
import { SsoError } from '../../src/sso/sso-error.js';
import { startTestProvider } from '../support/sso.js';
import { test } from './sso-test.js';

const PUBLIC_URL = 'https://upwell.example';

describe('issuers', () => {
  test.for([
    'id.example',
    'http://id.example',
    'file:///issuer',
    'https://user:password@id.example',
    'https://id.example?tenant=1',
    'https://id.example/.well-known/openid-configuration',
  ])('%s is refused', issuer => {
    expect(() => normalizeIssuer(issuer, PUBLIC_URL)).toThrow(new SsoError('invalid_issuer'));
  });

  test.for([
    [' https://ID.example/ ', 'https://id.example'],
    ['https://id.example/realms/Staff', 'https://id.example/realms/Staff'],
  ])('"%s" is stored as %s', ([issuer, expected]) => {
    expect(normalizeIssuer(issuer, PUBLIC_URL)).toBe(expected);
  });
});

test('an ID token with an invalid signature is refused', async ({
  server,
  sso,
  admin,
  onTestFinished,
}) => {
  const provider = await startTestProvider(server);
  onTestFinished(provider.close);
  await provider.enableSso(admin);
  provider.oidcProvider.use(async (context, next) => {
    await next();
    if (context.oidc?.route !== 'token') return;
    const [header, payload] = context.body.id_token.split('.');
    context.body.id_token = [header, payload, Buffer.alloc(256).toString('base64url')].join('.');
  });

  expect(await sso.signIn(admin.email)).toEqual({ refusal: 'exchange_failed' });
});

describe('Entra ID', () => {
  const getIssuer = tenant => `https://login.microsoftonline.com/${tenant}/v2.0`;

  test.for(['common', 'organizations', 'consumers', '9188040d-6c67-4c5b-b112-36a304b66dad'])(
    'the shared issuer %s is refused',
    tenant => {
      expect(() => normalizeIssuer(getIssuer(tenant), PUBLIC_URL)).toThrow(
        new SsoError('multi_tenant_issuer'),
      );
    },
  );

  test("a tenant's own issuer is accepted", () => {
    const issuer = getIssuer('aaaabbbb-0000-cccc-1111-dddd2222eeee');

    expect(normalizeIssuer(issuer, PUBLIC_URL)).toBe(issuer);
  });

  test('an ID token without email_verified is accepted', async ({
    server,
    sso,
    admin,
    alice,
    onTestFinished,
  }) => {
    const provider = await startTestProvider(server, { hasClaimsInIdToken: true });
    onTestFinished(provider.close);
    await provider.enableSso(admin);
    provider.addAccount(alice.email, { email_verified: undefined });

    expect(await sso.signIn(alice.email)).toMatchObject({ id: alice.id });
  });

  test('a linked subject stays the same member when its email changes or is absent', async ({
    provider,
    sso,
    admin,
    alice,
    bob,
  }) => {
    await provider.enableSso(admin);
    const { claims } = provider.addAccount(alice.email);
    await sso.signIn(alice.email);

    for (const email of [bob.email, undefined]) {
      claims.email = email;
      expect(await sso.signIn(alice.email)).toMatchObject({ id: alice.id });
    }
  });

  test('a first sign-in without email is refused', async ({ provider, sso, admin, alice }) => {
    await provider.enableSso(admin);
    provider.addAccount(alice.email, { email: undefined });

    expect(await sso.signIn(alice.email)).toEqual({ refusal: 'email_missing' });
  });
});

describe('Google', () => {
  function readGoogleIdentity(hostedDomain) {
    const claims = { sub: '1', email: 'b@example.com', email_verified: true, hd: hostedDomain };
    return readIdentity(claims, 'https://accounts.google.com', ['example.org', 'example.com']);
  }

  test("an hd among the organization's domains is accepted", () => {
    expect(readGoogleIdentity('example.com')).toEqual({ subject: '1', email: 'b@example.com' });
  });

  test.for([undefined, 'foreign.example'])('hd = %s is refused', hostedDomain => {
    expect(() => readGoogleIdentity(hostedDomain)).toThrow(new SsoError('foreign_domain'));
  });
});

describe('Okta', () => {
  test('claims that the ID token omits come from userinfo', async ({ provider, sso, admin }) => {
    await provider.enableSso(admin);

    expect(await sso.signIn(admin.email)).toMatchObject({ id: admin.id });
  });

  test('userinfo for another subject is refused', async ({
    server,
    sso,
    admin,
    onTestFinished,
  }) => {
    const provider = await startTestProvider(server);
    onTestFinished(provider.close);
    await provider.enableSso(admin);
    provider.oidcProvider.use(async (context, next) => {
      await next();
      if (context.oidc?.route === 'userinfo') context.body.sub = 'another-subject';
    });

    expect(await sso.signIn(admin.email)).toEqual({ refusal: 'exchange_failed' });
  });
});

describe('Keycloak', () => {
  test.for([false, 'false'])(
    'email_verified = %j is refused',
    async (value, { provider, sso, admin, alice }) => {
      await provider.enableSso(admin);
      provider.addAccount(alice.email, { email_verified: value });

      expect(await sso.signIn(alice.email)).toEqual({ refusal: 'email_unverified' });
    },
  );
});
