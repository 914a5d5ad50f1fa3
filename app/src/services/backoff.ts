const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 8000;

/** Exponential backoff with jitter, so that clients do not all return to a server at once. */
export function getBackoffDelay(failureCount: number): number {
  const maxDelay = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return maxDelay * (0.25 + 0.75 * Math.random());
}
