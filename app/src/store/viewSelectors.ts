import {
  ANONYMOUS_LABEL,
  type Answer,
  applyVote,
  type Comment,
  type Question,
  type VoteResult,
  type VoteValue,
} from '@upwell/contract';
import { readAnswer, readComment, readQuestion } from './cache/cacheSelectors';
import { getRow } from './cache/shardedTable';
import type { PendingAnswer, PendingComment, PendingVote } from './queue/pendingAction';
import {
  selectPendingAnswers,
  selectPendingComments,
  selectPendingVotes,
} from './queue/queueSelectors';
import type { RootState } from './types';

// These selectors lay the queue over the cache. Each returns a new object, so pass `shallowEqual`
// to `useAppSelector`.

export interface AnswerView extends Answer {
  /** The answer is still in the queue. */
  isPending: boolean;
  /** `myVote` is still in the queue. */
  isVotePending: boolean;
}

export interface CommentView extends Comment {
  /** The comment is still in the queue. */
  isPending: boolean;
}

/**
 * A `vote:update` may or may not include a vote in flight, so the vote is applied only to counts
 * whose `myVote` is known: its own baseline, or `confirmedVote` when that is newer.
 */
export function applyPendingVote({ payload }: PendingVote, confirmedVote: VoteResult): VoteResult {
  const { baseline, value } = payload;
  const base =
    baseline && baseline.voteRevision > confirmedVote.voteRevision ? baseline : confirmedVote;
  return { ...base, ...applyVote(base, base.myVote, value), myVote: value };
}

function createPendingItem(
  state: RootState,
  { id, payload, createdAt }: PendingAnswer | PendingComment,
) {
  const isNamed = state.cache.questions[payload.questionId]?.anonymous === false;
  const { profile } = state.session;
  return {
    id,
    questionId: payload.questionId,
    text: payload.text,
    authorLabel: isNamed && profile ? profile.displayName : ANONYMOUS_LABEL,
    isMine: true,
    status: 'active',
    createdAt,
    editedAt: null,
    revision: 0,
    isPending: true,
  } as const;
}

const NO_ENGAGEMENT = {
  score: 0,
  upCount: 0,
  downCount: 0,
  voteRevision: 0,
  myVote: 0,
  isVotePending: false,
  commentCount: 0,
} as const;

export function selectQuestion(state: RootState, questionId: string): Question | undefined {
  const question = readQuestion(state.cache, questionId);
  if (!question) return undefined;
  const unsentAnswers = selectPendingAnswers(state).filter(
    ({ id, payload }) => payload.questionId === questionId && !getRow(state.cache.answers, id),
  );
  return { ...question, answerCount: question.answerCount + unsentAnswers.length };
}

export function selectAnswer(state: RootState, answerId: string): AnswerView | undefined {
  const answer = readAnswer(state.cache, answerId);
  if (!answer) {
    const action = state.queue[answerId];
    return action?.kind === 'answer'
      ? { ...createPendingItem(state, action), ...NO_ENGAGEMENT }
      : undefined;
  }
  const pendingVote = selectPendingVotes(state).get(answerId);
  const confirmedVote = getRow(state.cache.votes, answerId);
  const unsentComments = selectPendingComments(state).filter(
    ({ id, payload }) => payload.answerId === answerId && !(id in state.cache.comments),
  );
  return {
    ...answer,
    ...(pendingVote && confirmedVote && applyPendingVote(pendingVote, confirmedVote)),
    commentCount: answer.commentCount + unsentComments.length,
    isPending: false,
    isVotePending: pendingVote !== undefined,
  };
}

export function selectMyVote(state: RootState, answerId: string): VoteValue {
  const pendingVote = selectPendingVotes(state).get(answerId);
  return pendingVote?.payload.value ?? getRow(state.cache.votes, answerId)?.myVote ?? 0;
}

export function selectComment(state: RootState, commentId: string): CommentView | undefined {
  const comment = readComment(state.cache, commentId);
  if (comment) return { ...comment, isPending: false };
  const action = state.queue[commentId];
  return action?.kind === 'comment'
    ? { ...createPendingItem(state, action), answerId: action.payload.answerId }
    : undefined;
}
