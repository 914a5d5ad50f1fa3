import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { type RootState, useAppSelector } from '../../store';
import { selectPendingAnswers } from '../../store/queue/queueSelectors';

export const JUST_POSTED_DURATION_MS = 4000;

function selectQueuedAnswerIds(state: RootState, questionId: string): string[] {
  return selectPendingAnswers(state)
    .filter(action => action.payload.questionId === questionId)
    .map(action => action.id);
}

/** The viewer's new answers: while they are queued, and for a few seconds on screen afterwards. */
export function useJustPostedIds(questionId: string) {
  const isFocused = useIsFocused();
  const queuedIds = useAppSelector(state => selectQueuedAnswerIds(state, questionId), shallowEqual);
  const [answerIds, setAnswerIds] = useState(queuedIds);
  const addedIds = queuedIds.filter(id => !answerIds.includes(id));
  if (addedIds.length > 0) setAnswerIds([...addedIds, ...answerIds]);

  const [wasFocused, setWasFocused] = useState(isFocused);
  if (wasFocused !== isFocused) {
    setWasFocused(isFocused);
    if (!isFocused) setAnswerIds(queuedIds);
  }

  const isExpiring = isFocused && answerIds.length > 0 && queuedIds.length === 0;
  useEffect(() => {
    if (!isExpiring) return undefined;
    const timeout = setTimeout(() => setAnswerIds([]), JUST_POSTED_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isExpiring]);

  const clearJustPostedIds = useCallback(() => setAnswerIds(queuedIds), [queuedIds]);
  return { justPostedIds: answerIds, clearJustPostedIds };
}
