import type { AnswerFilter, AnswerSort, QuestionTab } from '@upwell/contract';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store';
import {
  getRankingQuery,
  selectAnswerIds,
  selectTopAnswerIds,
} from '../../store/lists/answerListSelectors';
import { getListKey } from '../../store/lists/listQuery';
import {
  selectCommentIds,
  selectGroupMemberList,
  selectMemberList,
  selectNotificationList,
  selectQuestionList,
} from '../../store/lists/listSelectors';
import { type PagedList, useListSubscription, usePagedList } from './usePagedList';

const NOTIFICATIONS_QUERY = { kind: 'notifications' } as const;
const MEMBERS_QUERY = { kind: 'members' } as const;

/** A Home tab. Debounce `searchText` first. Answer counts are not live here: `refetch` on focus. */
export function useQuestionList(tab: QuestionTab, searchText = '') {
  const q = searchText.trim() || undefined;
  const query = useMemo(() => ({ kind: 'questions', tab, q }) as const, [tab, q]);
  return usePagedList(query, selectQuestionList);
}

interface AnswerListOptions {
  sort: AnswerSort;
  /** An answer stays under `unvoted` after a vote, until the next refetch. */
  filter?: AnswerFilter;
  /** Debounce it first. */
  searchText?: string;
}

export interface AnswerList extends PagedList<string> {
  /** The question's top three answers with a positive score, whatever the sort and filter. */
  topAnswerIds: string[];
}

/**
 * `items` holds answer ids in their true order, queued answers included, and keeps its identity
 * until that order changes. Rows read their answer with `useCachedAnswer`.
 */
export function useAnswerList(
  questionId: string,
  { sort, filter, searchText = '' }: AnswerListOptions,
): AnswerList {
  const q = searchText.trim() || undefined;
  const query = useMemo(
    () => ({ kind: 'answers', questionId, sort, filter, q }) as const,
    [questionId, sort, filter, q],
  );
  const list = usePagedList(query, selectAnswerIds);

  const rankingQuery = useMemo(() => getRankingQuery(questionId), [questionId]);
  useListSubscription(rankingQuery, getListKey(rankingQuery) !== getListKey(query));
  const topAnswerIds = useAppSelector(state => selectTopAnswerIds(state, questionId), shallowEqual);
  return { ...list, topAnswerIds };
}

/** `items` holds comment ids, oldest first. Rows read their comment with `useCachedComment`. */
export function useCommentList(questionId: string, answerId: string) {
  const isAnswerQueued = useAppSelector(state => answerId in state.queue);
  const query = useMemo(
    () => ({ kind: 'comments', questionId, answerId }) as const,
    [questionId, answerId],
  );
  return usePagedList(query, selectCommentIds, !isAnswerQueued);
}

export function useNotificationList() {
  return usePagedList(NOTIFICATIONS_QUERY, selectNotificationList);
}

export function useMemberList() {
  return usePagedList(MEMBERS_QUERY, selectMemberList);
}

export function useGroupMemberList(groupId: string) {
  const query = useMemo(() => ({ kind: 'groupMembers', groupId }) as const, [groupId]);
  return usePagedList(query, selectGroupMemberList);
}
