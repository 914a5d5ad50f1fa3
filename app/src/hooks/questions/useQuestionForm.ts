import { StackActions, useNavigation } from '@react-navigation/native';
import { isQuestionOpen } from '@upwell/contract';
import { useState } from 'react';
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
import { useSubmission } from '../useSubmission';
import { useQuestionDraft } from './useQuestionDraft';
import type { QuestionWithSelection } from './useQuestionWithSelection';
import { useSaveQuestion } from './useSaveQuestion';

const ALL_FIELDS: FormField[] = ['title', 'details', 'audience', 'closesAt'];
const INVALID: Failure = { code: 'invalid' };

export type QuestionForm = ReturnType<typeof useQuestionForm>;

/** One step's view of the shared draft. `posted` is the question to edit, if any. */
export function useQuestionForm(posted: QuestionWithSelection | undefined) {
  const navigation = useNavigation();
  const now = useNow();
  const draft = useQuestionDraft(posted);
  const saveQuestion = useSaveQuestion(draft);
  const [validatedFields, setValidatedFields] = useState<FormField[]>([]);
  const { isBusy, failure, clearFailure, runSubmission } = useSubmission();

  const { question, initialValues, values } = draft;
  const localIssues = validateValues(values, now);
  const submissionIssues = { ...toFormIssues(failure?.fieldIssues), ...draft.textIssues };

  function getError(field: FormField): string | undefined {
    const issue = localIssues[field];
    const isPremature = issue && isIncompleteInput(issue) && !validatedFields.includes(field);
    return translateFieldIssue(submissionIssues[field] ?? (isPremature ? undefined : issue));
  }

  /** Returns the issues of all fields, and from now on shows those of `fields` in full. */
  function validateFields(fields: FormField[]): FormIssues {
    setValidatedFields(fields);
    return localIssues;
  }

  // Unlike `goBack`, this also works after a reload, when step 1 is not on the stack.
  function returnToFirstStep() {
    navigation.dispatch(
      StackActions.popTo('QuestionForm', question && { questionId: question.id }),
    );
  }

  function showTextIssues({ title, details }: FormIssues) {
    if (!title && !details) return;
    draft.updateMetadata({ textIssues: { title, details } });
    if (navigation.isFocused()) returnToFirstStep();
  }

  async function validateAndSave(): Promise<Failure | undefined> {
    const isValid = !hasIssues(validateFields(ALL_FIELDS));
    const saveFailure = isValid ? await saveQuestion() : INVALID;
    showTextIssues(isValid ? toFormIssues(saveFailure?.fieldIssues) : localIssues);
    return saveFailure;
  }

  function updateValues(update: QuestionChanges) {
    clearFailure();
    draft.updateValues(update);
  }

  function discardDraft() {
    clearFailure();
    setValidatedFields([]);
    draft.discardDraft();
  }

  return {
    question,
    values,
    failure,
    isSubmitting: isBusy,
    hasChanges: draft.hasChanges,
    isAudienceChanged: isAudienceChanged(initialValues, values),
    isClosed: question !== undefined && !isQuestionOpen(question, now),
    getError,
    validateFields,
    updateValues,
    discardDraft,
    returnToFirstStep,
    submitForm: () => runSubmission(validateAndSave),
  };
}
