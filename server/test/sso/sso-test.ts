import { submitProviderLogin } from '@upwell/dev/identity-provider/login-client';
import { SsoSettingsService } from '@upwell/server';
import { hash, randomUUID } from 'node:crypto';
import { createHttpClient } from '../support/http-client.js';
import { createAuthClient, test as signInTest } from '../support/sign-in-test.js';
import { PROVIDER_PASSWORD, startTestProvider } from '../support/sso.js';

export const APP_REDIRECT_URI = 'com.upwell.app://sso-callback';

/** Takes the app's and the browser's steps. */
function createSsoClient(server) {
  const auth = createAuthClient(server);
  const codeVerifier = randomUUID() + randomUUID();
  const parameters = {
    redirectUri: APP_REDIRECT_URI,
    codeChallenge: hash('sha256', codeVerifier, 'base64url'),
    state: randomUUID(),
  };

  const startSignIn = (email, overrides) =>
    auth.post('/auth/start', { email, ...parameters, ...overrides });

  const submitLogin = (authUrl, username) =>
    submitProviderLogin(authUrl, { username, password: PROVIDER_PASSWORD });

  async function getCallbackUrl(email, username = email) {
    return submitLogin((await startSignIn(email)).body.authUrl, username);
  }

  /** `query` is that of the redirect, and empty if the response is not one. */
  async function openCallback({ pathname, search }, instance = server) {
    const response = await createHttpClient(instance.url).get(pathname + search);
    const location = response.headers.get('location');
    const query = location ? Object.fromEntries(new URL(location).searchParams) : {};
    return { ...response, location, query };
  }

  async function getRedirectQuery(email, username) {
    return (await openCallback(await getCallbackUrl(email, username))).query;
  }

  const exchangeCode = (code, overrides) =>
    auth.post('/auth/token', { grant: 'sso', code, codeVerifier, ...overrides });

  /** Resolves to the profile and tokens, or to the `refusal` reason that the server logged. */
  async function signIn(email, username) {
    const { code } = await getRedirectQuery(email, username);
    if (!code) return { refusal: JSON.parse(server.logLines.at(-1)).reason };
    const { body: tokens } = await exchangeCode(code);
    return { ...tokens, ...(await auth.getProfile(tokens)).body };
  }

  return {
    state: parameters.state,
    startSignIn,
    submitLogin,
    getCallbackUrl,
    openCallback,
    getRedirectQuery,
    exchangeCode,
    signIn,
  };
}

export const test = signInTest
  .extend('provider', { scope: 'file' }, async ({ server }, { onCleanup }) => {
    const provider = await startTestProvider(server);
    onCleanup(provider.close);
    return provider;
  })
  .extend('sso', ({ server }) => createSsoClient(server))
  .extend('ssoSettings', ({ server }) => server.app.get(SsoSettingsService));
