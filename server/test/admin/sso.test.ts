import { expect } from 'vitest';
import { test } from './portal-client.js';

const SSO_FIELDS = {
  issuer: 'https://provider.invalid',
  clientId: 'upwell-client',
  clientSecret: 'the-client-secret',
  createsMembers: 'true',
};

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
