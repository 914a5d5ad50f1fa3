import { createAction } from '@reduxjs/toolkit';
import type { ServerEvent } from '../services/realtime/realtime';

/** One action for the cache, the lists and the queue, so that they change in the same render. */
export const serverEventReceived = createAction<ServerEvent>('realtime/serverEventReceived');
