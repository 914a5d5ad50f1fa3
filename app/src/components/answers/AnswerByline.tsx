import { isolateText } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../i18n';
import type { AnswerView } from '../../store';
import { AppText } from '../common';

/** With less room than this beside the badges, the byline takes a line of its own. */
const MIN_WIDTH = 76;

interface AnswerBylineProps {
  answer: AnswerView;
  isAnonymous: boolean;
}

/** "Anonymous (you) · 3 h · edited" */
export function AnswerByline({ answer, isAnonymous }: AnswerBylineProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const name = isAnonymous ? t('anonymous') : isolateText(answer.authorLabel);
  const age = formatAge(answer.createdAt, useNow()).replaceAll(' ', '\u00A0');
  const parts = [answer.isMine ? `${name} ${t('you')}` : name, age];
  if (answer.editedAt) parts.push(t('edited'));

  return (
    <AppText
      variant="caption"
      color="muted"
      className="flex-1 text-left"
      style={{ minWidth: MIN_WIDTH * fontScale }}
    >
      {parts.join(' · ')}
    </AppText>
  );
}
