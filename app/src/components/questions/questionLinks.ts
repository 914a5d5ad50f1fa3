import { APP_SCHEME, getQuestionPath } from '@upwell/contract';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { i18n } from '../../i18n';
import { showToast } from '../common';

export async function copyQuestionLink(webAppUrl: string, questionId: string): Promise<void> {
  const isCopied = await setStringAsync(webAppUrl + getQuestionPath(questionId));
  if (isCopied) showToast(i18n.t('questions:menu.linkCopied'), { tone: 'success' });
  else showToast(i18n.t('questions:menu.copyFailed'), { tone: 'error' });
}

/** The message omits the title, because its readers may not be invited. */
export async function shareQuestionLink(webAppUrl: string, questionId: string): Promise<void> {
  const path = getQuestionPath(questionId);
  const message = i18n.t('questions:menu.shareMessage', {
    webUrl: webAppUrl + path,
    appUrl: `${APP_SCHEME}://${path}`,
  });
  try {
    await Share.share({ message });
  } catch (error) {
    const isCancelled = error instanceof Error && error.name === 'AbortError';
    if (!isCancelled) showToast(i18n.t('questions:menu.shareFailed'), { tone: 'error' });
  }
}
