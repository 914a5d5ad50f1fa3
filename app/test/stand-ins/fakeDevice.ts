import { SESSION_KEY } from '../../src/store/persistence/storageKeys';
import { createFakeApi } from './fakeApi';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeRealtime } from './fakeRealtime';
import { createMemoryDisk, createMemoryStorage, createMemoryTokenStore } from './memoryStorage';

function createAppInstance(server, disk, tokenStore) {
  const network = createFakeNetwork();
  const realtime = createFakeRealtime(server, tokenStore);
  const resumeListeners = new Set();

  return {
    network,
    realtime,
    disk,
    services: {
      apiUrl: 'https://upwell.example.com',
      api: createFakeApi(server, network, tokenStore),
      realtime,
      storage: createMemoryStorage(disk),
      subscribeToResume(listener) {
        resumeListeners.add(listener);
        return () => resumeListeners.delete(listener);
      },
    },

    /** Cuts or restores both the requests and the socket. */
    async setOffline(isOffline) {
      network.isOffline = isOffline;
      await (isOffline ? realtime.dropConnection() : realtime.restoreConnection());
    },
    returnFromBackground: () => resumeListeners.forEach(listener => listener()),
    /** New services on the same storage and tokens: the app after a restart, or a second tab. */
    createInstance: () => createAppInstance(server, disk, tokenStore),
  };
}

/** The app's services on the fake server. With `member`, the device is signed in already. */
export function createFakeDevice(server, member) {
  const disk = createMemoryDisk();
  if (member) disk.entries.set(SESSION_KEY, JSON.stringify(member.getProfile()));
  return createAppInstance(
    server,
    disk,
    createMemoryTokenStore(member && server.auth.createSession(member.id)),
  );
}
