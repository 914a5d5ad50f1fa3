import type { Answer, Comment, Question } from '@upwell/contract';
import type { RootState } from '../types';
import type { CacheState } from './cacheState';
import { getRow } from './shardedTable';

type QuestionTables = Pick<CacheState, 'questions' | 'answerCounts' | 'visits' | 'closings'>;

export function readQuestion(cache: QuestionTables, id: string): Question | undefined {
  const content = cache.questions[id];
  const visit = cache.visits[id];
  return (
    content && visit && { ...content, ...cache.answerCounts[id], ...cache.closings[id], ...visit }
  );
}

export function readAnswer(cache: CacheState, id: string): Answer | undefined {
  const content = getRow(cache.answers, id);
  const isMine = getRow(cache.ownership, id);
  if (!content || isMine === undefined) return undefined;
  return {
    ...content,
    ...getRow(cache.scores, id),
    isMine,
    myVote: getRow(cache.votes, id)?.myVote ?? 0,
  };
}

export function readComment(
  cache: Pick<CacheState, 'comments' | 'ownership'>,
  id: string,
): Comment | undefined {
  const content = cache.comments[id];
  const isMine = getRow(cache.ownership, id);
  return content && isMine !== undefined ? { ...content, isMine } : undefined;
}

export const selectUnreadCount = (state: RootState) => state.cache.unreadCount;

/** Whether an answer or comment is known to be deleted. */
export const selectIsDeleted = (state: RootState, itemId: string) =>
  itemId in state.cache.deletedIds;

/** Whether the question was deleted, or the member lost access to it. */
export const selectIsRevoked = (state: RootState, questionId: string) =>
  questionId in state.cache.revokedRevisions;
