import { type Question, SMALL_AUDIENCE_THRESHOLD } from '@upwell/contract';
import { i18n } from '../../i18n';
import type { ConfirmationOptions } from '../common';

/** Returns `undefined` unless saving changes the anonymity of the posted `question`. */
export function getAnonymityConfirmation(
  question: Question | undefined,
  anonymous: boolean,
): ConfirmationOptions | undefined {
  if (!question || question.anonymous === anonymous) return undefined;
  const change = anonymous ? 'toAnonymous' : 'toNamed';
  return {
    icon: anonymous ? 'incognito' : 'account-outline',
    title: i18n.t(`questionForm:${change}.title`),
    message: i18n.t(`questionForm:${change}.message`),
    confirmLabel: i18n.t(`questionForm:${change}.confirm`),
  };
}

/** Returns `undefined` when `inviteeCount` is large enough for an anonymous question. */
export function getSmallAudienceConfirmation(
  inviteeCount: number,
): ConfirmationOptions | undefined {
  if (inviteeCount >= SMALL_AUDIENCE_THRESHOLD) return undefined;
  return {
    icon: 'incognito',
    title: i18n.t('questionForm:smallAudience.title', { count: inviteeCount }),
    message: i18n.t('questionForm:smallAudience.message'),
    confirmLabel: i18n.t('questionForm:smallAudience.confirm'),
  };
}
