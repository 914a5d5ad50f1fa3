import type { Question } from '@upwell/contract';
import type { Api } from '../services/api/api';
import { entitiesReceived, itemDeleted, questionRevoked } from './cache/cacheSlice';
import { offlineChanged, selectIsOffline } from './connection/connectionSlice';
import { type Failure, type Result, toResult } from './result';
import { selectSessionGeneration, selectSessionStatus } from './session/sessionSlice';
import { expireSession } from './session/sessionThunks';
import type { AppThunk } from './types';

/** What a request is about, so that a refusal can correct the cache. */
export interface RequestScope {
  questionId?: string;
  /** The answer or comment that a `gone` refusal refers to. */
  itemId?: string;
}

const SIGNED_OUT: Result<never> = { ok: false, failure: { code: 'unauthenticated' } };

// An unknown answer id also gives `no_access`, so only the question's own route revokes it.
const STALE_QUESTION_CODES: Failure['code'][] = [
  'no_access',
  'question_closed',
  'terms_changed',
  'anonymity_locked',
];

/**
 * Sends a request as the signed-in member, and never rejects. It tracks the offline state, ends an
 * expired session, and discards a reply that outlives its sign-in.
 */
export function callApi<Data>(
  sendRequest: (api: Api) => Promise<Data>,
  { questionId, itemId }: RequestScope = {},
): AppThunk<Promise<Result<Data>>> {
  return async (dispatch, getState, { api }) => {
    if (selectSessionStatus(getState()) !== 'signedIn') return SIGNED_OUT;
    const generation = selectSessionGeneration(getState());
    const isSameSession = () => generation === selectSessionGeneration(getState());

    const result = await toResult(sendRequest(api));
    if (!isSameSession()) return SIGNED_OUT;

    const code = result.failure?.code;
    const isOffline = code === 'offline';
    if (isOffline !== selectIsOffline(getState())) dispatch(offlineChanged(isOffline));
    if (code === 'unauthenticated') await dispatch(expireSession());
    if (code === 'gone' && itemId) dispatch(itemDeleted(itemId));
    if (code && STALE_QUESTION_CODES.includes(code) && questionId)
      await dispatch(loadQuestion(questionId));
    return isSameSession() ? result : SIGNED_OUT;
  };
}

export function loadQuestion(questionId: string): AppThunk<Promise<Result<Question>>> {
  return async dispatch => {
    const result = await dispatch(callApi(api => api.getQuestion(questionId)));
    if (result.ok) dispatch(entitiesReceived({ questions: [result.data] }));
    else if (result.failure.code === 'no_access') dispatch(questionRevoked(questionId));
    return result;
  };
}
