import { type Question, SMALL_AUDIENCE_THRESHOLD } from '@upwell/contract';
import { formatNumber, i18n } from '../../i18n';
import { useOverlay } from '../common';

export function hasSmallAnonymousAudience({ anonymous, activeInviteeCount }: Question): boolean {
  return anonymous && activeInviteeCount < SMALL_AUDIENCE_THRESHOLD;
}

/** "Anonymous among 42 people" */
export function formatAudienceSize({ activeInviteeCount: count }: Question): string {
  return i18n.t('answers:anonymity.audienceSize', { count, amount: formatNumber(count) });
}

/** The returned function resolves to whether to post. It asks only in a small anonymous audience. */
export function useSmallAudienceConfirmation(): (question: Question) => Promise<boolean> {
  const { requestConfirmation } = useOverlay();

  return async function confirmSmallAudience(question) {
    if (!hasSmallAnonymousAudience(question)) return true;
    return requestConfirmation({
      icon: 'incognito',
      title: formatAudienceSize(question),
      message: i18n.t('answers:anonymity.smallAudience'),
      confirmLabel: i18n.t('answers:anonymity.confirm'),
    });
  };
}
