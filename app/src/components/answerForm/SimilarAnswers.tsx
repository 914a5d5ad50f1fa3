import type { Question } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCachedAnswer, useSimilarAnswerIds } from '../../hooks/data';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { AnswerCard } from '../answers/AnswerCard';
import { SectionHeading } from '../common';

const TYPING_PAUSE_MS = 400;

interface SimilarAnswerProps {
  answerId: string;
  isAnonymous: boolean;
}

function SimilarAnswer({ answerId, isAnonymous }: SimilarAnswerProps) {
  const answer = useCachedAnswer(answerId);
  return answer && <AnswerCard answer={answer} isOpen isAnonymous={isAnonymous} />;
}

interface SimilarAnswersProps {
  question: Question;
  text: string;
}

export function SimilarAnswers({ question, text }: SimilarAnswersProps) {
  const { t } = useTranslation('answers');
  const answerIds = useSimilarAnswerIds(
    question.id,
    useDebouncedValue(text.trim(), TYPING_PAUSE_MS),
  );
  if (answerIds.length === 0) return null;

  return (
    <View className="gap-3">
      <SectionHeading
        icon="lightbulb-outline"
        title={t('compose.similar')}
        subtitle={t('compose.similarHint')}
      />
      {answerIds.map(answerId => (
        <SimilarAnswer key={answerId} answerId={answerId} isAnonymous={question.anonymous} />
      ))}
    </View>
  );
}
