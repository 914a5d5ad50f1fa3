import { isolateText, type Question } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n';
import { selectProfile, useAppSelector } from '../../store';
import { Notice } from '../common';
import { formatAudienceSize, hasSmallAnonymousAudience } from './anonymity';

interface AnonymityNoticeProps {
  question: Question;
}

/** Tells a writer whether their name is shown, and to how many people. */
export function AnonymityNotice({ question }: AnonymityNoticeProps) {
  const { t } = useTranslation('answers');
  const displayName = useAppSelector(state => selectProfile(state)?.displayName ?? '');
  const count = question.activeInviteeCount;

  if (!question.anonymous) {
    return (
      <Notice
        icon="account-outline"
        title={t('anonymity.named', { name: isolateText(displayName) })}
        message={t('anonymity.namedAudience', { count, amount: formatNumber(count) })}
      />
    );
  }
  const isSmall = hasSmallAnonymousAudience(question);
  return (
    <Notice
      icon="incognito"
      tone={isSmall ? 'warning' : 'accent'}
      title={formatAudienceSize(question)}
      message={t(isSmall ? 'anonymity.smallAudience' : 'anonymity.hidden')}
    />
  );
}
