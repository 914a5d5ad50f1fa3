import type { ServerEventName, ServerEventPayloads } from '@upwell/contract';

export type ServerEvent = {
  [Name in ServerEventName]: { name: Name; payload: ServerEventPayloads[Name] };
}[ServerEventName];

export interface RealtimeListener {
  onEvent?(event: ServerEvent): void;
  /** Connected, with every room joined. Earlier events may have been missed. */
  onConnect?(): void;
  /** The connection dropped, or an attempt to connect failed. A retry follows. */
  onDisconnect?(): void;
}

export interface Realtime {
  /** Returns the unsubscribe function. */
  subscribe(listener: RealtimeListener): () => void;
  /** Connects, and keeps reconnecting until `disconnect`. */
  connect(): void;
  disconnect(): void;
  /** Skips the remaining backoff delay, if a retry is scheduled. */
  retryNow(): void;
  /** Subscribes to a question's events, across reconnects. Returns the unsubscribe function. */
  joinQuestion(questionId: string): () => void;
  /** Resolves when no join is in flight. A fetch that starts afterwards misses no change. */
  waitForJoins(): Promise<void>;
}
