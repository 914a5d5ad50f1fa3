import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';

/** In sending order. */
export const selectPendingActions = createSelector([(state: RootState) => state.queue], queue =>
  Object.values(queue).sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  ),
);

export const selectPendingAnswers = createSelector([selectPendingActions], actions =>
  actions.filter(action => action.kind === 'answer'),
);

export const selectPendingComments = createSelector([selectPendingActions], actions =>
  actions.filter(action => action.kind === 'comment'),
);

/** The latest queued vote, by answer id. */
export const selectPendingVotes = createSelector([selectPendingActions], actions => {
  const votes = actions.filter(action => action.kind === 'vote');
  return new Map(votes.map(vote => [vote.payload.answerId, vote]));
});
