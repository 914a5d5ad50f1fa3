import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { ANSWER_COMPARATORS, type AnswerSortKey } from '@upwell/contract';
import { getRow } from '../cache/shardedTable';
import { selectPendingAnswers, selectPendingVotes } from '../queue/queueSelectors';
import type { RootState } from '../types';
import { applyPendingVote } from '../viewSelectors';
import { matchesAnswersQuery } from './listMembership';
import type { AnswersQuery } from './listQuery';
import { selectList } from './listsSlice';

const RANKED_ANSWER_COUNT = 3;

// The results are large, so only those of the lists in use are kept.
const MEMOIZE_RECENT = { memoize: lruMemoize, memoizeOptions: { maxSize: 4 } };

/** The stored query has a stable identity, so callers with equal queries share one result. */
function selectStableQuery(state: RootState, query: AnswersQuery): AnswersQuery {
  const storedQuery = selectList(state, query)?.query;
  return storedQuery?.kind === 'answers' ? storedQuery : query;
}

/** Missing until the first page arrives. */
function selectFetchedIds(state: RootState, query: AnswersQuery): string[] | undefined {
  const list = selectList(state, query);
  return list?.fetchedAt === undefined ? undefined : list.ids;
}

/** Until the list is fetched, it is filled from the other lists of its question. */
const selectListedIds = createSelector(
  [
    selectStableQuery,
    selectFetchedIds,
    (state: RootState) => state.lists,
    (state: RootState) => state.cache.answers,
    (state: RootState) => state.cache.ownership,
    (state: RootState) => state.cache.votes,
  ],
  (query, fetchedIds, lists, answers, ownership, votes) => {
    if (fetchedIds) return fetchedIds;
    const listedIds = new Set(
      Object.values(lists).flatMap(list =>
        list.query.kind === 'answers' && list.query.questionId === query.questionId ? list.ids : [],
      ),
    );
    return [...listedIds].filter(id => {
      const answer = getRow(answers, id);
      const viewerFields = {
        isMine: getRow(ownership, id) ?? false,
        myVote: getRow(votes, id)?.myVote ?? 0,
      };
      return answer && matchesAnswersQuery({ ...answer, ...viewerFields }, query);
    });
  },
  MEMOIZE_RECENT,
);

/** The list in its true order, with queued answers and votes applied. */
export const selectAnswerOrder = createSelector(
  [
    selectStableQuery,
    selectListedIds,
    (state: RootState) => state.cache.answers,
    (state: RootState) => state.cache.scores,
    (state: RootState) => state.cache.votes,
    (state: RootState) => selectPendingAnswers(state),
    (state: RootState) => selectPendingVotes(state),
  ],
  (query, ids, answers, scores, votes, pendingAnswers, pendingVotes) => {
    const sortKeys: AnswerSortKey[] = [];
    for (const id of ids) {
      const answer = getRow(answers, id);
      const pendingVote = pendingVotes.get(id);
      const confirmedVote = pendingVote && getRow(votes, id);
      const counts = confirmedVote
        ? applyPendingVote(pendingVote, confirmedVote)
        : getRow(scores, id);
      if (!answer || !counts) continue;
      sortKeys.push({
        id,
        score: counts.score,
        upCount: counts.upCount,
        createdAt: answer.createdAt,
      });
    }
    for (const { id, payload, createdAt } of pendingAnswers) {
      const isMatch = matchesAnswersQuery({ ...payload, isMine: true, myVote: 0 }, query);
      if (isMatch && !ids.includes(id)) sortKeys.push({ id, score: 0, upCount: 0, createdAt });
    }
    return sortKeys.sort(ANSWER_COMPARATORS[query.sort]);
  },
  MEMOIZE_RECENT,
);

export const selectAnswerIds = createSelector([selectAnswerOrder], order =>
  order.map(answer => answer.id),
);

export function getRankingQuery(questionId: string): AnswersQuery {
  return { kind: 'answers', questionId, sort: 'popular' };
}

/** The top three answers with a positive score, best first. */
export function selectTopAnswerIds(state: RootState, questionId: string): string[] {
  const query = getRankingQuery(questionId);
  if (!selectFetchedIds(state, query)) return [];
  return selectAnswerOrder(state, query)
    .slice(0, RANKED_ANSWER_COUNT)
    .filter(answer => answer.score > 0)
    .map(answer => answer.id);
}
