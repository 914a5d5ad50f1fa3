import { isQuestionOpen, type Question } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatAge, formatDate } from '../../i18n';
import { AppText, Card, Icon, UserText } from '../common';
import { AskerLabel } from './AskerLabel';
import { getEdgeColor } from './getEdgeColor';
import { QuestionPills } from './QuestionPills';

interface QuestionSummaryCardProps {
  question: Question;
}

export function QuestionSummaryCard({ question }: QuestionSummaryCardProps) {
  const { t } = useTranslation(['common', 'questions']);
  const now = useNow();
  const age = formatAge(question.createdAt, now);

  return (
    <Card edge={getEdgeColor(question)} className="gap-2 p-4">
      <QuestionPills question={question} hasHeadCount />
      <UserText role="heading" aria-level={2} variant="title" selectable>
        {question.title}
      </UserText>
      {question.details !== '' && (
        <UserText variant="label" weight="regular" color="secondary" hasLinks selectable>
          {question.details}
        </UserText>
      )}
      <AskerLabel question={question} suffixes={question.editedAt ? [age, t('edited')] : [age]} />
      {question.closesAt !== null && isQuestionOpen(question, now) && (
        <View className="ml-1 flex-row items-center gap-3">
          <Icon name="calendar-blank-outline" size={16} color="muted" />
          <AppText variant="caption" color="muted" className="shrink">
            {t('questions:closing.closesOn', { date: formatDate(question.closesAt, 'full', now) })}
          </AppText>
        </View>
      )}
    </Card>
  );
}
