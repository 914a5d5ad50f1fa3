/** Positions along the chart's width, from 0 to 1. */
export interface BarExtent {
  start: number;
  end: number;
}

/** A bar runs from the zero axis: rightward for a positive score, leftward for a negative one. */
export function getBarExtent(score: number, allScores: readonly number[]): BarExtent {
  const minimum = Math.min(0, ...allScores);
  const range = Math.max(0, ...allScores) - minimum || 1;
  return {
    start: (Math.min(0, score) - minimum) / range,
    end: (Math.max(0, score) - minimum) / range,
  };
}
