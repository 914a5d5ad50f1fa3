import { answerTextSchema, type Question } from '@upwell/contract';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  type AnswerView,
  type CommentView,
  type Failure,
  loadAnswer,
  loadQuestion,
  selectAnswer,
  selectIsDeleted,
  selectIsRevoked,
  selectQuestion,
  useAppSelector,
} from '../../store';
import { loadSimilarAnswers } from '../../store/thunks/answerThunks';
import { selectComment } from '../../store/viewSelectors';
import { type Query, useThunkQuery } from './useQuery';

const NO_ACCESS: Failure = { code: 'no_access' };
const GONE: Failure = { code: 'gone' };
const NO_IDS: string[] = [];

// The `useCached` hooks send no request, and render again only when their own item changes.

function useCachedQuestion(questionId: string | undefined): Question | undefined {
  return useAppSelector(
    state => (questionId ? selectQuestion(state, questionId) : undefined),
    shallowEqual,
  );
}

export function useCachedAnswer(answerId: string | undefined): AnswerView | undefined {
  return useAppSelector(
    state => (answerId ? selectAnswer(state, answerId) : undefined),
    shallowEqual,
  );
}

export function useCachedComment(commentId: string | undefined): CommentView | undefined {
  return useAppSelector(
    state => (commentId ? selectComment(state, commentId) : undefined),
    shallowEqual,
  );
}

function combineWithCache<Item>(
  query: Query<unknown>,
  item: Item | undefined,
  removal: Failure | undefined,
): Query<Item> {
  if (removal) return { ...query, data: undefined, failure: removal, isLoading: false };
  return { ...query, data: item, isLoading: query.isLoading && !item };
}

/** The question from the cache, fetched and kept live. Lost access gives the failure `no_access`. */
export function useQuestion(questionId: string | undefined): Query<Question> {
  const thunk = useMemo(() => (questionId ? loadQuestion(questionId) : null), [questionId]);
  const query = useThunkQuery(thunk, { questionId });
  const removal = useAppSelector(state =>
    questionId && selectIsRevoked(state, questionId) ? NO_ACCESS : undefined,
  );
  return combineWithCache(query, useCachedQuestion(questionId), removal);
}

/** The answer from the cache, fetched and kept live. Its deletion gives the failure `gone`. */
export function useAnswer(questionId: string, answerId: string | undefined): Query<AnswerView> {
  const isQueued = useAppSelector(state => answerId !== undefined && answerId in state.queue);
  const thunk = useMemo(
    () => (answerId && !isQueued ? loadAnswer({ id: answerId, questionId }) : null),
    [questionId, answerId, isQueued],
  );
  const query = useThunkQuery(thunk, { questionId });
  const answer = useCachedAnswer(answerId);
  // Otherwise a link could show a named thread under an anonymous question's promise.
  const isInOtherQuestion = answer !== undefined && answer.questionId !== questionId;
  const removal = useAppSelector(state => {
    if (isInOtherQuestion || selectIsRevoked(state, questionId)) return NO_ACCESS;
    return answerId && selectIsDeleted(state, answerId) ? GONE : undefined;
  });
  return combineWithCache(query, answer, removal);
}

/** The ids of up to three answers that resemble `text`. Debounce `text` first. */
export function useSimilarAnswerIds(questionId: string, text: string): string[] {
  const thunk = useMemo(
    () =>
      answerTextSchema.safeParse({ text }).success ? loadSimilarAnswers(questionId, text) : null,
    [questionId, text],
  );
  return useThunkQuery(thunk, { questionId, keepPreviousData: true }).data ?? NO_IDS;
}
