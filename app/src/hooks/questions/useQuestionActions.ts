import { StackActions, useNavigation } from '@react-navigation/native';
import { isolateText, type Question } from '@upwell/contract';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { showToast, useOverlay } from '../../components/common';
import { EMPTY_SELECTION } from '../../components/questionForm/audienceSelection';
import { getQuestionValues } from '../../components/questionForm/questionValues';
import { translateError } from '../../i18n';
import {
  callApi,
  closeQuestion,
  deleteQuestion,
  type Failure,
  NEW_QUESTION_DRAFT_KEY,
  questionDraftSaved,
  selectQuestionDraft,
  useAppStore,
} from '../../store';
import { useConfirmedDeletion } from '../useConfirmedDeletion';

function showFailure({ code }: Failure) {
  showToast(translateError(code), { tone: 'error' });
}

/** The overflow menu's actions that need a confirmation or a request. */
export function useQuestionActions(question: Question) {
  const { t } = useTranslation('questions');
  const navigation = useNavigation();
  const store = useAppStore();
  const { requestConfirmation } = useOverlay();
  const confirmDeletion = useConfirmedDeletion('questions');

  async function confirmClose() {
    const isConfirmed = await requestConfirmation({
      icon: 'lock-outline',
      title: t('close.title'),
      message: t('close.message'),
      confirmLabel: t('menu.close'),
    });
    if (!isConfirmed) return;
    const { failure } = await store.dispatch(closeQuestion(question.id));
    if (failure) return showFailure(failure);
    showToast(t('close.done'), { tone: 'success' });
  }

  async function confirmDelete() {
    const isDeleted = await confirmDeletion(() => store.dispatch(deleteQuestion(question.id)));
    if (isDeleted && navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
  }

  async function confirmDraftReplacement(): Promise<boolean> {
    const draft = selectQuestionDraft(store.getState(), NEW_QUESTION_DRAFT_KEY);
    if (!draft) return true;
    const { id, textIssues, ...changes } = draft;
    if (Object.keys(changes).length === 0) return true;
    return requestConfirmation({
      title: t('replaceDraft.title'),
      message: changes.title
        ? t('replaceDraft.messageWithTitle', { title: isolateText(changes.title) })
        : t('replaceDraft.message'),
      confirmLabel: t('replaceDraft.confirm'),
      cancelLabel: t('replaceDraft.cancel'),
      isDestructive: true,
    });
  }

  async function askAgain() {
    // Only the asker may read the selection. Anyone else chooses the people again.
    const result =
      question.isMine && question.audience === 'selected'
        ? await store.dispatch(callApi(api => api.getQuestionSelection(question.id)))
        : undefined;
    if (result?.failure) return showFailure(result.failure);
    if (!navigation.isFocused() || !(await confirmDraftReplacement())) return;

    const values = getQuestionValues(question, result?.data ?? EMPTY_SELECTION);
    const draft = { ...values, id: randomUUID(), closesAt: null };
    store.dispatch(questionDraftSaved({ key: NEW_QUESTION_DRAFT_KEY, draft }));
    navigation.dispatch(StackActions.push('QuestionForm'));
  }

  return { confirmClose, confirmDelete, askAgain };
}
