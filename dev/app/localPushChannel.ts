import type { PushChannel } from '@upwell/app/src/services/pushChannel';
import type { Realtime } from '@upwell/app/src/services/realtime/realtime';

/** Delivers the socket's `notification:new` events, so it works only while the app is open. */
export function createLocalPushChannel(realtime: Realtime): PushChannel {
  return {
    requestPermission: async () => 'granted',
    getToken: async () => 'local-push-channel',
    onMessage: listener =>
      realtime.subscribe({
        onEvent(event) {
          if (event.name === 'notification:new') listener(event.payload);
        },
      }),
  };
}
