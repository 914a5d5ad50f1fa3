import type { ServerEvent } from '../services/realtime/realtime';
import { readQuestion } from './cache/cacheSelectors';
import { loadQuestion } from './callApi';
import { itemsInserted, selectList } from './lists/listsSlice';
import { refreshList } from './lists/listThunks';
import { insertRisenAnswers } from './lists/risenAnswers';
import { serverEventReceived } from './serverEventReceived';
import type { AppThunk, RootState } from './types';

function insertQuestion(questionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const question =
      readQuestion(getState().cache, questionId) ?? (await dispatch(loadQuestion(questionId))).data;
    if (question) dispatch(itemsInserted({ questions: [question] }));
  };
}

/** Notifications have no revision, so they are refetched whenever an event leaves any doubt. */
function invalidatesNotifications(state: RootState, { name, payload }: ServerEvent): boolean {
  const { notifications } = state.cache;
  const isFetching = () => selectList(state, { kind: 'notifications' })?.request !== undefined;
  switch (name) {
    case 'notification:stale':
    case 'question:revoked':
      return true;
    case 'notification:new':
      return isFetching();
    case 'notification:update':
      return isFetching() || notifications[payload.id]?.read !== payload.read;
    case 'question:update':
      return Object.values(notifications).some(
        ({ questionId, questionTitle }) =>
          questionId === payload.id && questionTitle !== payload.title,
      );
    default:
      return false;
  }
}

/** Applies a socket event, and fetches what the event implies but does not carry. */
export function handleServerEvent(event: ServerEvent): AppThunk {
  return (dispatch, getState) => {
    const { name, payload } = event;
    const areNotificationsStale = invalidatesNotifications(getState(), event);
    dispatch(serverEventReceived(event));

    if (areNotificationsStale) void dispatch(refreshList({ kind: 'notifications' }));
    // An update is how an added invitee first hears of the question.
    if (name === 'question:update') void dispatch(insertQuestion(payload.id));
    if (name === 'question:closed') void dispatch(insertQuestion(payload.questionId));
    if (name === 'vote:update') dispatch(insertRisenAnswers(payload.questionId, payload.answers));
  };
}
