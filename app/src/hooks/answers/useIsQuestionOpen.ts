import { isQuestionOpen, type Question } from '@upwell/contract';
import { useEffect, useState } from 'react';
import { useNow } from '../useNow';

/** Longer than a tick of `useNow`, and far below the delay at which `setTimeout` overflows. */
const MAX_TIMEOUT_MS = 60_000;

/** Turns false at `closesAt` itself, before the server's closing job sends its event. */
export function useIsQuestionOpen(question: Question | undefined): boolean {
  const now = useNow();
  const [elapsedClosesAt, setElapsedClosesAt] = useState<string>();
  const closesAt = question?.closesAt ?? null;

  useEffect(() => {
    if (closesAt === null) return undefined;
    const delayMs = Date.parse(closesAt) - Date.now();
    if (delayMs > MAX_TIMEOUT_MS) return undefined;
    const timeout = setTimeout(() => setElapsedClosesAt(closesAt), Math.max(delayMs, 0));
    return () => clearTimeout(timeout);
  }, [closesAt, now]);

  return question !== undefined && closesAt !== elapsedClosesAt && isQuestionOpen(question, now);
}
