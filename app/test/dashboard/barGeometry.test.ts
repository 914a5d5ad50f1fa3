import { expect, test } from '@jest/globals';
import { getBarExtent } from '../../src/components/dashboard/barGeometry';

test.each([
  { kind: 'positive', scores: [4, 1], starts: [0, 0], ends: [1, 0.25] },
  { kind: 'tied', scores: [2, 2], starts: [0, 0], ends: [1, 1] },
  { kind: 'zero', scores: [0, 0], starts: [0, 0], ends: [0, 0] },
  { kind: 'negative', scores: [-1, -4], starts: [0.75, 0], ends: [1, 1] },
  { kind: 'mixed', scores: [3, 0, -1], starts: [0.25, 0.25, 0], ends: [1, 0.25, 0.25] },
])('the bars of $kind scores share one scale and one zero axis', ({ scores, starts, ends }) => {
  const bars = scores.map(score => getBarExtent(score, scores));
  expect(bars.map(bar => bar.start)).toEqual(starts);
  expect(bars.map(bar => bar.end)).toEqual(ends);
});
