import { isQuestionOpen } from '@upwell/contract';
import { useRef, useState } from 'react';
import {
  type FormField,
  type FormIssues,
  hasIssues,
  isIncompleteInput,
  toFormIssues,
  validateValues,
} from '../../components/questionForm/formIssues';
import {
  isAudienceChanged,
  type QuestionChanges,
} from '../../components/questionForm/questionValues';
import { translateFieldIssue } from '../../i18n';
import type { Failure } from '../../store';
import { useNow } from '../useNow';
import { useQuestionDraft } from './useQuestionDraft';
import type { QuestionWithSelection } from './useQuestionWithSelection';
import { useSaveQuestion } from './useSaveQuestion';

const ALL_FIELDS: FormField[] = ['title', 'details', 'audience', 'closesAt'];

export type QuestionForm = ReturnType<typeof useQuestionForm>;

/** The state that both steps of the form share. `posted` is the question to edit, if any. */
export function useQuestionForm(posted: QuestionWithSelection | undefined) {
  const now = useNow();
  const draft = useQuestionDraft(posted);
  const saveQuestion = useSaveQuestion(draft);
  const [validatedFields, setValidatedFields] = useState<FormField[]>([]);
  const [failure, setFailure] = useState<Failure>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second tap can arrive before `isSubmitting` has rendered.
  const hasRequestInFlight = useRef(false);

  const { question, initialValues, values } = draft;
  const localIssues = validateValues(values, now);
  const serverIssues = toFormIssues(failure?.fieldIssues);

  function getError(field: FormField): string | undefined {
    const issue = localIssues[field];
    const isPremature = issue && isIncompleteInput(issue) && !validatedFields.includes(field);
    return isPremature ? undefined : translateFieldIssue(issue ?? serverIssues[field]);
  }

  /** Returns the issues of all fields, and from now on shows those of `fields` in full. */
  function validateFields(fields: FormField[]): FormIssues {
    setValidatedFields(fields);
    return localIssues;
  }

  async function submitForm(): Promise<FormIssues> {
    if (hasRequestInFlight.current) return {};
    const issues = validateFields(ALL_FIELDS);
    setFailure(hasIssues(issues) ? { code: 'invalid' } : undefined);
    if (hasIssues(issues)) return issues;

    hasRequestInFlight.current = true;
    setIsSubmitting(true);
    const saveFailure = await saveQuestion();
    hasRequestInFlight.current = false;
    setIsSubmitting(false);
    setFailure(saveFailure);
    return toFormIssues(saveFailure?.fieldIssues);
  }

  function updateValues(update: QuestionChanges) {
    setFailure(undefined);
    draft.updateValues(update);
  }

  function discardDraft() {
    setFailure(undefined);
    setValidatedFields([]);
    draft.discardDraft();
  }

  return {
    question,
    values,
    failure,
    isSubmitting,
    hasChanges: draft.hasChanges,
    isAudienceChanged: isAudienceChanged(initialValues, values),
    isClosed: question !== undefined && !isQuestionOpen(question, now),
    getError,
    validateFields,
    updateValues,
    discardDraft,
    submitForm,
  };
}
