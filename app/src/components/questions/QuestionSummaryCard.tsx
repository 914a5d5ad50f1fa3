import type { Question } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../i18n';
import { Card, UserText } from '../common';
import { AskerLabel } from './AskerLabel';
import { getEdgeColor } from './getEdgeColor';
import { QuestionPills } from './QuestionPills';

interface QuestionSummaryCardProps {
  question: Question;
}

export function QuestionSummaryCard({ question }: QuestionSummaryCardProps) {
  const { t } = useTranslation();
  const age = formatAge(question.createdAt, useNow());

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
    </Card>
  );
}
