import { QUICK_VOTE_BATCH_SIZE } from '@upwell/contract';

/** An answer's Quick vote record. A skip raises the count and leaves the sum. */
export interface VerdictTotals {
  verdictCount: number;
  verdictSum: number;
}

const EXPLORATION_WEIGHT = 1.5;

/** An upper confidence bound on the mean verdict: high for promising and for untried answers. */
function computePriority({ verdictCount, verdictSum }: VerdictTotals): number {
  return verdictSum / (verdictCount + 1) + EXPLORATION_WEIGHT / Math.sqrt(verdictCount + 1);
}

/** The candidates to show next, highest priority first, with ties in random order. */
export function selectQuickVoteBatch<Candidate extends VerdictTotals>(
  candidates: Candidate[],
  random: () => number = Math.random,
): Candidate[] {
  return candidates
    .map(candidate => ({ candidate, priority: computePriority(candidate), tieBreak: random() }))
    .sort((first, second) => second.priority - first.priority || first.tieBreak - second.tieBreak)
    .slice(0, QUICK_VOTE_BATCH_SIZE)
    .map(({ candidate }) => candidate);
}
