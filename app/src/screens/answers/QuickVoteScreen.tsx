import type { VoteValue } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { playVoteHaptic } from '../../components/answers/playVoteHaptic';
import {
  AppText,
  Button,
  DetailHeader,
  EmptyState,
  ErrorState,
  LoadingState,
  ProgressStrip,
  Screen,
  UserText,
} from '../../components/common';
import { QuickVoteStack } from '../../components/quickVote/QuickVoteStack';
import { QuickVoteSummary } from '../../components/quickVote/QuickVoteSummary';
import { useArrowKeys } from '../../components/quickVote/useArrowKeys';
import { VerdictButtons } from '../../components/quickVote/VerdictButtons';
import { useIsQuestionOpen } from '../../hooks/answers/useIsQuestionOpen';
import { useQuickVote } from '../../hooks/answers/useQuickVote';
import { useQuestion } from '../../hooks/data';
import { translateError } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { answerSortChosen, useAppDispatch } from '../../store';

export function QuickVoteScreen({ navigation, route }: RootScreenProps<'QuickVote'>) {
  const { questionId } = route.params;
  const { t } = useTranslation('answers');
  const dispatch = useAppDispatch();
  const { data: question, ...questionQuery } = useQuestion(questionId);
  const isOpen = useIsQuestionOpen(question);
  const { currentAnswer, verdicts, total, recordVerdict, undoVerdict, ...batch } =
    useQuickVote(questionId);

  function castVerdict(value: VoteValue) {
    recordVerdict(value);
    playVoteHaptic();
  }

  function showRanking() {
    dispatch(answerSortChosen('popular'));
    navigation.popTo('QuestionDetail', { questionId });
  }

  useArrowKeys(
    isOpen
      ? {
          ArrowUp: () => castVerdict(1),
          ArrowDown: () => castVerdict(-1),
          ArrowRight: () => castVerdict(0),
          ArrowLeft: undoVerdict,
        }
      : {},
  );

  const undoButton = (
    <Button
      label={t('quickVote.undo')}
      icon="undo"
      variant="text"
      size="small"
      className="self-center"
      onPress={undoVerdict}
    />
  );

  if (question && isOpen && currentAnswer) {
    const current = verdicts.length + 1;
    const progress = t('quickVote.progress', { current, total });
    return (
      <Screen
        header={
          <DetailHeader title={t('quickVote.title')} subtitle={progress} backVariant="close">
            <ProgressStrip label={progress} current={current} total={total} />
          </DetailHeader>
        }
        footer={<VerdictButtons onVerdict={castVerdict} />}
      >
        <View className="flex-1 gap-3 overflow-hidden px-gutter pt-gutter">
          <UserText
            weight="semibold"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {question.title}
          </UserText>
          <QuickVoteStack
            answer={currentAnswer}
            lastVerdict={verdicts.at(-1)}
            hasMore={current < total}
            isAnonymous={question.anonymous}
            onVerdict={castVerdict}
          />
          <View className="-mt-1.5 mb-1 min-h-target justify-center">
            {verdicts.length > 0 ? (
              undoButton
            ) : (
              <AppText variant="caption" color="muted" className="text-center">
                {t(Platform.OS === 'web' ? 'quickVote.keyHint' : 'quickVote.swipeHint')}
              </AppText>
            )}
          </View>
        </View>
      </Screen>
    );
  }

  function renderOutcome() {
    if (question && !isOpen)
      return <EmptyState icon="lock-outline" title={translateError('question_closed')} />;
    if (!question || !batch.isLoaded) {
      const failure = question ? batch.failure : questionQuery.failure;
      const retry = () => Promise.all([questionQuery.refetch(), batch.refetch()]);
      return failure ? (
        <ErrorState code={failure.code} onRetry={retry} />
      ) : (
        <LoadingState cardCount={1} />
      );
    }
    if (total === 0)
      return (
        <EmptyState
          icon="check-all"
          title={t('quickVote.empty')}
          message={t('quickVote.emptyHint')}
        />
      );
    return (
      <View className="grow justify-center gap-3 pb-10">
        <QuickVoteSummary verdicts={verdicts} />
        {undoButton}
      </View>
    );
  }

  return (
    <Screen
      isScrollable
      header={<DetailHeader title={t('quickVote.title')} backVariant="close" />}
      footer={
        question &&
        (batch.isLoaded || !isOpen) && (
          <Button label={t('quickVote.seeRanking')} icon="trophy-outline" onPress={showRanking} />
        )
      }
    >
      {renderOutcome()}
    </Screen>
  );
}
