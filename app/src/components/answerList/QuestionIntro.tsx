import type { Question } from '@upwell/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { QuestionSummaryCard } from '../questions/QuestionSummaryCard';
import { QuickVoteOffer } from '../quickVote/QuickVoteOffer';

interface QuestionIntroProps {
  question: Question;
  quickVoteCount: number | undefined;
}

export const QuestionIntro = memo(function QuestionIntro({
  question,
  quickVoteCount,
}: QuestionIntroProps) {
  return (
    <View className="gap-3 px-gutter pb-1.5 pt-gutter">
      <QuestionSummaryCard question={question} />
      {quickVoteCount !== undefined && (
        <QuickVoteOffer questionId={question.id} count={quickVoteCount} />
      )}
    </View>
  );
});
