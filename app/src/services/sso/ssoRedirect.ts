import { APP_SCHEME, SSO_REDIRECT_PATH } from '@upwell/contract';

export const SSO_REDIRECT_URI = `${APP_SCHEME}://${SSO_REDIRECT_PATH}`;

/** Phones have no callback page: the system browser hands the redirect to the running app. */
export function completeSsoCallback(): boolean {
  return false;
}
