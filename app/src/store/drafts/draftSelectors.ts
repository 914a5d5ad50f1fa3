import { createSelector } from '@reduxjs/toolkit';
import type { ErrorCode } from '@upwell/contract';
import type { RootState } from '../types';

interface DraftSummary {
  kind: 'text' | 'question';
  key: string;
  text: string;
  rejection?: ErrorCode;
}

/** Every draft that holds text, including those whose question or answer no longer opens. */
export const selectDrafts = createSelector(
  [(state: RootState) => state.textDrafts, (state: RootState) => state.questionDrafts],
  (textDrafts, questionDrafts) =>
    [
      ...Object.entries(textDrafts).map(([key, { text, rejection }]): DraftSummary => ({
        kind: 'text',
        key,
        text,
        rejection,
      })),
      ...Object.entries(questionDrafts).map(([key, { title, details }]): DraftSummary => ({
        kind: 'question',
        key,
        text: [title, details].filter(Boolean).join('\n\n'),
      })),
    ].filter(draft => draft.text.trim()),
);

/** Text that the server refused, until its writer posts or discards it. */
export const selectRejectedDrafts = createSelector([selectDrafts], drafts =>
  drafts.filter(draft => draft.rejection),
);

/** The queued actions and drafts that signing out would discard. */
export function selectUnsentCount(state: RootState): number {
  return Object.keys(state.queue).length + selectDrafts(state).length;
}
