/** Persistent string storage. Browser tabs share one, so it also coordinates them. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Rejects when the storage is full. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  /** Reports the keys that other tabs change. Returns the unsubscribe function. */
  subscribeToChanges(listener: (key: string) => void): () => void;
  /** Runs `task` while no other tab runs one under the same `lockName`. */
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
}

export type TabCoordination = Pick<KeyValueStorage, 'subscribeToChanges' | 'runExclusive'>;
