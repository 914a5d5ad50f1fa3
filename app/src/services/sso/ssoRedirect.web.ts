import { SSO_REDIRECT_PATH } from '@upwell/contract';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { WEB_BASE_PATH } from '../webBasePath';

const CALLBACK_PATH = `${WEB_BASE_PATH}/${SSO_REDIRECT_PATH}`;

export const SSO_REDIRECT_URI = location.origin + CALLBACK_PATH;

/**
 * On the callback page, hands the redirect to the window that opened the popup and removes the
 * code from the URL. Returns whether a window was waiting, which then closes this one.
 */
export function completeSsoCallback(): boolean {
  if (location.pathname !== CALLBACK_PATH) return false;
  const { type } = maybeCompleteAuthSession();
  history.replaceState(null, '', `${WEB_BASE_PATH}/`);
  return type === 'success';
}
