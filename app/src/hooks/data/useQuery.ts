import { useCallback, useMemo, useRef, useState } from 'react';
import type { Api } from '../../services/api/api';
import { type AppThunk, callApi, type Failure, type Result, useAppDispatch } from '../../store';
import { useLiveFetch } from './useLiveFetch';

export interface Query<Data> {
  data: Data | undefined;
  /** The failure of the last attempt. `data` may still hold an earlier result. */
  failure: Failure | undefined;
  /** The current request has neither a result nor a failure yet. */
  isLoading: boolean;
  refetch(): Promise<void>;
}

interface QueryOptions {
  /** Joins this question's room, and lets a refusal update the cached question. */
  questionId?: string;
  /** Keeps `data` while a changed request loads, as search results should. */
  keepPreviousData?: boolean;
}

type QueryThunk<Data> = AppThunk<Promise<Result<Data>>>;

interface Outcome<Data> {
  thunk?: QueryThunk<Data>;
  data?: Data;
  failure?: Failure;
}

/** Dispatches the memoized `thunk` on mount, on change and on reconnect. `null` disables it. */
export function useThunkQuery<Data>(
  thunk: QueryThunk<Data> | null,
  { questionId, keepPreviousData = false }: QueryOptions = {},
): Query<Data> {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<Outcome<Data>>({});
  const requestCount = useRef(0);

  const refetch = useCallback(async () => {
    const requestNumber = ++requestCount.current;
    if (!thunk) return setOutcome(previous => (previous.thunk ? {} : previous));
    setOutcome(previous => (previous.failure ? { ...previous, failure: undefined } : previous));
    const { data, failure } = await dispatch(thunk);
    if (requestNumber !== requestCount.current) return;
    setOutcome(previous => ({
      thunk,
      failure,
      data: failure && previous.thunk === thunk ? previous.data : data,
    }));
  }, [dispatch, thunk]);
  useLiveFetch(refetch, questionId);

  const { data, failure }: Outcome<Data> = outcome.thunk === thunk ? outcome : {};
  return {
    data: thunk && keepPreviousData ? outcome.data : data,
    failure,
    isLoading: thunk !== null && data === undefined && !failure,
    refetch,
  };
}

/**
 * An uncached read, such as a directory search or the dashboard. `sendRequest` must be memoized,
 * and `null` disables the query:
 *
 *     useApiQuery(useCallback((api: Api) => api.getDashboard(id), [id]), { questionId: id })
 */
export function useApiQuery<Data>(
  sendRequest: ((api: Api) => Promise<Data>) | null,
  options: QueryOptions = {},
): Query<Data> {
  const { questionId } = options;
  const thunk = useMemo(
    () => sendRequest && callApi(sendRequest, { questionId }),
    [sendRequest, questionId],
  );
  return useThunkQuery(thunk, options);
}
