import { APP_SCHEME, getQuestionPath } from '@upwell/contract';
import { Share } from 'react-native';
import { i18n } from '../../i18n';
import { copyToClipboard, showToast } from '../common';

export function copyQuestionLink(webAppUrl: string, questionId: string): Promise<void> {
  return copyToClipboard(
    webAppUrl + getQuestionPath(questionId),
    i18n.t('questions:menu.linkCopied'),
  );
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
