// What screens select and dispatch. The hooks that fetch are in `hooks/data`.
// Thunks never reject: they resolve to a `Result`.

export { selectIsDeleted, selectIsRevoked, selectUnreadCount } from './cache/cacheSelectors';
export { callApi, loadQuestion } from './callApi';
export { selectIsOffline } from './connection/connectionSlice';
export { selectDrafts, selectRejectedDrafts, selectUnsentCount } from './drafts/draftSelectors';
export {
  NEW_QUESTION_DRAFT_KEY,
  type QuestionDraft,
  questionDraftDiscarded,
  questionDraftSaved,
  type QuestionValues,
  selectQuestionDraft,
} from './drafts/questionDraftsSlice';
export { textDraftDiscarded } from './drafts/textDraftsSlice';
export { useAppDispatch, useAppSelector, useAppStore, useServices } from './hooks';
export { answerSortChosen, selectAnswerSort } from './preferencesSlice';
export { postAnswerDraft, postCommentDraft, pressVoteArrow, setVote } from './queue/queueThunks';
export { type Failure, type Result } from './result';
export { updateProfile } from './session/profileThunks';
export {
  selectHasSessionExpired,
  selectProfile,
  selectSessionStatus,
} from './session/sessionSlice';
export { signIn, signOut } from './session/sessionThunks';
export { StoreProvider } from './StoreProvider';
export { deleteAnswer, editAnswer, loadAnswer } from './thunks/answerThunks';
export { deleteComment, editComment } from './thunks/commentThunks';
export { markNotificationsRead } from './thunks/notificationThunks';
export {
  closeQuestion,
  deleteQuestion,
  editQuestion,
  postQuestion,
  visitQuestion,
} from './thunks/questionThunks';
export type { AppThunk, RootState } from './types';
export { type AnswerView, type CommentView, selectAnswer, selectQuestion } from './viewSelectors';
