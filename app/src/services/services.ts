import type { Api } from './api/api';
import type { PushChannel } from './pushChannel';
import type { Realtime } from './realtime/realtime';
import type { KeyValueStorage } from './storage/storage';

/** The app's outside connections, which its entry point hands in. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  api: Api;
  realtime: Realtime;
  storage: KeyValueStorage;
  /** Reports each return from the background. Returns the unsubscribe function. */
  subscribeToResume(listener: () => void): () => void;
  pushChannel?: PushChannel;
}
