import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { errorBodySchema } from '@upwell/contract';
import * as z from 'zod/mini';
import type { Table } from '../cache/cacheState';
import type { PendingAnswer, PendingComment } from '../queue/pendingAction';
import { actionQueued, actionRejected } from '../queue/queueSlice';

/** Stored on the device across app upgrades: a new field must be optional. */
export const textDraftSchema = z.object({
  text: z.string(),
  /** On a new answer, the question's `termsVersion` that the writer has seen. */
  termsVersion: z.optional(z.number()),
  /** Why the server refused this text, when it came back from the queue. */
  rejection: z.optional(errorBodySchema.shape.code),
});
export type TextDraft = z.infer<typeof textDraftSchema>;

/** Followed by the id of the question to answer, the answer to comment on, or the edited item. */
export type TextDraftKey = `${'answer' | 'comment' | 'edit'}:${string}`;

function getDraftKey({ kind, payload }: PendingAnswer | PendingComment): TextDraftKey {
  return kind === 'answer' ? `answer:${payload.questionId}` : `comment:${payload.answerId}`;
}

const initialState: Table<TextDraft> = {};

export const textDraftsSlice = createSlice({
  name: 'textDrafts',
  initialState,
  reducers: {
    /** `termsVersion` is recorded only when the draft starts. */
    textDraftChanged(
      drafts,
      { payload }: PayloadAction<{ key: TextDraftKey; text: string; termsVersion?: number }>,
    ) {
      const { key, text, termsVersion } = payload;
      drafts[key] = { termsVersion, ...drafts[key], text };
    },
    textDraftDiscarded(drafts, { payload: key }: PayloadAction<string>) {
      Reflect.deleteProperty(drafts, key);
    },
    termsAccepted(drafts, { payload }: PayloadAction<{ key: TextDraftKey; termsVersion: number }>) {
      const draft = drafts[payload.key];
      if (draft) drafts[payload.key] = { text: draft.text, termsVersion: payload.termsVersion };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(actionQueued, (drafts, { payload: { action } }) => {
        if (action.kind !== 'vote') Reflect.deleteProperty(drafts, getDraftKey(action));
      })
      .addCase(actionRejected, (drafts, { payload: { action, code } }) => {
        if (action.kind === 'vote') return;
        const key = getDraftKey(action);
        drafts[key] = {
          text: [drafts[key]?.text, action.payload.text].filter(Boolean).join('\n\n'),
          termsVersion:
            action.kind === 'answer'
              ? Math.min(action.payload.termsVersion, drafts[key]?.termsVersion ?? Infinity)
              : undefined,
          rejection: code,
        };
      }),
});

export const { textDraftChanged, textDraftDiscarded, termsAccepted } = textDraftsSlice.actions;
