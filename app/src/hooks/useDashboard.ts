import { useCallback, useEffect } from 'react';
import type { Api } from '../services/api/api';
import type { ServerEvent } from '../services/realtime/realtime';
import { useServices } from '../store';
import { useApiQuery, useQuestion } from './data';

/** Events within this interval share one request. */
const REFETCH_DELAY_MS = 2000;

/** The totals cannot be derived from events, so the question's events trigger a refetch. */
export function useDashboard(questionId: string) {
  const { realtime } = useServices();
  const questionQuery = useQuestion(questionId);
  const getDashboard = useCallback((api: Api) => api.getDashboard(questionId), [questionId]);
  const { data: dashboard, failure, refetch } = useApiQuery(getDashboard, { questionId });
  const isWaitingForClose = failure?.code === 'results_not_ready';

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function handleEvent({ name, payload }: ServerEvent) {
      if (!('questionId' in payload) || payload.questionId !== questionId) return;
      if (isWaitingForClose && name !== 'question:closed') return;
      timeout ??= setTimeout(() => {
        timeout = undefined;
        void refetch();
      }, REFETCH_DELAY_MS);
    }

    const unsubscribe = realtime.subscribe({ onEvent: handleEvent });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [realtime, questionId, isWaitingForClose, refetch]);

  return {
    question: questionQuery.data,
    dashboard,
    failure: questionQuery.failure ?? failure,
    refetch: () => Promise.all([questionQuery.refetch(), refetch()]),
  };
}
