import { answerTextSchema, collectFieldIssues, type Question, TEXT_LIMITS } from '@upwell/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextDraftControls } from '../../hooks/data';
import { translateFieldIssue } from '../../i18n';
import { AnonymityNotice } from '../answers/AnonymityNotice';
import { Button, DetailHeader, IconButton, Screen, TextField, UserText } from '../common';
import { useDraftDiscard } from './useDraftDiscard';

interface AnswerFormProps {
  title: string;
  question: Question;
  draft: TextDraftControls;
  hasChanges: boolean;
  submitLabel: string;
  isBusy?: boolean;
  /** Called with valid text only. */
  onSubmit: () => void;
  /** Why the last attempt failed. */
  warning?: ReactNode;
  children?: ReactNode;
}

/** The screen that Compose Answer and Edit Answer share. */
export function AnswerForm({
  title,
  question,
  draft,
  hasChanges,
  submitLabel,
  isBusy,
  onSubmit,
  warning,
  children,
}: AnswerFormProps) {
  const { t } = useTranslation('answers');
  const confirmDiscard = useDraftDiscard(draft.discard);
  const [wasRefused, setWasRefused] = useState(false);

  const { error } = answerTextSchema.safeParse({ text: draft.text });
  const issue = error && collectFieldIssues(error.issues).text;
  // Text that is still too short is not an error until the writer tries to post it.
  const visibleIssue = wasRefused || issue?.code === 'too_long' ? issue : undefined;

  function submitForm() {
    setWasRefused(issue !== undefined);
    if (!issue) onSubmit();
  }

  return (
    <Screen
      isScrollable
      header={
        <DetailHeader
          title={title}
          subtitle={hasChanges ? t('compose.draftSaved') : undefined}
          backVariant="close"
          actions={
            hasChanges && (
              <IconButton
                icon="delete-outline"
                label={t('compose.discardDraft')}
                onPress={confirmDiscard}
              />
            )
          }
        />
      }
      footer={
        <Button icon="send-outline" label={submitLabel} isBusy={isBusy} onPress={submitForm} />
      }
    >
      <UserText role="heading" aria-level={2} variant="heading">
        {question.title}
      </UserText>
      {warning}
      <AnonymityNotice question={question} />
      <TextField
        autoFocus
        multiline
        isLabelHidden
        label={t('compose.field')}
        placeholder={t('compose.placeholder')}
        value={draft.text}
        readOnly={isBusy}
        onChangeText={draft.setText}
        error={translateFieldIssue(visibleIssue)}
        characterLimit={TEXT_LIMITS.answer.max}
        inputClassName="min-h-32 max-h-52"
      />
      {children}
    </Screen>
  );
}
