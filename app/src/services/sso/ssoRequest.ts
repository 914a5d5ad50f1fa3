import { ApiError, APP_SCHEME, type StartSignInRequest } from '@upwell/contract';
import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import type { SignInGrant } from '../api/api';
import { SSO_REDIRECT_URI } from './ssoRedirect';

export interface SsoRequest {
  startParameters: Omit<StartSignInRequest, 'email'>;
  /** Opens the company's page. Rejects with `unauthenticated` if it returns without a valid code. */
  requestGrant: (authUrl: string) => Promise<SignInGrant | 'cancelled' | 'blocked'>;
}

function isPopupBlockedError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WEB_BROWSER_BLOCKED';
}

/** The app-to-server leg of SSO, with its own PKCE verifier and state. */
export async function createSsoRequest(): Promise<SsoRequest> {
  const request = new AuthRequest({
    clientId: APP_SCHEME,
    redirectUri: SSO_REDIRECT_URI,
    state: randomUUID(),
  });
  const { redirectUri, codeChallenge, state } = await request.getAuthRequestConfigAsync();

  return {
    startParameters: { redirectUri, codeChallenge, state },
    async requestGrant(authUrl) {
      try {
        const result = await request.promptAsync({}, { url: authUrl });
        if (result.type !== 'success' && result.type !== 'error') return 'cancelled';
        const { code } = result.params;
        const { codeVerifier } = request;
        if (result.type === 'error' || !code || !codeVerifier)
          throw new ApiError('unauthenticated');
        return { grant: 'sso', code, codeVerifier };
      } catch (error) {
        if (isPopupBlockedError(error)) return 'blocked';
        throw error;
      }
    },
  };
}
