export function createMemoryTokenStore(initialTokens = null) {
  let storedTokens = initialTokens;
  return {
    usesCookie: false,
    loadTokens: async () => storedTokens,
    saveTokens: async tokens => void (storedTokens = tokens),
    clearTokens: async () => void (storedTokens = null),
  };
}

/** A device's stored data. It outlives an app instance, and several tabs can share it. */
export function createMemoryDisk() {
  return {
    entries: new Map(),
    /** In characters. */ capacity: Infinity,
    subscriptions: new Set(),
    locks: new Map(),
  };
}

/** `KeyValueStorage` for one app instance on `disk`. */
export function createMemoryStorage(disk) {
  function notifyOtherTabs(key) {
    for (const { owner, listener } of disk.subscriptions) {
      if (owner !== storage) listener(key);
    }
  }

  const storage = {
    getItem: async key => disk.entries.get(key) ?? null,
    getAllKeys: async () => [...disk.entries.keys()],
    async setItem(key, value) {
      if (disk.entries.get(key) === value) return;
      const values = [...new Map(disk.entries).set(key, value).values()];
      if (values.join('').length > disk.capacity) throw new Error('The storage is full');
      disk.entries.set(key, value);
      notifyOtherTabs(key);
    },
    async removeItem(key) {
      if (disk.entries.delete(key)) notifyOtherTabs(key);
    },
    subscribeToChanges(listener) {
      const subscription = { owner: storage, listener };
      disk.subscriptions.add(subscription);
      return () => disk.subscriptions.delete(subscription);
    },
    runExclusive(lockName, task) {
      const result = Promise.allSettled([disk.locks.get(lockName)]).then(task);
      disk.locks.set(lockName, result);
      return result;
    },
  };
  return storage;
}
