import type { AnswerScore, Notification } from '@upwell/contract';
import type { ServerEvent } from '../services/realtime/realtime';
import { readAnswer, readQuestion } from './cache/cacheSelectors';
import { loadQuestion } from './callApi';
import { getRankingQuery, selectAnswerOrder } from './lists/answerListSelectors';
import { itemsInserted, selectList } from './lists/listsSlice';
import { refreshList } from './lists/listThunks';
import { serverEventReceived } from './serverEventReceived';
import { loadAnswer } from './thunks/answerThunks';
import type { AppThunk, RootState } from './types';

/** The answers outside Popular's loaded pages whose new scores rank inside them. */
function findRisenAnswers(
  state: RootState,
  questionId: string,
  scores: AnswerScore[],
): AnswerScore[] {
  const query = getRankingQuery(questionId);
  const list = selectList(state, query);
  if (!list?.nextCursor) return [];
  const order = selectAnswerOrder(state, query);
  const lastAnswer = order[Math.min(list.fetchedCount, order.length) - 1];
  return scores.filter(({ id, score, upCount }) => {
    const ranksInside =
      !lastAnswer || (score - lastAnswer.score || upCount - lastAnswer.upCount) >= 0;
    return ranksInside && !list.ids.includes(id);
  });
}

function insertAnswer(questionId: string, answerId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const answer =
      readAnswer(getState().cache, answerId) ??
      (await dispatch(loadAnswer({ id: answerId, questionId }))).data;
    if (answer) dispatch(itemsInserted({ answers: [answer], sort: 'popular' }));
  };
}

function insertQuestion(questionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const question =
      readQuestion(getState().cache, questionId) ?? (await dispatch(loadQuestion(questionId))).data;
    if (question) dispatch(itemsInserted({ questions: [question] }));
  };
}

function changesUnreadCount(state: RootState, notification: Notification): boolean {
  return state.cache.notifications[notification.id]?.read !== notification.read;
}

/** Applies a socket event, and fetches what the event implies but does not carry. */
export function handleServerEvent(event: ServerEvent): AppThunk {
  return (dispatch, getState) => {
    const { name, payload } = event;
    const areNotificationsStale =
      name === 'notification:stale' ||
      name === 'question:revoked' ||
      (name === 'notification:update' && changesUnreadCount(getState(), payload));

    dispatch(serverEventReceived(event));

    if (areNotificationsStale) void dispatch(refreshList({ kind: 'notifications' }));
    if (name === 'question:closed') void dispatch(insertQuestion(payload.questionId));
    if (name === 'vote:update') {
      for (const { id } of findRisenAnswers(getState(), payload.questionId, payload.answers)) {
        void dispatch(insertAnswer(payload.questionId, id));
      }
    }
  };
}
