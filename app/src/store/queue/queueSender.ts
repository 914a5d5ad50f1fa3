import { getBackoffDelay } from '../../services/backoff';
import type { KeyValueStorage } from '../../services/storage/storage';
import { selectIsOffline, selectResyncCount } from '../connection/connectionSlice';
import type { RecordPersister } from '../persistence/recordPersister';
import type { Failure } from '../result';
import type { AppStore } from '../types';
import { watchState } from '../watchState';
import type { PendingAction } from './pendingAction';
import { selectPendingActions } from './queueSelectors';
import { rejectPendingAction, sendPendingAction } from './sendPendingAction';

const QUEUE_LOCK_NAME = 'upwell/queue';

/** An action that the server keeps failing on must not block those behind it forever. */
export const MAX_SERVER_ERROR_RETRIES = 4;

/** Sends queued actions in order, one request at a time, and from one browser tab at a time. */
export class QueueSender {
  private readonly cleanups: (() => void)[];
  private retryTimer?: ReturnType<typeof setTimeout>;
  /** The transient failures of the action at the head of the queue. */
  private failureCodes: Failure['code'][] = [];
  private isDraining = false;
  private isStopped = false;

  constructor(
    private readonly store: AppStore,
    private readonly storage: KeyValueStorage,
    private readonly persister: RecordPersister,
  ) {
    const drainQueue = () => void this.drainQueue();
    this.cleanups = [
      watchState(store, state => state.queue, drainQueue),
      watchState(store, selectIsOffline, drainQueue),
      // Picks up what a closed tab left unsent.
      watchState(store, selectResyncCount, () => void persister.reloadQueue()),
    ];
    drainQueue();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    this.cleanups.forEach(cleanup => cleanup());
  }

  private getSendableAction(): PendingAction | undefined {
    const state = this.store.getState();
    const isPaused = this.isStopped || this.retryTimer !== undefined || selectIsOffline(state);
    return isPaused ? undefined : selectPendingActions(state)[0];
  }

  private async drainQueue(): Promise<void> {
    if (this.isDraining) return;
    this.isDraining = true;
    try {
      while (this.getSendableAction()) {
        await this.storage.runExclusive(QUEUE_LOCK_NAME, () => this.sendStoredActions());
      }
    } finally {
      this.isDraining = false;
    }
  }

  private async sendStoredActions(): Promise<void> {
    await this.persister.reloadQueue();
    for (let action = this.getSendableAction(); action; action = this.getSendableAction()) {
      const failure = await this.store.dispatch(sendPendingAction(action));
      if (failure) this.handleFailure(action, failure);
      else this.failureCodes = [];
      // The next tab to take the lock must not find the action still stored.
      await this.persister.flushChanges();
    }
  }

  private handleFailure(action: PendingAction, { code, retryAfterSeconds = 0 }: Failure): void {
    // The action waits for the connection, or for the member's next sign-in.
    if (code === 'offline' || code === 'unauthenticated') return;

    const serverErrorCount = this.failureCodes.filter(earlier => earlier === 'internal').length;
    const isTransient =
      code === 'rate_limited' ||
      code === 'unavailable' ||
      (code === 'internal' && serverErrorCount < MAX_SERVER_ERROR_RETRIES);
    if (!isTransient) {
      this.failureCodes = [];
      this.store.dispatch(rejectPendingAction(action, code));
      return;
    }
    const delay = retryAfterSeconds * 1000 + getBackoffDelay(this.failureCodes.length);
    this.failureCodes.push(code);
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      void this.drainQueue();
    }, delay);
  }
}
