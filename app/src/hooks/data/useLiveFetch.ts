import { useEffect, useState } from 'react';
import { selectIsRevoked, useAppSelector, useAppStore, useServices } from '../../store';
import { useResyncSubscription } from './useResyncSubscription';

export type FetchTrigger = 'mount' | 'resync';

/**
 * Calls the memoized `fetchData` now, and again whenever events may have been missed. With
 * `questionId`, it first joins that question's room, so no change falls between fetch and events.
 */
export function useLiveFetch(
  fetchData: ((trigger: FetchTrigger) => unknown) | null,
  questionId?: string,
): void {
  const { realtime } = useServices();
  const store = useAppStore();
  const subscribeToResync = useResyncSubscription();
  const isRevoked = useAppSelector(
    state => questionId !== undefined && selectIsRevoked(state, questionId),
  );
  // An earlier revocation is checked again, in case the new invitation's event was missed.
  const [wasRevokedAtMount] = useState(isRevoked);

  useEffect(
    () => (questionId && !isRevoked ? realtime.joinQuestion(questionId) : undefined),
    [realtime, questionId, isRevoked],
  );

  useEffect(() => {
    if (isRevoked && !wasRevokedAtMount) return undefined;
    let isActive = true;
    async function fetchAfterJoin(trigger: FetchTrigger) {
      if (questionId) await realtime.waitForJoins();
      if (isActive && store.getState().session.profile) fetchData?.(trigger);
    }
    void fetchAfterJoin('mount');
    const unsubscribe = subscribeToResync(() => void fetchAfterJoin('resync'));
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [store, realtime, subscribeToResync, fetchData, questionId, isRevoked, wasRevokedAtMount]);
}
