import type { Question } from '@upwell/contract';
import { useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { selectAnswer, useAppStore } from '../../store';
import { type PagedList, useAnswerList } from '../data';
import { useListSubscription } from '../data/usePagedList';
import { pinAnswers } from './displayOrder';
import { isNewAnswer } from './isNewAnswer';
import type { AnswerCriteria } from './useAnswerCriteria';
import { useDisplayOrder } from './useDisplayOrder';

export interface ListStatus extends Omit<PagedList<string>, 'items'> {
  isEmpty: boolean;
}

interface LiveAnswerListOptions {
  criteria: AnswerCriteria;
  /** Shown first, wherever they rank. */
  pinnedIds: string[];
  isLocked: boolean;
}

/** A question's paged answers, in an order that stays still while `isLocked`. */
export function useLiveAnswerList(
  question: Question,
  { criteria, pinnedIds, isLocked }: LiveAnswerListOptions,
) {
  const { id: questionId, lastVisitedAt } = question;
  const { sort, filter, searchText } = criteria;
  const store = useAppStore();
  const { items, topAnswerIds, ...list } = useAnswerList(questionId, criteria);

  // Keeps its identity through votes, which change only `items`.
  const latestStatus = { ...list, isEmpty: items.length === 0 };
  const [status, setStatus] = useState<ListStatus>(latestStatus);
  if (!shallowEqual(status, latestStatus)) setStatus(latestStatus);

  // Popular is always loaded, for the rank badges. With Newest too, the switch needs no request.
  const newestQuery = useMemo(
    () => ({ kind: 'answers', questionId, sort: 'newest' }) as const,
    [questionId],
  );
  useListSubscription(newestQuery, sort !== 'newest');

  const [resetCount, setResetCount] = useState(0);
  const resetOrder = useCallback(() => setResetCount(count => count + 1), []);
  const rankedIds = useMemo(() => pinAnswers(items, pinnedIds), [items, pinnedIds]);
  const order = useDisplayOrder(rankedIds, {
    sort,
    isLocked,
    resetKey: JSON.stringify([sort, filter, searchText, list.isLoaded, resetCount]),
    isNewAnswer(answerId) {
      const answer = selectAnswer(store.getState(), answerId);
      return answer !== undefined && isNewAnswer(answer, lastVisitedAt);
    },
  });

  return { list: status, topAnswerIds, ...order, resetOrder };
}
