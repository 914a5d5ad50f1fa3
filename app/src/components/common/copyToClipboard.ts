import { setStringAsync } from 'expo-clipboard';
import { i18n } from '../../i18n';
import { showToast } from './showToast';

/** Copies `text`, and reports the outcome in a toast. */
export async function copyToClipboard(text: string, successMessage: string): Promise<void> {
  if (await setStringAsync(text)) showToast(successMessage, { tone: 'success' });
  else showToast(i18n.t('answers:menu.copyFailed'), { tone: 'error' });
}
