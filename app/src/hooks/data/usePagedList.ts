import { MAX_PAGE_SIZE } from '@upwell/contract';
import { useCallback, useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import {
  type Failure,
  type RootState,
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../../store';
import { isSearchQuery, type ListQuery } from '../../store/lists/listQuery';
import { listDiscarded, selectList } from '../../store/lists/listsSlice';
import { loadNextPage, refreshList } from '../../store/lists/listThunks';
import { type FetchTrigger, useLiveFetch } from './useLiveFetch';

export interface PagedList<Item> {
  items: Item[];
  /** There is nothing to show yet, and no failure. */
  isLoading: boolean;
  /** `items` came from this list's own pages, now or before a restart. */
  isLoaded: boolean;
  /** The loaded pages are being refetched, for any reason. */
  isFetching: boolean;
  /** A call of `refresh` is in flight. */
  isRefreshing: boolean;
  isLoadingMore: boolean;
  hasMore: boolean;
  /** The first page or a refetch failed. `items` may still hold cached items. */
  failure: Failure | undefined;
  /** The next page failed. `loadMore` retries it. */
  loadMoreFailure: Failure | undefined;
  /** Refetches the loaded pages, and sets `isRefreshing` meanwhile. */
  refresh(): Promise<void>;
  /** Refetches the loaded pages without `isRefreshing`. */
  refetch(): Promise<void>;
  loadMore(): void;
}

// `shallowEqual` builds a string key for each index, which is slow for thousands of items.
function areArraysEqual<Item>(first: Item[], second: Item[]): boolean {
  return (
    first === second ||
    (first.length === second.length && first.every((item, index) => item === second[index]))
  );
}

function selectListStatus(state: RootState, query: ListQuery) {
  const { fetchedAt, request, nextCursor, failure } = selectList(state, query) ?? {};
  return {
    isLoaded: fetchedAt !== undefined,
    isFetching: request?.mode === 'refresh',
    isLoadingMore: request?.mode === 'append',
    hasMore: Boolean(nextCursor),
    failure: failure?.mode === 'refresh' ? failure : undefined,
    loadMoreFailure: failure?.mode === 'append' ? failure : undefined,
  };
}

/** Keeps the list of the memoized `query` fetched and live while the caller is mounted. */
export function useListSubscription(query: ListQuery, isEnabled = true): void {
  const dispatch = useAppDispatch();
  const fetchList = useCallback(
    // A list opens at its top, where one request is enough. A resync keeps the reader's depth.
    (trigger: FetchTrigger) =>
      dispatch(refreshList(query, trigger === 'mount' ? MAX_PAGE_SIZE : Infinity)),
    [dispatch, query],
  );
  useLiveFetch(isEnabled ? fetchList : null, 'questionId' in query ? query.questionId : undefined);

  useEffect(
    () => () => {
      if (isSearchQuery(query)) dispatch(listDiscarded(query));
    },
    [dispatch, query],
  );
}

export function usePagedList<Query extends ListQuery, Item>(
  query: Query,
  selectItems: (state: RootState, query: Query) => Item[],
  isEnabled = true,
): PagedList<Item> {
  const store = useAppStore();
  const items = useAppSelector(state => selectItems(state, query), areArraysEqual);
  const status = useAppSelector(state => selectListStatus(state, query), shallowEqual);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useListSubscription(query, isEnabled);

  const refetch = useCallback(() => store.dispatch(refreshList(query)), [store, query]);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }, [refetch]);

  // A list reports its end once, so a call during a refetch is deferred instead of dropped.
  const deferredQuery = useRef<Query>(undefined);
  const loadMore = useCallback(() => {
    if (selectListStatus(store.getState(), query).isFetching) deferredQuery.current = query;
    else void store.dispatch(loadNextPage(query));
  }, [store, query]);

  useEffect(() => {
    if (status.isFetching || deferredQuery.current !== query) return;
    deferredQuery.current = undefined;
    loadMore();
  }, [status.isFetching, query, loadMore]);

  const isLoading = isEnabled && !status.isLoaded && !status.failure && items.length === 0;
  return { ...status, items, isLoading, isRefreshing, refresh, refetch, loadMore };
}
