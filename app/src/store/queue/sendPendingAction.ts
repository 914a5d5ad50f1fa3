import type { ErrorCode } from '@upwell/contract';
import type { Api } from '../../services/api/api';
import type { Entities } from '../cache/cacheState';
import { callApi, loadQuestion } from '../callApi';
import { resyncRequested, selectIsSocketConnected } from '../connection/connectionSlice';
import type { Failure } from '../result';
import { loadAnswer } from '../thunks/answerThunks';
import { showRejectionToast } from '../toasts';
import type { AppThunk } from '../types';
import type { PendingAction } from './pendingAction';
import { actionConfirmed, actionRejected } from './queueSlice';

async function requestAction(api: Api, { id, kind, payload }: PendingAction): Promise<Entities> {
  switch (kind) {
    case 'answer':
      return { answers: [await api.createAnswer({ id, ...payload })] };
    case 'comment':
      return { comments: [await api.createComment(payload.answerId, { id, text: payload.text })] };
    case 'vote': {
      const { answerId, value, verdict } = payload;
      return { votes: [await api.setVote(answerId, { value, verdict })] };
    }
  }
}

/** Sends `action` once. On success it leaves the queue; otherwise resolves to the failure. */
export function sendPendingAction(action: PendingAction): AppThunk<Promise<Failure | undefined>> {
  return async (dispatch, getState) => {
    const { questionId } = action.payload;
    const answerId = action.kind === 'answer' ? action.id : action.payload.answerId;
    const result = await dispatch(callApi(api => requestAction(api, action), { questionId }));
    // For a repeated comment, `gone` can mean the comment, so the answer is checked on its own.
    if (result.failure?.code === 'gone') void dispatch(loadAnswer({ id: answerId, questionId }));
    if (!result.ok) return result.failure;

    dispatch(actionConfirmed({ actionId: action.id, entities: result.data }));
    // The parent's new count travels only in a socket event.
    if (!selectIsSocketConnected(getState())) {
      if (action.kind === 'answer') void dispatch(loadQuestion(questionId));
      if (action.kind === 'comment') void dispatch(loadAnswer({ id: answerId, questionId }));
    }
    return undefined;
  };
}

/** Drops a refused action with a toast. Its text returns to the draft. */
export function rejectPendingAction(action: PendingAction, code: ErrorCode): AppThunk {
  return (dispatch, getState) => {
    // A newer vote has replaced it, or a socket event has confirmed it.
    if (!(action.id in getState().queue)) return;
    dispatch(actionRejected({ action, code }));
    showRejectionToast(action.kind, code);
    // Shows the version that did get posted.
    if (code === 'id_taken') dispatch(resyncRequested());
  };
}
