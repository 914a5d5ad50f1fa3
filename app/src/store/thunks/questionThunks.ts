import type { CreateQuestionRequest, Question, UpdateQuestionRequest } from '@upwell/contract';
import type { Api } from '../../services/api/api';
import { entitiesReceived, questionRevoked, questionVisited } from '../cache/cacheSlice';
import { callApi } from '../callApi';
import { itemsInserted } from '../lists/listsSlice';
import type { Result } from '../result';
import type { AppThunk } from '../types';

type QuestionThunk = AppThunk<Promise<Result<Question>>>;

function writeQuestion(
  sendRequest: (api: Api) => Promise<Question>,
  questionId?: string,
): QuestionThunk {
  return async dispatch => {
    const result = await dispatch(callApi(sendRequest, { questionId }));
    if (result.ok) {
      dispatch(entitiesReceived({ questions: [result.data] }));
      dispatch(itemsInserted({ questions: [result.data] }));
    }
    return result;
  };
}

/** After `id_taken`, `loadQuestion(request.id)` gives the version that was posted. */
export function postQuestion(request: CreateQuestionRequest): QuestionThunk {
  return writeQuestion(api => api.createQuestion(request));
}

export function editQuestion(questionId: string, request: UpdateQuestionRequest): QuestionThunk {
  return writeQuestion(api => api.updateQuestion(questionId, request), questionId);
}

export function closeQuestion(questionId: string): QuestionThunk {
  return writeQuestion(api => api.closeQuestion(questionId), questionId);
}

export function deleteQuestion(questionId: string): AppThunk<Promise<Result>> {
  return async dispatch => {
    const result = await dispatch(callApi(api => api.deleteQuestion(questionId), { questionId }));
    if (result.ok) dispatch(questionRevoked(questionId));
    return result;
  };
}

/** Marks the question as seen now, which clears its unread badge. */
export function visitQuestion(questionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!(questionId in getState().cache.questions)) return;
    const result = await dispatch(callApi(api => api.visitQuestion(questionId), { questionId }));
    if (result.ok) dispatch(questionVisited({ questionId, ...result.data }));
  };
}
