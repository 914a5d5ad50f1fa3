import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { startConnectionMonitor } from './connection/connectionMonitor';
import { startCachePersister } from './persistence/cachePersister';
import { RecordPersister } from './persistence/recordPersister';
import { SESSION_KEY } from './persistence/storageKeys';
import { QueueSender } from './queue/queueSender';
import { rootReducer } from './rootReducer';
import { selectProfile, selectSessionGeneration } from './session/sessionSlice';
import { adoptStoredSession, restoreSession } from './session/sessionThunks';
import type { AppStore } from './types';
import { watchState } from './watchState';

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // The two checks walk the whole state on every action, which is too slow for long lists.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}

function startMemberTasks(store: AppStore, services: Services, memberId: string): () => void {
  const recordPersister = new RecordPersister(store, services.storage, memberId);
  const queueSender = new QueueSender(store, services.storage, recordPersister);
  const stopCachePersister = startCachePersister(store, services.storage, memberId);
  const stopConnectionMonitor = startConnectionMonitor(store, services);
  return () => {
    recordPersister.stop();
    queueSender.stop();
    stopCachePersister();
    stopConnectionMonitor();
  };
}

/** Restores the sign-in, and runs each signed-in member's background tasks. Returns the stop function. */
export function startAppStore(store: AppStore, services: Services): () => void {
  let stopMemberTasks: (() => void) | undefined;

  function restartMemberTasks() {
    const profile = selectProfile(store.getState());
    stopMemberTasks?.();
    stopMemberTasks = profile ? startMemberTasks(store, services, profile.id) : undefined;
  }

  const cleanups = [
    // Subscribed before the tasks, so that they stop before they can see the cleared state.
    watchState(store, selectSessionGeneration, restartMemberTasks),
    services.storage.subscribeToChanges(key => {
      if (key === SESSION_KEY) void store.dispatch(adoptStoredSession());
    }),
    () => stopMemberTasks?.(),
  ];
  restartMemberTasks();
  void store.dispatch(restoreSession());
  return () => cleanups.forEach(cleanup => cleanup());
}
