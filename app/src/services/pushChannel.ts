import type { Notification } from '@upwell/contract';

export type PushPermission = 'granted' | 'denied';

/** Delivers alerts. The app ships no implementation: an entry point may hand one in. */
export interface PushChannel {
  requestPermission(): Promise<PushPermission>;
  /** The address of this device on the channel, or `null` without permission. */
  getToken(): Promise<string | null>;
  /** Returns the unsubscribe function. */
  onMessage(listener: (notification: Notification) => void): () => void;
}
