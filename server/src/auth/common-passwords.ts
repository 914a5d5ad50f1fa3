import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';

// Score 2 starts at an estimated million guesses.
const MIN_SCORE = 2;

// The estimate runs on the event loop. These two limits bound its duration.
const estimator = new ZxcvbnFactory({
  dictionary,
  graphs: adjacencyGraphs,
  maxLength: 64,
  l33tMaxSubstitutions: 8,
});

/** True for leaked passwords, their repetitions and simple variants, and keyboard sequences. */
export function isCommonPassword(password: string): boolean {
  return estimator.check(password).score < MIN_SCORE;
}
