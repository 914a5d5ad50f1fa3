import type { UnscoredAnswer, VoteValue } from '@upwell/contract';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Api } from '../../services/api/api';
import { getRow } from '../../store/cache/shardedTable';
import { type RootState, selectIsDeleted, setVote, useAppSelector, useAppStore } from '../../store';
import { selectPendingVotes } from '../../store/queue/queueSelectors';
import { selectMyVote } from '../../store/viewSelectors';
import { useApiQuery } from '../data';

export interface Verdict {
  answer: UnscoredAnswer;
  /** 0 is a skip. */
  value: VoteValue;
}

/** A skip sends 0, which would remove a vote cast on another device since the batch was fetched. */
function selectCanRate(state: RootState, answerId: string): boolean {
  return !selectIsDeleted(state, answerId) && selectMyVote(state, answerId) === 0;
}

/** One batch of Quick vote. Verdicts are ordinary queued votes, so they work offline too. */
export function useQuickVote(questionId: string) {
  const store = useAppStore();
  const [batch, setBatch] = useState<UnscoredAnswer[]>();
  const [verdicts, setVerdicts] = useState<Verdict[]>([]);

  const fetchBatch = useCallback(
    async (api: Api) => {
      // The server cannot leave out an answer whose vote it has not received yet.
      const queuedVotes = selectPendingVotes(store.getState());
      const { items } = await api.getQuickVoteBatch(questionId);
      return items.filter(answer => !queuedVotes.has(answer.id));
    },
    [store, questionId],
  );
  // Disabled after the first reply, so that a reconnect does not replace the batch.
  const { data, failure, refetch } = useApiQuery(batch ? null : fetchBatch, { questionId });
  if (data && !batch) setBatch(data);

  const remainingAnswers = useAppSelector(
    state =>
      (batch ?? []).filter(
        answer =>
          !verdicts.some(verdict => verdict.answer === answer) && selectCanRate(state, answer.id),
      ),
    shallowEqual,
  );
  const [currentAnswer] = remainingAnswers;
  const cachedAnswer = useAppSelector(
    state => currentAnswer && getRow(state.cache.answers, currentAnswer.id),
  );
  const wasEdited = currentAnswer && cachedAnswer && cachedAnswer.revision > currentAnswer.revision;

  function recordVerdict(value: VoteValue) {
    if (!currentAnswer) return;
    store.dispatch(setVote(currentAnswer, { value, verdict: 'record' }));
    setVerdicts([...verdicts, { answer: currentAnswer, value }]);
  }

  function undoVerdict() {
    const lastVerdict = verdicts.at(-1);
    if (!lastVerdict) return;
    store.dispatch(setVote(lastVerdict.answer, { value: 0, verdict: 'retract' }));
    setVerdicts(verdicts.slice(0, -1));
  }

  return {
    isLoaded: batch !== undefined,
    failure,
    refetch,
    currentAnswer: wasEdited ? { ...currentAnswer, text: cachedAnswer.text } : currentAnswer,
    verdicts,
    total: verdicts.length + remainingAnswers.length,
    recordVerdict,
    undoVerdict,
  };
}
