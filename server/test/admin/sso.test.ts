import { submitProviderLogin } from '@upwell/dev/identity-provider/login-client';
import { expect, onTestFinished } from 'vitest';
import { PROVIDER_PASSWORD, startTestProvider } from '../support/sso.js';
import { createPortalClient, test } from './portal-client.js';

const SSO_FIELDS = {
  issuer: 'https://provider.invalid',
  clientId: 'upwell-client',
  clientSecret: 'the-client-secret',
  createsMembers: 'true',
};

async function enableSso(server, admin) {
  const provider = await startTestProvider(server);
  onTestFinished(provider.close);
  await provider.enableSso(admin);
  return provider;
}

/** Signs in at the provider, and stops before the browser's return to the server. */
async function startSsoSignIn(server, { email }) {
  const visitor = createPortalClient(server);
  await visitor.openPage('/admin');
  const { headers } = await visitor.submitForm('/admin/sign-in', { email });
  const authUrl = headers.get('refresh').replace('0; url=', '');
  const credentials = { username: email, password: PROVIDER_PASSWORD };
  return { visitor, callbackUrl: await submitProviderLogin(authUrl, credentials) };
}

test('saved settings are shown again, except for the secret', async ({ portal }) => {
  const { html } = await portal.submitForm('/admin/sso', SSO_FIELDS);

  expect(html).toContain('value="upwell-client"');
  expect(html).toContain('<option value="true" selected>');
  expect(html).not.toContain(SSO_FIELDS.clientSecret);
});

test('an invalid issuer is reported under its field', async ({ portal }) => {
  const { html } = await portal.submitForm('/admin/sso', { ...SSO_FIELDS, issuer: 'okta' });

  expect(html).toMatch(/id="issuer-description" class="field-error".*Enter the issuer/);
});

test('SSO cannot be switched on before a test sign-in', async ({ portal }) => {
  await portal.submitForm('/admin/sso', SSO_FIELDS);

  const { status, html } = await portal.submitForm('/admin/sso/enable');

  expect(status).toBe(400);
  expect(html).toContain('Complete a test sign-in first.');
});

test('an admin switches SSO off', async ({ server, portal, admin }) => {
  await enableSso(server, admin);

  await portal.submitForm('/admin/sso/disable');

  expect((await admin.post('/auth/start', { email: admin.email })).body.mode).toBe('password');
});

test('SSO refuses a member who is not an admin', async ({ server, admin, alice }) => {
  const provider = await enableSso(server, admin);
  provider.addAccount(alice.email);
  const { visitor, callbackUrl } = await startSsoSignIn(server, alice);

  expect((await visitor.openPage(callbackUrl)).html).toContain('Only admins can do this');
  expect(visitor.cookies.has('upwell_portal_session')).toBe(false);
});

test("SSO refuses the callback of another browser's sign-in", async ({ server, admin }) => {
  await enableSso(server, admin);
  const { visitor } = await startSsoSignIn(server, admin);
  const { callbackUrl } = await startSsoSignIn(server, admin);

  expect((await visitor.openPage(callbackUrl)).html).toContain('could not be verified');
  expect(visitor.cookies.has('upwell_portal_session')).toBe(false);
});
