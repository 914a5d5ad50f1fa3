import { QUICK_VOTE_BATCH_SIZE } from '@upwell/contract';

/** An answer's score and Quick vote record. A skip raises the count and leaves the sum. */
export interface VerdictTotals {
  score: number;
  verdictCount: number;
  verdictSum: number;
}

// Tuned on the simulation that `npm run bench -- quick-vote` runs.
const EXPLORATION_WEIGHT = 1.3;
const LEADER_PENALTY = 0.25;

/** Keeps the first few votes on a question from making a leader. */
const MIN_LEADING_SCORE = 10;

/**
 * An upper confidence bound on the mean verdict: high for promising and for untried answers. Leading
 * answers get a penalty, because readers of the Popular list already see them.
 */
function computePriority(
  { score, verdictCount, verdictSum }: VerdictTotals,
  leadingScore: number,
): number {
  const upperBound =
    verdictSum / (verdictCount + 1) + EXPLORATION_WEIGHT / Math.sqrt(verdictCount + 1);
  return upperBound - (LEADER_PENALTY * Math.max(score, 0)) / leadingScore;
}

/** The candidates to show next, highest priority first, with ties in random order. */
export function selectQuickVoteBatch<Candidate extends VerdictTotals>(
  candidates: Candidate[],
  random: () => number = Math.random,
): Candidate[] {
  const leadingScore = candidates.reduce(
    (max, { score }) => Math.max(max, score),
    MIN_LEADING_SCORE,
  );
  return candidates
    .map(candidate => ({
      candidate,
      priority: computePriority(candidate, leadingScore),
      tieBreak: random(),
    }))
    .sort((first, second) => second.priority - first.priority || first.tieBreak - second.tieBreak)
    .slice(0, QUICK_VOTE_BATCH_SIZE)
    .map(({ candidate }) => candidate);
}
