import { StackActions, useNavigation } from '@react-navigation/native';
import { isolateText, type Question } from '@upwell/contract';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { type ConfirmationOptions, showToast, useOverlay } from '../../components/common';
import {
  isAudienceChanged,
  toAudienceRequest,
  toCreateRequest,
  toUpdateRequest,
} from '../../components/questionForm/questionValues';
import {
  getAnonymityConfirmation,
  getSmallAudienceConfirmation,
} from '../../components/questionForm/saveConfirmations';
import { replaceFormWithQuestion } from '../../navigation/replaceFormWithQuestion';
import {
  callApi,
  editQuestion,
  type Failure,
  loadQuestion,
  postQuestion,
  useAppDispatch,
} from '../../store';
import type { QuestionDraftState } from './useQuestionDraft';

/** Returns a function that confirms, sends and opens a valid draft, and resolves to any failure. */
export function useSaveQuestion(draft: QuestionDraftState): () => Promise<Failure | undefined> {
  const { t } = useTranslation('questionForm');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlay();
  const { question, draftId, initialValues, values } = draft;

  async function confirmAll(confirmations: (ConfirmationOptions | undefined)[]): Promise<boolean> {
    for (const options of confirmations) {
      if (options && !(await requestConfirmation(options))) return false;
    }
    return true;
  }

  /** An earlier attempt timed out but was stored, and the draft has changed since. */
  async function showEarlierPost(questionId: string) {
    const { data: earlierPost } = await dispatch(loadQuestion(questionId));
    draft.updateMetadata({ id: randomUUID() });
    if (!earlierPost) return;
    const isConfirmed = await requestConfirmation({
      icon: 'information-outline',
      title: t('earlierPost.title'),
      message: t('earlierPost.message', { title: isolateText(earlierPost.title) }),
      confirmLabel: t('earlierPost.open'),
      cancelLabel: t('earlierPost.dismiss'),
    });
    if (isConfirmed) navigation.dispatch(StackActions.push('QuestionDetail', { questionId }));
  }

  function openSavedQuestion({ id: questionId }: Question) {
    showToast(t(question ? 'submit.saved' : 'submit.posted'), { tone: 'success' });
    if (navigation.isFocused())
      navigation.dispatch(state => replaceFormWithQuestion(state, questionId));
  }

  return async function saveQuestion() {
    // Counted again here, so that a missing or outdated count never skips the warning.
    const isNewAnonymousAudience =
      values.anonymous && (!initialValues.anonymous || isAudienceChanged(initialValues, values));
    const count = isNewAnonymousAudience
      ? await dispatch(callApi(api => api.countAudience(toAudienceRequest(values))))
      : undefined;
    if (count?.failure) return count.failure;

    const isConfirmed = await confirmAll([
      getAnonymityConfirmation(question, values.anonymous),
      count && getSmallAudienceConfirmation(count.data.inviteeCount),
    ]);
    if (!isConfirmed) return undefined;

    const result = await dispatch(
      question
        ? editQuestion(question.id, toUpdateRequest(initialValues, values))
        : postQuestion({ ...toCreateRequest(values), id: draftId }),
    );
    if (result.ok) {
      openSavedQuestion(result.data);
      draft.discardDraftIfUnchanged();
    } else if (result.failure.code === 'id_taken' && draftId) {
      await showEarlierPost(draftId);
    }
    return result.failure;
  };
}
