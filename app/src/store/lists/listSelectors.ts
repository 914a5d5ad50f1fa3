import { createSelector } from '@reduxjs/toolkit';
import type { Question, QuestionTab } from '@upwell/contract';
import { readQuestion } from '../cache/cacheSelectors';
import type { Table } from '../cache/cacheState';
import { selectPendingComments } from '../queue/queueSelectors';
import type { RootState } from '../types';
import type { CommentsQuery, ListQuery, QuestionsQuery } from './listQuery';
import { selectList } from './listsSlice';

const NO_IDS: string[] = [];

function selectListIds(state: RootState, query: ListQuery): string[] {
  return selectList(state, query)?.ids ?? NO_IDS;
}

function readRows<Row>(ids: string[], table: Table<Row>): Row[] {
  return ids.flatMap(id => table[id] ?? []);
}

/** Text order of ISO timestamps and ids equals the server's order. */
function sortDescending<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return items.sort((first, second) => (getKey(first) > getKey(second) ? -1 : 1));
}

const getCreationKey = (item: { id: string; createdAt: string }) => item.createdAt + item.id;

/** Open questions by when they were asked, then closed ones by when they closed. */
function getQuestionSortKey({ id, createdAt, closedAt }: Question): string {
  return closedAt ? `0${closedAt}${id}` : `1${createdAt}${id}`;
}

const TAB_FILTERS: Record<QuestionTab, (question: Question) => boolean> = {
  invited: question => question.status === 'open' && !question.isMine,
  mine: question => question.isMine,
  closed: question => question.status === 'closed',
};

export const selectQuestionList = createSelector(
  [
    selectListIds,
    (_state: RootState, query: QuestionsQuery) => TAB_FILTERS[query.tab],
    (state: RootState) => state.cache.questions,
    (state: RootState) => state.cache.answerCounts,
    (state: RootState) => state.cache.visits,
    (state: RootState) => state.cache.closings,
  ],
  (ids, isInTab, questions, answerCounts, visits, closings) => {
    const items = ids.flatMap(
      id => readQuestion({ questions, answerCounts, visits, closings }, id) ?? [],
    );
    return sortDescending(items.filter(isInTab), getQuestionSortKey);
  },
);

/** Oldest first, then the queued comments. */
export const selectCommentIds = createSelector(
  [
    selectListIds,
    (state: RootState) => state.cache.comments,
    (state: RootState) => selectPendingComments(state),
    (_state: RootState, query: CommentsQuery) => query.answerId,
  ],
  (ids, comments, pendingComments, answerId) => {
    const posted = sortDescending(readRows(ids, comments), getCreationKey).reverse();
    const queued = pendingComments.filter(action => action.payload.answerId === answerId);
    return [...new Set([...posted, ...queued].map(item => item.id))];
  },
);

export const selectNotificationList = createSelector(
  [
    (state: RootState) => selectListIds(state, { kind: 'notifications' }),
    (state: RootState) => state.cache.notifications,
  ],
  (ids, notifications) => sortDescending(readRows(ids, notifications), getCreationKey),
);

export const selectMemberList = createSelector(
  [selectListIds, (state: RootState) => state.cache.members],
  (ids, members) => readRows(ids, members),
);

export const selectGroupMemberList = createSelector(
  [selectListIds, (state: RootState) => state.cache.groupMembers],
  (ids, members) => readRows(ids, members),
);
