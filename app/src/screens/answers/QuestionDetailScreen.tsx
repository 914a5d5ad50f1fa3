import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerList, type AnswerListHandle } from '../../components/answerList/AnswerList';
import { QuestionDetailFooter } from '../../components/answerList/QuestionDetailFooter';
import { QuestionDetailHeader } from '../../components/answerList/QuestionDetailHeader';
import { DetailHeader, ErrorState, LoadingState, Notice, Screen } from '../../components/common';
import { QuickVoteOffer } from '../../components/quickVote/QuickVoteOffer';
import { useHasUnpostedAnswer } from '../../hooks/answers/useHasUnpostedAnswer';
import { useIsQuestionOpen } from '../../hooks/answers/useIsQuestionOpen';
import { useQuickVoteOffer } from '../../hooks/answers/useQuickVoteOffer';
import { useQuestion } from '../../hooks/data';
import type { RootScreenProps } from '../../navigation/types';

export function QuestionDetailScreen({ navigation, route }: RootScreenProps<'QuestionDetail'>) {
  const { questionId } = route.params;
  const { t } = useTranslation('answers');
  const { data: question, failure, refetch } = useQuestion(questionId);
  const isOpen = useIsQuestionOpen(question);
  const quickVoteCount = useQuickVoteOffer(questionId, isOpen);
  const hasUnpostedAnswer = useHasUnpostedAnswer(questionId, isOpen);
  const [hasPosted, setHasPosted] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<AnswerListHandle>(null);

  const refreshScreen = useCallback(async () => {
    setIsRefreshing(true);
    await Promise.all([refetch(), listRef.current?.refresh()]);
    setIsRefreshing(false);
  }, [refetch]);

  const unpostedNotice = hasUnpostedAnswer && (
    <Notice
      icon="text-box-outline"
      tone="warning"
      title={t('detail.unposted')}
      message={t('detail.unpostedHint')}
      onPress={() => navigation.navigate('ComposeAnswer', { questionId })}
    />
  );

  if (!question) {
    return (
      <Screen
        isScrollable
        header={<DetailHeader title={t('detail.title')} />}
        footer={failure && unpostedNotice}
      >
        {failure ? <ErrorState code={failure.code} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }

  const sharedProps = { question, isOpen, isRefreshing, onRefresh: refreshScreen };
  const offerAfterPosting = hasPosted && quickVoteCount !== undefined && (
    <QuickVoteOffer questionId={questionId} count={quickVoteCount} isAfterPosting />
  );

  return (
    <Screen
      header={<QuestionDetailHeader {...sharedProps} />}
      footer={
        <>
          {unpostedNotice || offerAfterPosting}
          <QuestionDetailFooter question={question} isOpen={isOpen} />
        </>
      }
    >
      <AnswerList
        {...sharedProps}
        ref={listRef}
        quickVoteCount={quickVoteCount}
        onAnswerPosted={() => setHasPosted(true)}
      />
    </Screen>
  );
}
