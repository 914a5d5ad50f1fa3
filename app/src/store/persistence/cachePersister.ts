import type { KeyValueStorage } from '../../services/storage/storage';
import type { AppStore } from '../types';
import { watchState } from '../watchState';
import { createCacheSnapshot } from './cacheSnapshot';
import { getCacheKey } from './storageKeys';
import { writeJson } from './storedJson';

const PAGE_WRITE_DELAY_MS = 300;
/** Longer, because score events can arrive many times a second. */
const EVENT_WRITE_DELAY_MS = 3000;

/** Stores a snapshot of the cache shortly after it changes. Returns the stop function. */
export function startCachePersister(
  store: AppStore,
  storage: KeyValueStorage,
  memberId: string,
): () => void {
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let scheduledDelay = Infinity;

  function scheduleWrite(delay: number) {
    if (delay >= scheduledDelay) return;
    clearTimeout(writeTimer);
    scheduledDelay = delay;
    writeTimer = setTimeout(() => {
      scheduledDelay = Infinity;
      void writeJson(storage, getCacheKey(memberId), createCacheSnapshot(store.getState()));
    }, delay);
  }

  const cleanups = [
    watchState(
      store,
      state => state.lists,
      () => scheduleWrite(PAGE_WRITE_DELAY_MS),
    ),
    watchState(
      store,
      state => state.cache.votes,
      () => scheduleWrite(PAGE_WRITE_DELAY_MS),
    ),
    watchState(
      store,
      state => state.cache,
      () => scheduleWrite(EVENT_WRITE_DELAY_MS),
    ),
    () => clearTimeout(writeTimer),
  ];
  return () => cleanups.forEach(cleanup => cleanup());
}
