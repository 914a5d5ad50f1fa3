import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Table } from '../cache/cacheState';
import { actionConfirmed } from '../queue/queueSlice';
import type { Failure } from '../result';
import { serverEventReceived } from '../serverEventReceived';
import { getEventItems, getInsertedIds, type InsertedItems } from './listMembership';
import { getListKey, type ListPage, type ListQuery } from './listQuery';

export interface ListRequest {
  id: string;
  /** `refresh` replaces the loaded pages, and `append` adds the next one. */
  mode: 'refresh' | 'append';
  /** The length that the list is to reach. */
  targetCount: number;
}

export interface ListState {
  query: ListQuery;
  /** Fetched and inserted ids, each once. The selectors filter and order them. */
  ids: string[];
  /** Ids inserted since the last refresh started, which its reply may lack. */
  insertedIds: string[];
  /** The number of items that pages have delivered. */
  fetchedCount: number;
  nextCursor: string | null;
  /** When the last page arrived, in epoch milliseconds. Missing until the first one has. */
  fetchedAt?: number;
  request?: ListRequest;
  failure?: Failure & Pick<ListRequest, 'mode'>;
}

type RequestAction<Extra = unknown> = PayloadAction<
  { query: ListQuery; request: ListRequest } & Extra
>;

function createList(query: ListQuery): ListState {
  return { query, ids: [], insertedIds: [], fetchedCount: 0, nextCursor: null };
}

function insertItems(lists: Table<ListState>, items: InsertedItems): void {
  for (const list of Object.values(lists)) {
    for (const id of getInsertedIds(list.query, items)) {
      list.insertedIds.push(id);
      if (!list.ids.includes(id)) list.ids.push(id);
    }
  }
}

const initialState: Table<ListState> = {};

export const listsSlice = createSlice({
  name: 'lists',
  initialState,
  reducers: {
    /** Supersedes a request in flight. */
    listRequested(lists, { payload: { query, request } }: RequestAction) {
      const list = (lists[getListKey(query)] ??= createList(query));
      list.request = request;
      list.failure = undefined;
      if (request.mode === 'refresh') list.insertedIds = [];
    },
    pagesReceived(lists, { payload }: RequestAction<{ pages: ListPage[]; fetchedAt: number }>) {
      const { query, request, pages, fetchedAt } = payload;
      const list = lists[getListKey(query)];
      if (list?.request?.id !== request.id) return;
      const fetchedIds = pages.flatMap(page => page.ids);
      const isRefresh = request.mode === 'refresh';
      list.ids = [
        ...new Set(isRefresh ? [...fetchedIds, ...list.insertedIds] : [...list.ids, ...fetchedIds]),
      ];
      list.fetchedCount = fetchedIds.length + (isRefresh ? 0 : list.fetchedCount);
      list.nextCursor = pages.at(-1)?.nextCursor ?? null;
      list.fetchedAt = fetchedAt;
      list.request = undefined;
    },
    listFailed(
      lists,
      { payload: { query, request, failure } }: RequestAction<{ failure: Failure }>,
    ) {
      const list = lists[getListKey(query)];
      if (list?.request?.id !== request.id) return;
      list.request = undefined;
      list.failure = { ...failure, mode: request.mode };
    },
    listRestored(
      lists,
      { payload }: PayloadAction<Pick<ListState, 'query' | 'ids' | 'fetchedAt'>>,
    ) {
      lists[getListKey(payload.query)] = {
        ...createList(payload.query),
        ...payload,
        fetchedCount: payload.ids.length,
      };
    },
    listDiscarded(lists, { payload: query }: PayloadAction<ListQuery>) {
      Reflect.deleteProperty(lists, getListKey(query));
    },
    itemsInserted: (lists, { payload }: PayloadAction<InsertedItems>) =>
      insertItems(lists, payload),
  },
  extraReducers: builder =>
    builder
      .addCase(actionConfirmed, (lists, { payload }) => insertItems(lists, payload.entities))
      .addCase(serverEventReceived, (lists, { payload: event }) => {
        const items = getEventItems(event);
        if (items) insertItems(lists, items);
      }),
  selectors: { selectList: (lists, query: ListQuery) => lists[getListKey(query)] },
});

export const {
  listRequested,
  pagesReceived,
  listFailed,
  listRestored,
  listDiscarded,
  itemsInserted,
} = listsSlice.actions;
export const { selectList } = listsSlice.selectors;
