import { useNavigation } from '@react-navigation/native';
import type { Question } from '@upwell/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { translateError } from '../../i18n';
import { DetailHeader, IconButton, RefreshButton, showToast } from '../common';
import { getClosingStatus } from '../questions/closingStatus';
import { QuestionMenu } from '../questions/QuestionMenu';

interface QuestionDetailHeaderProps {
  question: Question;
  isOpen: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export const QuestionDetailHeader = memo(function QuestionDetailHeader({
  question,
  isOpen,
  ...refreshProps
}: QuestionDetailHeaderProps) {
  const { t } = useTranslation('answers');
  const navigation = useNavigation();
  const closingStatus = getClosingStatus(
    { ...question, status: isOpen ? 'open' : 'closed' },
    useNow(),
  );
  const notReadyMessage = translateError('results_not_ready');

  const resultsButton =
    question.isMine || !isOpen ? (
      <IconButton
        icon="chart-bar"
        label={t('detail.results')}
        onPress={() => navigation.navigate('Dashboard', { questionId: question.id })}
      />
    ) : (
      <IconButton
        icon="chart-bar"
        label={notReadyMessage}
        onPress={() => showToast(notReadyMessage)}
      />
    );

  return (
    <DetailHeader
      title={t('detail.title')}
      subtitle={closingStatus.label}
      actions={
        <>
          <RefreshButton {...refreshProps} />
          {resultsButton}
          <QuestionMenu question={question} />
        </>
      }
    />
  );
});
