import type { KeyValueStorage } from '../../services/storage/storage';
import { showStorageFullToast } from '../toasts';
import type { AppStore } from '../types';
import { watchState } from '../watchState';
import { getRecordKey, parseRecordKey, readRecords, RECORD_SLICES, recordsLoaded } from './records';
import { getCacheKey, getMemberPrefix, listKeys } from './storageKeys';
import { writeJson } from './storedJson';

/** Writes one member's queue, drafts and preferences as they change, and reads other tabs' changes. */
export class RecordPersister {
  /** What this tab last wrote or read, by storage key. */
  private readonly storedValues: Map<string, unknown>;
  private readonly cleanups: (() => void)[];
  private lastOperation = Promise.resolve();
  private isStopped = false;
  private isStorageFull = false;

  constructor(
    private readonly store: AppStore,
    private readonly storage: KeyValueStorage,
    private readonly memberId: string,
  ) {
    this.storedValues = this.getCurrentValues();
    this.cleanups = [
      ...RECORD_SLICES.map(slice =>
        watchState(
          store,
          state => state[slice],
          () => void this.flushChanges(),
        ),
      ),
      storage.subscribeToChanges(key => {
        // The sender reloads the queue while it holds the lock.
        if (!this.isQueueKey(key)) void this.runInOrder(() => this.loadRecords([key]));
      }),
    ];
  }

  stop(): void {
    this.isStopped = true;
    this.cleanups.forEach(cleanup => cleanup());
  }

  flushChanges(): Promise<void> {
    return this.runInOrder(() => this.writeChanges());
  }

  /** Adopts the actions that other tabs queued, and drops those that they have sent. */
  reloadQueue(): Promise<void> {
    return this.runInOrder(async () => {
      const storedKeys = new Set(await listKeys(this.storage, getMemberPrefix(this.memberId)));
      const addedKeys = [...storedKeys].filter(key => !this.storedValues.has(key));
      const removedKeys = [...this.storedValues.keys()].filter(key => !storedKeys.has(key));
      await this.loadRecords([...addedKeys, ...removedKeys].filter(key => this.isQueueKey(key)));
    });
  }

  private runInOrder(operation: () => Promise<void>): Promise<void> {
    // After a failure `storedValues` still differs from the state, so the next flush retries.
    this.lastOperation = this.lastOperation.then(operation).catch(() => {});
    return this.lastOperation;
  }

  private isQueueKey(key: string): boolean {
    return parseRecordKey(this.memberId, key)?.slice === 'queue';
  }

  private getCurrentValues(): Map<string, unknown> {
    const values = new Map<string, unknown>();
    for (const slice of RECORD_SLICES) {
      for (const [id, value] of Object.entries(this.store.getState()[slice])) {
        values.set(getRecordKey(this.memberId, { slice, id }), value);
      }
    }
    return values;
  }

  private async loadRecords(keys: string[]): Promise<void> {
    const records = await readRecords(this.storage, this.memberId, keys);
    if (this.isStopped || records.length === 0) return;
    for (const record of records) {
      const key = getRecordKey(this.memberId, record);
      if (record.value === undefined) this.storedValues.delete(key);
      else this.storedValues.set(key, record.value);
    }
    this.store.dispatch(recordsLoaded(records));
  }

  /** Removals come last, so text that moves between a draft and the queue is always stored. */
  private async writeChanges(): Promise<void> {
    const values = this.getCurrentValues();
    for (const [key, value] of values) {
      if (this.isStopped) return;
      if (this.storedValues.get(key) === value) continue;
      if (!(await this.writeRecord(key, value))) return;
      this.storedValues.set(key, value);
    }
    for (const key of this.storedValues.keys()) {
      if (this.isStopped) return;
      if (values.has(key)) continue;
      await this.storage.removeItem(key);
      this.storedValues.delete(key);
    }
  }

  /** Evicts the cache if the storage is full, and warns once if that is not enough. */
  private async writeRecord(key: string, value: unknown): Promise<boolean> {
    let isWritten = await writeJson(this.storage, key, value);
    if (!isWritten) {
      await this.storage.removeItem(getCacheKey(this.memberId));
      isWritten = await writeJson(this.storage, key, value);
    }
    if (!isWritten && !this.isStorageFull) showStorageFullToast();
    this.isStorageFull = !isWritten;
    return isWritten;
  }
}
