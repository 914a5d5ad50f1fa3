import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';

/** The queued actions and drafts that signing out would discard. */
export function selectUnsentCount({ queue, textDrafts, questionDrafts }: RootState): number {
  return (
    Object.keys(queue).length +
    Object.values(textDrafts).filter(draft => draft.text.trim()).length +
    Object.values(questionDrafts).filter(draft => draft.title?.trim() || draft.details?.trim())
      .length
  );
}

/** Text that the server refused, until its writer posts or discards it. */
export const selectRejectedDrafts = createSelector(
  [(state: RootState) => state.textDrafts],
  drafts =>
    Object.entries(drafts).flatMap(([key, { text, rejection }]) =>
      rejection ? [{ key, text, rejection }] : [],
    ),
);
