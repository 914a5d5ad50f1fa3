import { createHttpApi } from './api/httpApi';
import { createHttpTransport } from './api/httpTransport';
import { subscribeToResume } from './appResume';
import { SocketRealtime } from './realtime/socketRealtime';
import type { Services } from './services';
import { deviceStorage } from './storage/deviceStorage';
import { createDeviceTokenStore } from './tokens/deviceTokenStore';
import { TokenManager } from './tokens/tokenManager';

export function createServices(serverUrl: string): Services {
  const apiUrl = serverUrl.replace(/\/$/, '');
  const transport = createHttpTransport(apiUrl);
  const tokenManager = new TokenManager(transport, createDeviceTokenStore());
  return {
    apiUrl,
    api: createHttpApi(transport, tokenManager),
    realtime: new SocketRealtime(apiUrl, tokenManager),
    storage: deviceStorage,
    subscribeToResume,
  };
}
