import { useNavigation } from '@react-navigation/native';
import type { Question } from '@upwell/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../common';

interface QuestionDetailFooterProps {
  question: Question;
  isOpen: boolean;
}

/** The screen's main action. */
export const QuestionDetailFooter = memo(function QuestionDetailFooter({
  question,
  isOpen,
}: QuestionDetailFooterProps) {
  const { t } = useTranslation('answers');
  const navigation = useNavigation();
  const params = { questionId: question.id };

  if (isOpen) {
    return (
      <Button
        icon="pencil-outline"
        label={t(question.anonymous ? 'detail.answerAnonymously' : 'detail.answer')}
        onPress={() => navigation.navigate('ComposeAnswer', params)}
      />
    );
  }
  return (
    <>
      <AppText role="status" variant="caption" color="muted" className="text-center">
        {t('detail.closed')}
      </AppText>
      <Button
        icon="chart-bar"
        label={t('detail.seeResults')}
        onPress={() => navigation.navigate('Dashboard', params)}
      />
    </>
  );
});
