import { useEffect } from 'react';
import { selectResyncCount } from '../../store/connection/connectionSlice';
import { useAppStore, useServices } from '../../store/hooks';
import { watchState } from '../../store/watchState';

/**
 * Calls the memoized `fetchData` now, and again whenever events may have been missed. With
 * `questionId`, it first joins that question's room, so no change falls between fetch and events.
 */
export function useLiveFetch(
  fetchData: ((trigger: 'mount' | 'resync') => unknown) | null,
  questionId?: string,
): void {
  const { realtime } = useServices();
  const store = useAppStore();

  useEffect(
    () => (questionId ? realtime.joinQuestion(questionId) : undefined),
    [realtime, questionId],
  );

  useEffect(() => {
    let isActive = true;
    async function fetchAfterJoin(trigger: 'mount' | 'resync') {
      if (questionId) await realtime.waitForJoins();
      if (isActive && store.getState().session.profile) fetchData?.(trigger);
    }
    void fetchAfterJoin('mount');
    const unsubscribe = watchState(store, selectResyncCount, () => void fetchAfterJoin('resync'));
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [store, realtime, fetchData, questionId]);
}
