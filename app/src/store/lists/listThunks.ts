import { nanoid } from '@reduxjs/toolkit';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@upwell/contract';
import type { Api } from '../../services/api/api';
import { getRow, listRows } from '../cache/shardedTable';
import { callApi } from '../callApi';
import type { AppThunk } from '../types';
import { fetchListPage, type ListPage, type ListQuery } from './listQuery';
import {
  listFailed,
  type ListRequest,
  listRequested,
  pagesReceived,
  selectList,
} from './listsSlice';
import { insertRisenAnswers } from './risenAnswers';

const MAX_DISPLACING_COUNT = 500;

function clampPageSize(itemCount: number): number {
  return Math.min(Math.max(itemCount, DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
}

/** New items that sort above loaded ones. A refetch goes that much deeper to keep the reader's rows. */
function countDisplacingIds(fetchedIds: string[], loadedIds: Set<string>): number {
  const lastLoadedIndex = fetchedIds.findLastIndex(id => loadedIds.has(id));
  const precedingIds = lastLoadedIndex === -1 ? fetchedIds : fetchedIds.slice(0, lastLoadedIndex);
  return Math.min(precedingIds.filter(id => !loadedIds.has(id)).length, MAX_DISPLACING_COUNT);
}

/** Fetches `itemCount` items, from `startCursor` or the top, and applies all pages at once. */
function loadPages(
  query: ListQuery,
  itemCount: number,
  startCursor?: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const loadedIds = new Set(selectList(getState(), query)?.ids);
    const keptCount = startCursor ? loadedIds.size : 0;
    const isFullRefetch = !startCursor && loadedIds.size > 0 && itemCount === loadedIds.size;
    const request: ListRequest = {
      id: nanoid(),
      mode: startCursor ? 'append' : 'refresh',
      targetCount: keptCount + itemCount,
    };
    const scope = { questionId: 'questionId' in query ? query.questionId : undefined };
    const isCurrentRequest = () => selectList(getState(), query)?.request?.id === request.id;
    const initialScores = getState().cache.scores;
    dispatch(listRequested({ query, request }));

    const pages: ListPage[] = [];
    let cursor = startCursor;
    let remainingCount = itemCount;
    do {
      const limit = clampPageSize(remainingCount);
      const fetchPage = (api: Api) => fetchListPage(api, query, { cursor, limit });
      const { data: page, failure } = await dispatch(callApi(fetchPage, scope));
      if (!isCurrentRequest()) return;
      if (failure) {
        dispatch(listFailed({ query, request, failure }));
        return;
      }
      pages.push(page);
      cursor = page.nextCursor ?? undefined;
      const fetchedIds = pages.flatMap(({ ids }) => ids);
      const extraCount = isFullRefetch ? countDisplacingIds(fetchedIds, loadedIds) : 0;
      remainingCount = itemCount + extraCount - fetchedIds.length;
    } while (cursor && remainingCount > 0);

    // A vote during the fetch can raise an answer that these pages do not hold.
    const changedScores = listRows(getState().cache.scores).filter(
      score => score !== getRow(initialScores, score.id),
    );
    dispatch(pagesReceived({ query, request, pages, fetchedAt: Date.now() }));
    if (query.kind === 'answers') dispatch(insertRisenAnswers(query.questionId, changedScores));
  };
}

/** Refetches the list as deep as it is loaded, up to `maxItemCount`. */
export function refreshList(query: ListQuery, maxItemCount = Infinity): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const list = selectList(getState(), query);
    // The refetch supersedes a request in flight, so it must also cover that request's page.
    const itemCount = Math.max(list?.ids.length ?? 0, list?.request?.targetCount ?? 0);
    return dispatch(loadPages(query, Math.min(itemCount, maxItemCount)));
  };
}

/** Pages grow with the list, so that a long scroll takes few requests. */
export function loadNextPage(query: ListQuery): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const list = selectList(getState(), query);
    if (!list?.nextCursor || list.request) return;
    const pageSize = clampPageSize(list.fetchedCount);
    await dispatch(loadPages(query, pageSize, list.nextCursor));

    const hasCursorExpired = selectList(getState(), query)?.failure?.fieldIssues?.cursor;
    if (hasCursorExpired) await dispatch(loadPages(query, list.ids.length + pageSize));
  };
}
