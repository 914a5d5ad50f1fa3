import { randomUUID } from 'expo-crypto';
import {
  DEFAULT_VALUES,
  getChanges,
  getLockedValues,
  getQuestionValues,
  type QuestionChanges,
} from '../../components/questionForm/questionValues';
import {
  NEW_QUESTION_DRAFT_KEY,
  type QuestionDraft,
  questionDraftDiscarded,
  questionDraftSaved,
  type QuestionValues,
  selectQuestionDraft,
  useAppSelector,
  useAppStore,
} from '../../store';
import type { QuestionWithSelection } from './useQuestionWithSelection';

export type QuestionDraftState = ReturnType<typeof useQuestionDraft>;

/** The persisted draft of a new question, or of an edit to `posted`. */
export function useQuestionDraft(posted: QuestionWithSelection | undefined) {
  const store = useAppStore();
  const key = posted?.question.id ?? NEW_QUESTION_DRAFT_KEY;
  const draft = useAppSelector(state => selectQuestionDraft(state, key));
  const readLatestDraft = () => selectQuestionDraft(store.getState(), key);

  const initialValues = posted
    ? getQuestionValues(posted.question, posted.selection)
    : DEFAULT_VALUES;
  const lockedValues = posted && getLockedValues(posted.question, initialValues);
  const values: QuestionValues = { ...initialValues, ...draft, ...lockedValues };

  function updateValues(update: QuestionChanges) {
    const latestDraft = readLatestDraft();
    const changes = getChanges(initialValues, { ...initialValues, ...latestDraft, ...update });
    const id = latestDraft?.id ?? randomUUID();
    store.dispatch(questionDraftSaved({ key, draft: { ...changes, id } }));
  }

  function updateMetadata(metadata: Partial<Pick<QuestionDraft, 'id' | 'textIssues'>>) {
    const nextDraft = { id: randomUUID(), ...readLatestDraft(), ...metadata };
    store.dispatch(questionDraftSaved({ key, draft: nextDraft }));
  }

  function discardDraft() {
    store.dispatch(questionDraftDiscarded(key));
  }

  /** Keeps anything written after this render, such as while its values were being posted. */
  function discardDraftIfUnchanged() {
    if (readLatestDraft() === draft) discardDraft();
  }

  return {
    question: posted?.question,
    draftId: draft?.id,
    textIssues: draft?.textIssues,
    initialValues,
    values,
    hasChanges: Object.keys(getChanges(initialValues, values)).length > 0,
    updateValues,
    updateMetadata,
    discardDraft,
    discardDraftIfUnchanged,
  };
}
