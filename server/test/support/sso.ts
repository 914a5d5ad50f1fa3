import { enableLocalSso } from '@upwell/dev/identity-provider/enable-local-sso';
import { startIdentityProvider } from '@upwell/dev/identity-provider/identity-provider';
import { getProviderRedirectUri } from '@upwell/server';
import { randomUUID } from 'node:crypto';

export const PROVIDER_PASSWORD = 'password-at-the-provider';

/** Starts the local OpenID provider, with `server` as its client. */
export async function startTestProvider(server, options = {}) {
  const accounts = [];
  const provider = await startIdentityProvider({
    companyName: 'Example Company',
    accounts,
    redirectUri: getProviderRedirectUri(server.settings),
    ...options,
  });

  /** Takes precedence over an earlier account with the same `email`. */
  function addAccount(email, claims = {}) {
    const account = {
      username: email,
      password: PROVIDER_PASSWORD,
      claims: { sub: randomUUID(), email, email_verified: true, name: 'Pat Parker', ...claims },
    };
    accounts.unshift(account);
    return account;
  }

  /** Switches SSO on for the organization of `admin`, who gets an account at the provider. */
  function enableSso(admin) {
    const { password } = addAccount(admin.email);
    return enableLocalSso(server.app, { issuer: provider.issuer, admin, password });
  }

  return { ...provider, addAccount, enableSso };
}
