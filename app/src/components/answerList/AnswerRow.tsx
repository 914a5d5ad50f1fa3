import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isNewAnswer } from '../../hooks/answers/isNewAnswer';
import { useCachedAnswer } from '../../hooks/data';
import { AnswerCard } from '../answers/AnswerCard';
import { Pill } from '../common';
import { RowHighlight } from './RowHighlight';

const RANK_BADGES = [
  { name: 'first', tone: 'warning', icon: 'trophy-outline' },
  { name: 'second', tone: 'primary', icon: undefined },
  { name: 'third', tone: 'primary', icon: undefined },
] as const;

interface AnswerRowProps {
  answerId: string;
  /** The index among the question's top three answers, or -1. */
  rankIndex: number;
  /** Answers posted after this time are marked as new. */
  visitedAt: string | null;
  isOpen: boolean;
  isAnonymous: boolean;
  isJustPosted: boolean;
  isRising: boolean;
}

/** Selects its own answer, so that a vote renders no other row. */
export const AnswerRow = memo(function AnswerRow({
  answerId,
  rankIndex,
  visitedAt,
  isJustPosted,
  isRising,
  ...cardProps
}: AnswerRowProps) {
  const { t } = useTranslation('answers');
  const navigation = useNavigation();
  const answer = useCachedAnswer(answerId);
  if (!answer) return null;

  const rank = RANK_BADGES[rankIndex];
  const badges = (
    <>
      {rank && <Pill label={t(`card.ranks.${rank.name}`)} icon={rank.icon} tone={rank.tone} />}
      {isJustPosted && <Pill label={t('card.justPosted')} icon="check" tone="success" />}
      {isNewAnswer(answer, visitedAt) && <Pill label={t('card.new')} tone="solid" />}
    </>
  );

  return (
    <View className="mx-gutter mb-3">
      <AnswerCard
        {...cardProps}
        answer={answer}
        badges={badges}
        onOpenThread={() =>
          navigation.navigate('AnswerThread', { questionId: answer.questionId, answerId })
        }
      />
      {(isJustPosted || isRising) && <RowHighlight isBrief={!isJustPosted} />}
    </View>
  );
});
