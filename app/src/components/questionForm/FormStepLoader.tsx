import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type QuestionWithSelection,
  useQuestionWithSelection,
} from '../../hooks/questions/useQuestionWithSelection';
import { DetailHeader, ErrorState, LoadingState, Screen } from '../common';

export interface FormStepProps {
  /** The question to edit, or `undefined` for a new one. */
  posted: QuestionWithSelection | undefined;
}

interface FormStepLoaderProps {
  questionId: string | undefined;
  Step: ComponentType<FormStepProps>;
}

/** Renders `Step` at once for a new question, and for an edit when the question has loaded. */
export function FormStepLoader({ questionId, Step }: FormStepLoaderProps) {
  const { t } = useTranslation('questionForm');
  const { data: posted, failure, refetch } = useQuestionWithSelection(questionId);

  if (posted || !questionId) return <Step posted={posted} />;
  return (
    <Screen isScrollable header={<DetailHeader title={t('header.edit')} />}>
      {failure ? <ErrorState code={failure.code} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
