import type { Answer } from '@upwell/contract';
import type { Api } from '../../services/api/api';
import { entitiesReceived, itemDeleted } from '../cache/cacheSlice';
import { callApi, loadQuestion } from '../callApi';
import type { Result } from '../result';
import type { AppThunk } from '../types';

export type AnswerReference = Pick<Answer, 'id' | 'questionId'>;
type AnswerThunk = AppThunk<Promise<Result<Answer>>>;

function requestAnswer(
  { id, questionId }: AnswerReference,
  sendRequest: (api: Api) => Promise<Answer>,
): AnswerThunk {
  return async dispatch => {
    const result = await dispatch(callApi(sendRequest, { questionId, itemId: id }));
    if (result.ok) dispatch(entitiesReceived({ answers: [result.data] }));
    return result;
  };
}

export function loadAnswer(answer: AnswerReference): AnswerThunk {
  return requestAnswer(answer, api => api.getAnswer(answer.id));
}

export function editAnswer(answer: AnswerReference, text: string): AnswerThunk {
  return requestAnswer(answer, api => api.updateAnswer(answer.id, { text }));
}

export function deleteAnswer({ id, questionId }: AnswerReference): AppThunk<Promise<Result>> {
  return async dispatch => {
    const result = await dispatch(callApi(api => api.deleteAnswer(id), { questionId, itemId: id }));
    if (result.ok) {
      dispatch(itemDeleted(id));
      void dispatch(loadQuestion(questionId));
    }
    return result;
  };
}

/** Caches the answers that resemble `text`, and resolves to their ids. */
export function loadSimilarAnswers(
  questionId: string,
  text: string,
): AppThunk<Promise<Result<string[]>>> {
  return async dispatch => {
    const result = await dispatch(
      callApi(api => api.findSimilarAnswers(questionId, { text }), { questionId }),
    );
    if (!result.ok) return result;
    dispatch(entitiesReceived({ answers: result.data.items }));
    return { ok: true, data: result.data.items.map(answer => answer.id) };
  };
}
