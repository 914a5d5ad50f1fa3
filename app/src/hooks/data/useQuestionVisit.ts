import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector, visitQuestion } from '../../store';

/**
 * Marks the question as seen when the caller opens and when it closes. Returns the time of the
 * visit before this one: `null` if there was none, and `undefined` until the question has loaded.
 */
export function useQuestionVisit(questionId: string): string | null | undefined {
  const dispatch = useAppDispatch();
  const lastVisitedAt = useAppSelector(state => state.cache.visits[questionId]?.lastVisitedAt);
  const [previousVisit, setPreviousVisit] = useState({ questionId, lastVisitedAt });
  const isLoaded = lastVisitedAt !== undefined;

  if (
    previousVisit.questionId !== questionId ||
    (isLoaded && previousVisit.lastVisitedAt === undefined)
  ) {
    setPreviousVisit({ questionId, lastVisitedAt });
  }

  useEffect(() => {
    if (!isLoaded) return undefined;
    const markVisited = () => void dispatch(visitQuestion(questionId));
    markVisited();
    return markVisited;
  }, [dispatch, questionId, isLoaded]);

  return previousVisit.lastVisitedAt;
}
