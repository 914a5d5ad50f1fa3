import type { Answer, Question } from '@upwell/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditDraft } from '../../hooks/data';
import { translateError } from '../../i18n';
import { editAnswer, useAppDispatch } from '../../store';
import { AppText, showToast } from '../common';
import { AnswerForm } from './AnswerForm';

interface EditAnswerFormProps {
  question: Question;
  answer: Answer;
  onSaved: () => void;
}

export function EditAnswerForm({ question, answer, onSaved }: EditAnswerFormProps) {
  const { t } = useTranslation('answers');
  const dispatch = useAppDispatch();
  const draft = useEditDraft(answer);
  const [isSaving, setIsSaving] = useState(false);
  const hasChanges = draft.text.trim() !== answer.text;

  async function saveAnswer() {
    if (hasChanges) {
      setIsSaving(true);
      const { failure } = await dispatch(editAnswer(answer, draft.text));
      setIsSaving(false);
      if (failure) return showToast(translateError(failure.code), { tone: 'error' });
    }
    draft.discard();
    onSaved();
  }

  return (
    <AnswerForm
      title={t('compose.editTitle')}
      question={question}
      draft={draft}
      hasChanges={hasChanges}
      submitLabel={t('compose.save')}
      isBusy={isSaving}
      onSubmit={saveAnswer}
    >
      <AppText variant="caption" color="muted">
        {t('compose.editHint')}
      </AppText>
    </AnswerForm>
  );
}
