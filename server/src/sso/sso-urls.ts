import {
  ApiError,
  APP_SCHEME,
  SSO_PROVIDER_CALLBACK_PATH,
  SSO_REDIRECT_PATH,
} from '@upwell/contract';
import type { Settings } from '../core/settings.js';
import type { ClientRequest } from '../database/entities/sso-request.entity.js';

const S256_CHALLENGE = /^[\w-]{43}$/;

/** The one redirect URI that admins register at their provider. */
export function getProviderRedirectUri(settings: Settings): string {
  return settings.publicUrl + SSO_PROVIDER_CALLBACK_PATH;
}

export function getPortalRedirectUri(settings: Settings): string {
  return `${settings.publicUrl}/admin/sso/callback`;
}

export function getTestReturnUrl(settings: Settings): string {
  return `${settings.publicUrl}/admin/sso`;
}

/** `redirectUri` has to match the allow-list exactly, since it receives the sign-in's code. */
export function parseClientRequest(
  { redirectUri, codeChallenge, state }: Partial<ClientRequest>,
  settings: Settings,
): ClientRequest {
  const allowedRedirectUris = [
    `${APP_SCHEME}://${SSO_REDIRECT_PATH}`,
    settings.webAppUrl + SSO_REDIRECT_PATH,
    getPortalRedirectUri(settings),
  ];
  if (!redirectUri || !allowedRedirectUris.includes(redirectUri)) {
    throw ApiError.forFields({ redirectUri: { code: 'invalid' } });
  }
  if (!codeChallenge || !S256_CHALLENGE.test(codeChallenge)) {
    throw ApiError.forFields({ codeChallenge: { code: 'invalid' } });
  }
  if (!state) throw ApiError.forFields({ state: { code: 'required' } });
  return { redirectUri, codeChallenge, state };
}

export function buildClientRedirectUrl(
  { redirectUri, state }: ClientRequest,
  result: { code: string } | { error: string },
): string {
  return `${redirectUri}?${new URLSearchParams({ ...result, state })}`;
}
