import { LOCAL_CLIENT } from '@upwell/dev/identity-provider/provider-account';
import { SsoSettingsService } from '@upwell/server';
import { PROVIDER_PASSWORD, startTestProvider } from '@upwell/server/test-support/sso';
import { expectHeading, getLink, openPortal } from './support/portal.js';
import { getButton, getField } from './support/screens.js';
import { test as baseTest, expect } from './support/test.js';

const test = baseTest.extend({
  async provider({ server }, provide) {
    // Another site than the server's 127.0.0.1, so that SameSite applies as it does in production.
    const provider = await startTestProvider(server, { publicHost: 'localhost' });
    await provide(provider);
    await provider.close();
  },
});

async function searchMembers(page, query) {
  await page.getByRole('searchbox').fill(query);
  await getButton(page, 'Search').click();
}

async function signInAtProvider(page) {
  await page.getByLabel('Password').fill(PROVIDER_PASSWORD);
  await getButton(page, 'Sign in').click();
}

test.beforeEach(({ page, server, admin }) => openPortal(page, server, admin));

test('an admin adds, edits, deactivates and reactivates a member', async ({
  page,
  organization,
}) => {
  await getLink(page, 'Add member').click();
  await getField(page, 'Name').fill('Fay Fox');
  await getField(page, 'Work email').fill(`fay@${organization.domain}`);
  await getButton(page, 'Add member').click();
  await expectHeading(page, 'Fay Fox');

  await getField(page, 'Name').fill('Fay Fischer');
  await page.getByLabel('Role').selectOption('Admin');
  await getButton(page, 'Save changes').click();
  await expectHeading(page, 'Fay Fischer');

  await page.getByText('Deactivate', { exact: true }).click();
  await getButton(page, 'Yes, deactivate').click();
  await getLink(page, 'Back to members').click();
  await searchMembers(page, 'fischer');
  await getLink(page, /^Fay Fischer Admin Deactivated/).click();

  await getButton(page, 'Reactivate').click();
  await expectHeading(page, 'Access Active');
});

test('an admin creates, fills, renames and deletes a group', async ({ page }) => {
  await getLink(page, 'Groups').click();
  await getField(page, 'New group name').fill('Design');
  await getButton(page, 'Create group').click();

  await searchMembers(page, 'example');
  await getButton(page, 'Add Alice Archer').click();
  await getButton(page, 'Add Bob Baker').click();
  await getLink(page, 'Show the group’s members').click();
  await getButton(page, 'Remove Alice Archer').click();
  await expect(page.getByRole('listitem')).toHaveText([/Bob Baker/]);

  await getField(page, 'Group name').fill('Product design');
  await getButton(page, 'Rename group').click();
  await expectHeading(page, 'Product design');

  await page.getByText('Delete group').click();
  await getButton(page, 'Yes, delete').click();
  await expect(page.getByText('No groups yet')).toBeVisible();
});

test('an admin sets up SSO and then signs in with it', async ({
  page,
  server,
  provider,
  admin,
}) => {
  provider.addAccount(admin.email);
  await getLink(page, 'SSO').click();
  await expect(page.getByText(`${server.url}/auth/sso/callback`)).toBeVisible();
  await getField(page, 'Issuer').fill(provider.issuer);
  await getField(page, 'Client ID').fill(LOCAL_CLIENT.clientId);
  await getField(page, 'Client secret').fill(LOCAL_CLIENT.clientSecret);
  await getButton(page, 'Save settings').click();
  await expect(getButton(page, 'Test sign-in')).toBeDisabled();

  await server.app.get(SsoSettingsService).approveIssuer(admin.orgId, provider.issuer);
  await page.reload();
  await expect(getButton(page, 'Switch on')).toBeDisabled();
  await getButton(page, 'Test sign-in').click();
  await signInAtProvider(page);
  await getButton(page, 'Switch on').click();
  await expect(page.getByRole('status')).toHaveText('Single sign-on is now on.');

  await getButton(page, 'Sign out').click();
  await getField(page, 'Work email').fill(admin.email);
  await getButton(page, 'Continue').click();
  await signInAtProvider(page);
  await expectHeading(page, 'Members');
});
