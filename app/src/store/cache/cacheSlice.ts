import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_UNREAD_COUNT, type Visit } from '@upwell/contract';
import type { ServerEvent } from '../../services/realtime/realtime';
import { pagesReceived } from '../lists/listsSlice';
import { actionConfirmed } from '../queue/queueSlice';
import { serverEventReceived } from '../serverEventReceived';
import { type CacheState, type Entities, initialCacheState } from './cacheState';
import {
  removeItem,
  removeQuestion,
  upsertAnswer,
  upsertAnswerCount,
  upsertComment,
  upsertEntities,
  upsertQuestion,
  upsertScore,
  upsertVisit,
} from './cacheUpdates';

function applyServerEvent(cache: CacheState, { name, payload }: ServerEvent): void {
  switch (name) {
    case 'answer:new': {
      const { answerCount, answerCountRevision, ...answer } = payload;
      upsertAnswerCount(cache, answer.questionId, payload);
      return upsertEntities(cache, { answers: [answer] });
    }
    case 'answer:update':
      return upsertAnswer(cache, payload);
    case 'answer:deleted':
      upsertAnswerCount(cache, payload.questionId, payload);
      return removeItem(cache, payload.id);
    case 'vote:update':
      return payload.answers.forEach(score => upsertScore(cache, score));
    case 'vote:mine':
      return upsertEntities(cache, { votes: [payload] });
    case 'comment:new':
      return upsertEntities(cache, { comments: [payload] });
    case 'comment:update':
      return upsertComment(cache, payload);
    case 'comment:deleted':
      return removeItem(cache, payload.id);
    case 'question:new':
      return upsertEntities(cache, { questions: [payload] });
    case 'question:update':
      return upsertQuestion(cache, payload);
    case 'question:closed':
      cache.closings[payload.questionId] = { status: 'closed', closedAt: payload.closedAt };
      return;
    case 'question:revoked':
      return removeQuestion(cache, payload.questionId);
    case 'notification:new':
      if (payload.id in cache.notifications) return;
      cache.unreadCount = Math.min(cache.unreadCount + 1, MAX_UNREAD_COUNT);
      return upsertEntities(cache, { notifications: [payload] });
    case 'notification:update':
      return upsertEntities(cache, { notifications: [payload] });
  }
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: initialCacheState,
  reducers: {
    entitiesReceived: (cache, { payload }: PayloadAction<Entities>) =>
      upsertEntities(cache, payload),
    itemDeleted: (cache, { payload }: PayloadAction<string>) => removeItem(cache, payload),
    questionRevoked: (cache, { payload }: PayloadAction<string>) => removeQuestion(cache, payload),
    questionVisited(cache, { payload }: PayloadAction<Visit & { questionId: string }>) {
      upsertVisit(cache, payload.questionId, { ...payload, newAnswerCount: 0 });
    },
  },
  extraReducers: builder =>
    builder
      .addCase(serverEventReceived, (cache, { payload }) => applyServerEvent(cache, payload))
      .addCase(actionConfirmed, (cache, { payload }) => upsertEntities(cache, payload.entities))
      .addCase(pagesReceived, (cache, { payload }) => {
        for (const page of payload.pages) upsertEntities(cache, page.entities);
      }),
});

export const { entitiesReceived, itemDeleted, questionRevoked, questionVisited } =
  cacheSlice.actions;
