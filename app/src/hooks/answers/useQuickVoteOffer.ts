import { useIsFocused } from '@react-navigation/native';
import { QUICK_VOTE_BATCH_SIZE, QUICK_VOTE_OFFER_THRESHOLD } from '@upwell/contract';
import { useCallback, useEffect, useRef } from 'react';
import type { Api } from '../../services/api/api';
import { type RootState, selectIsOffline, selectQuestion, useAppSelector } from '../../store';
import { getRow } from '../../store/cache/shardedTable';
import { getRankingQuery } from '../../store/lists/answerListSelectors';
import { selectList } from '../../store/lists/listsSlice';
import { selectPendingVotes } from '../../store/queue/queueSelectors';
import { useApiQuery } from '../data';
import { useDebouncedValue } from '../useDebouncedValue';
import { useFrozenValue } from './useFrozenValue';

const REFETCH_DELAY_MS = 1000;

/** An estimate from the loaded pages: only the server knows which answers were skipped. */
function selectUnvotedCount(state: RootState, questionId: string): number {
  const { ownership, votes } = state.cache;
  let count = 0;
  for (const id of selectList(state, getRankingQuery(questionId))?.ids ?? []) {
    if (!getRow(ownership, id) && getRow(votes, id)?.myVote === 0) count += 1;
    if (count === QUICK_VOTE_BATCH_SIZE) break;
  }
  return count;
}

/** The size of the Quick vote batch on offer, or `undefined` when there is no offer. */
export function useQuickVoteOffer(questionId: string, isOpen: boolean): number | undefined {
  const answerCount = useAppSelector(state => selectQuestion(state, questionId)?.answerCount ?? 0);
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);
  const isEligible = isOpen && !isOffline && answerCount >= QUICK_VOTE_OFFER_THRESHOLD;

  // The query runs each time it is enabled: on return to the screen, and after votes are sent.
  const hasQueuedVotes = useAppSelector(state => selectPendingVotes(state).size > 0);
  const fetchCount = useCallback((api: Api) => api.getQuickVoteCount(questionId), [questionId]);
  const { data, refetch } = useApiQuery(
    isEligible && isFocused && !hasQueuedVotes ? fetchCount : null,
    { questionId },
  );
  const serverCount = useFrozenValue(data?.count, data === undefined);

  // Until the first reply, the estimate lets the offer appear with the rows instead of shifting them.
  const count = useAppSelector(state => serverCount ?? selectUnvotedCount(state, questionId));

  const settledAnswerCount = useDebouncedValue(answerCount, REFETCH_DELAY_MS);
  const countedAnswerCount = useRef(answerCount);
  useEffect(() => {
    const change = settledAnswerCount - countedAnswerCount.current;
    countedAnswerCount.current = settledAnswerCount;
    if (change < 0 || (change > 0 && count < QUICK_VOTE_BATCH_SIZE)) void refetch();
  }, [settledAnswerCount, count, refetch]);

  return isEligible && count >= QUICK_VOTE_OFFER_THRESHOLD ? count : undefined;
}
