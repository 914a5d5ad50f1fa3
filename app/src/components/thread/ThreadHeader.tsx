import { useNavigation } from '@react-navigation/native';
import type { Question } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AnswerView } from '../../store';
import { AnswerCard } from '../answers/AnswerCard';
import { formatVoteBreakdown } from '../answers/formatVoteBreakdown';
import { Icon, Pill, Touchable, UserText } from '../common';

interface ThreadHeaderProps {
  question: Question;
  answer: AnswerView;
  isOpen: boolean;
}

export function ThreadHeader({ question, answer, isOpen }: ThreadHeaderProps) {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  const hasVotes = answer.upCount + answer.downCount > 0;

  return (
    <View className="pb-2">
      {/* A notification or a link opens the thread without its question below it. */}
      <Touchable
        accessibilityHint={t('openQuestion')}
        className="min-h-target flex-row items-center gap-1 rounded-xl py-2"
        onPress={() =>
          navigation.navigate('QuestionDetail', { questionId: question.id }, { pop: true })
        }
      >
        <UserText variant="label" color="secondary" numberOfLines={2} className="flex-1">
          {question.title}
        </UserText>
        <Icon name="chevron-right" size={20} color="muted" />
      </Touchable>
      <AnswerCard
        answer={answer}
        isOpen={isOpen}
        isAnonymous={question.anonymous}
        badges={hasVotes && <Pill label={formatVoteBreakdown(answer)} />}
      />
    </View>
  );
}
