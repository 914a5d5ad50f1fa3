import { PROVIDER_PASSWORD, startTestProvider } from '@upwell/server/test-support/sso';
import { expectAccessible } from './support/accessibility.js';
import { test as baseTest, expect } from './support/test.js';

const FAILURE_MESSAGE = 'Your company account could not be verified';
const EMPTY_HOME_MESSAGE = 'No questions yet.';

const test = baseTest.extend({
  async provider({ server, admin }, provide) {
    const provider = await startTestProvider(server);
    await provider.enableSso(admin);
    await provide(provider);
    await provider.close();
  },
});

const getSsoButton = page => page.getByRole('button', { name: 'Continue with company SSO' });

async function openProviderPage(page, email) {
  await page.getByLabel('Work email').fill(email);
  const popup = page.waitForEvent('popup');
  await getSsoButton(page).click();
  return popup;
}

async function submitPassword(providerPage, password = PROVIDER_PASSWORD) {
  await providerPage.getByLabel('Password').fill(password);
  await providerPage.getByRole('button', { name: 'Sign in' }).click();
}

test("acceptance check 11: the company's SSO page opens, and success leads to Home", async ({
  openApp,
  provider,
  alice,
}) => {
  provider.addAccount(alice.email);
  const page = await openApp(null);

  const providerPage = await openProviderPage(page, alice.email);
  await expect(providerPage).toHaveURL(url => url.origin === provider.issuer);
  await expectAccessible(providerPage);
  await submitPassword(providerPage);

  await expect(page.getByText(EMPTY_HOME_MESSAGE)).toBeVisible();
});

test('after a refused account shows the failure, another account can sign in', async ({
  openApp,
  provider,
  organization,
  alice,
}) => {
  const unlistedAccount = provider.addAccount(`unlisted@${organization.domain}`);
  provider.addAccount(alice.email);
  const page = await openApp(null);

  await submitPassword(await openProviderPage(page, unlistedAccount.username));
  await expect(page.getByText(FAILURE_MESSAGE)).toBeVisible();

  await submitPassword(await openProviderPage(page, alice.email));
  await expect(page.getByText(EMPTY_HOME_MESSAGE)).toBeVisible();
});

test('a denial by the provider shows the failure', async ({ openApp, provider, alice }) => {
  provider.addAccount(alice.email);
  const page = await openApp(null);
  const providerPage = await openProviderPage(page, alice.email);
  await submitPassword(providerPage, 'wrong');
  await expect(providerPage.getByRole('alert')).toBeVisible();

  await providerPage.getByRole('button', { name: 'Deny access' }).click();

  await expect(page.getByText(FAILURE_MESSAGE)).toBeVisible();
});

test("closing the company's page returns to Sign-in without a message", async ({
  openApp,
  provider,
  alice,
}) => {
  provider.addAccount(alice.email);
  const page = await openApp(null);
  const providerPage = await openProviderPage(page, alice.email);
  await expect(getSsoButton(page)).toHaveAttribute('aria-busy', 'true');

  await providerPage.close();

  await expect(getSsoButton(page)).not.toHaveAttribute('aria-busy', 'true');
  await expect(page.getByLabel('Work email')).toHaveValue(alice.email);
  await expect(page.getByText(FAILURE_MESSAGE)).toBeHidden();
});
