import {
  answerTextSchema,
  collectFieldIssues,
  commentTextSchema,
  FIRST_TERMS_VERSION,
  toggleVote,
  type VoteDirection,
  type VoteRequest,
} from '@upwell/contract';
import { randomUUID } from 'expo-crypto';
import type * as z from 'zod/mini';
import { getRow } from '../cache/shardedTable';
import type { Result } from '../result';
import type { AnswerReference } from '../thunks/answerThunks';
import type { AppThunk, RootState } from '../types';
import { selectMyVote } from '../viewSelectors';
import { selectPendingActions, selectPendingVotes } from './queueSelectors';
import { actionQueued } from './queueSlice';

/** `createdAt` orders the queue, so it rises even within a millisecond or when the clock is set back. */
function createActionIdentity(state: RootState) {
  const lastAction = selectPendingActions(state).at(-1);
  const timestamp = Math.max(Date.now(), lastAction ? Date.parse(lastAction.createdAt) + 1 : 0);
  return { id: randomUUID(), createdAt: new Date(timestamp).toISOString() };
}

function toInvalidResult(error: z.core.$ZodError): Result<never> {
  return { ok: false, failure: { code: 'invalid', fieldIssues: collectFieldIssues(error.issues) } };
}

/** Moves the question's answer draft into the queue. Returns the new answer's id. */
export function postAnswerDraft(questionId: string): AppThunk<Result<string>> {
  return (dispatch, getState) => {
    const draft = getState().textDrafts[`answer:${questionId}`];
    const { data, error } = answerTextSchema.safeParse({ text: draft?.text ?? '' });
    if (error) return toInvalidResult(error);
    const identity = createActionIdentity(getState());
    const payload = {
      questionId,
      text: data.text,
      termsVersion: draft?.termsVersion ?? FIRST_TERMS_VERSION,
    };
    dispatch(actionQueued({ action: { ...identity, kind: 'answer', payload } }));
    return { ok: true, data: identity.id };
  };
}

/** Moves the answer's comment draft into the queue. Returns the new comment's id. */
export function postCommentDraft({
  id: answerId,
  questionId,
}: AnswerReference): AppThunk<Result<string>> {
  return (dispatch, getState) => {
    const draft = getState().textDrafts[`comment:${answerId}`];
    const { data, error } = commentTextSchema.safeParse({ text: draft?.text ?? '' });
    if (error) return toInvalidResult(error);
    const identity = createActionIdentity(getState());
    const payload = { questionId, answerId, text: data.text };
    dispatch(actionQueued({ action: { ...identity, kind: 'comment', payload } }));
    return { ok: true, data: identity.id };
  };
}

/** Queues an absolute vote. It replaces a queued vote on the answer, and inherits its verdict. */
export function setVote(
  { id: answerId, questionId }: AnswerReference,
  { value, verdict }: VoteRequest,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const replacedVote = selectPendingVotes(state).get(answerId);
    const confirmedVote = getRow(state.cache.votes, answerId);
    const baseline = replacedVote
      ? replacedVote.payload.baseline
      : confirmedVote && { ...confirmedVote, ...getRow(state.cache.scores, answerId) };
    const payload = {
      questionId,
      answerId,
      value,
      verdict: verdict ?? replacedVote?.payload.verdict,
      baseline,
    };
    dispatch(
      actionQueued({
        action: { ...createActionIdentity(state), kind: 'vote', payload },
        replacedId: replacedVote?.id,
      }),
    );
  };
}

/** A tap on an arrow: the same arrow removes the vote, and the opposite one flips it. */
export function pressVoteArrow(answer: AnswerReference, direction: VoteDirection): AppThunk {
  return (dispatch, getState) => {
    const currentVote = selectMyVote(getState(), answer.id);
    dispatch(setVote(answer, { value: toggleVote(currentVote, direction) }));
  };
}
