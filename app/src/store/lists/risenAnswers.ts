import type { AnswerScore } from '@upwell/contract';
import { readAnswer } from '../cache/cacheSelectors';
import { loadAnswer } from '../thunks/answerThunks';
import type { AppThunk, RootState } from '../types';
import { getRankingQuery, selectAnswerOrder } from './answerListSelectors';
import { itemsInserted, selectList } from './listsSlice';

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
    if (answer?.questionId === questionId)
      dispatch(itemsInserted({ answers: [answer], sort: 'popular' }));
  };
}

/** Adds the answers outside Popular's loaded pages whose new `scores` rank inside them. */
export function insertRisenAnswers(questionId: string, scores: AnswerScore[]): AppThunk {
  return (dispatch, getState) => {
    for (const { id } of findRisenAnswers(getState(), questionId, scores)) {
      void dispatch(insertAnswer(questionId, id));
    }
  };
}
