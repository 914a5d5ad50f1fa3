import { SsoSettingsService, SsoSignInService, type UpwellServer } from '@upwell/server';
import { submitProviderLogin } from './login-client.js';
import { LOCAL_CLIENT } from './provider-account.js';

interface LocalSsoOptions {
  issuer: string;
  admin: { id: string; orgId: string; email: string };
  /** The admin's password at the provider. */
  password: string;
}

/** Takes the operator's and the admin's steps, including the test sign-in, on a listening server. */
export async function enableLocalSso(
  app: UpwellServer['app'],
  { issuer, admin, password }: LocalSsoOptions,
): Promise<void> {
  const settings = app.get(SsoSettingsService);
  await settings.approveIssuer(admin.orgId, issuer);
  await settings.saveSettings(admin.orgId, { issuer, ...LOCAL_CLIENT, createsMembers: false });

  const authUrl = await app.get(SsoSignInService).startTestSignIn(admin);
  const callbackUrl = await submitProviderLogin(authUrl, { username: admin.email, password });
  await fetch(callbackUrl, { redirect: 'manual' });
  await settings.enableSso(admin.orgId);
}
