import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '@upwell/contract';
import type { Entities, Table } from '../cache/cacheState';
import { serverEventReceived } from '../serverEventReceived';
import type { PendingAction } from './pendingAction';

const initialState: Table<PendingAction> = {};

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    /** A vote replaces the queued vote on its answer, even one in flight. Entries never change. */
    actionQueued(
      queue,
      { payload }: PayloadAction<{ action: PendingAction; replacedId?: string }>,
    ) {
      if (payload.replacedId) Reflect.deleteProperty(queue, payload.replacedId);
      queue[payload.action.id] = payload.action;
    },
    actionConfirmed(queue, { payload }: PayloadAction<{ actionId: string; entities: Entities }>) {
      Reflect.deleteProperty(queue, payload.actionId);
    },
    actionRejected(queue, { payload }: PayloadAction<{ action: PendingAction; code: ErrorCode }>) {
      Reflect.deleteProperty(queue, payload.action.id);
    },
  },
  extraReducers: builder =>
    builder.addCase(serverEventReceived, (queue, { payload: event }) => {
      // The event confirms the action as its reply does, and can arrive first.
      if (event.name === 'answer:new' || event.name === 'comment:new') {
        Reflect.deleteProperty(queue, event.payload.id);
      }
    }),
});

export const { actionQueued, actionConfirmed, actionRejected } = queueSlice.actions;
