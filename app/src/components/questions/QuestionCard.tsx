import { useNavigation } from '@react-navigation/native';
import { isQuestionUnread, type Question } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatNumber, formatUnreadCount, i18n } from '../../i18n';
import { AppText, Card, Icon, Pill, Touchable, UserText } from '../common';
import { AskerLabel } from './AskerLabel';
import { getClosingStatus } from './closingStatus';
import { getEdgeColor } from './getEdgeColor';
import { QuestionPills } from './QuestionPills';

interface QuestionCardProps {
  question: Question;
}

function formatUnreadBadge(count: number): string {
  if (count === 0) return i18n.t('questions:unread.question');
  return i18n.t('questions:unread.answers', { count, amount: formatUnreadCount(count) });
}

export function QuestionCard({ question }: QuestionCardProps) {
  const { t } = useTranslation('questions');
  const navigation = useNavigation();
  const closing = getClosingStatus(question, useNow());
  const closingColor = closing.isNear ? 'warning' : 'muted';
  const amount = formatNumber(question.answerCount);

  return (
    <Touchable
      onPress={() => navigation.navigate('QuestionDetail', { questionId: question.id })}
      className="rounded-2xl"
    >
      <Card edge={getEdgeColor(question)} className="gap-2 p-4">
        <View className="flex-row items-start justify-between gap-2">
          <QuestionPills question={question} />
          {isQuestionUnread(question) && (
            <Pill tone="solid" label={formatUnreadBadge(question.newAnswerCount)} />
          )}
        </View>
        <UserText variant="heading" numberOfLines={6}>
          {question.title}
        </UserText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
          <AskerLabel question={question} />
          <View className="max-w-full flex-row items-center gap-1">
            <Icon name="message-text-outline" size={16} color="muted" />
            <AppText
              role="img"
              aria-label={t('answerCount', { count: question.answerCount, amount })}
              variant="caption"
              color="muted"
              className="mr-2"
            >
              {amount}
            </AppText>
            <Icon name="calendar-blank-outline" size={16} color={closingColor} />
            <AppText variant="caption" color={closingColor} className="shrink">
              {closing.label}
            </AppText>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}
