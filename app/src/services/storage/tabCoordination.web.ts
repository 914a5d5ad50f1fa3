import type { TabCoordination } from './storage';

export const tabCoordination: TabCoordination = {
  subscribeToChanges(listener) {
    function handleStorageEvent({ key }: StorageEvent) {
      if (key !== null) listener(key);
    }
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  },
  runExclusive: async (lockName, task) => navigator.locks.request(lockName, task),
};
