import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ANSWER_COMPARATORS, applyVote, toggleVote } from '../src/index.js';

test('after any taps, the counts include exactly the final vote', () => {
  fc.assert(
    fc.property(
      fc.nat(50),
      fc.nat(50),
      fc.array(fc.constantFrom(1, -1)),
      (upCount, downCount, taps) => {
        let counts = { score: upCount - downCount, upCount, downCount };
        let myVote = 0;
        for (const direction of taps) {
          const nextVote = toggleVote(myVote, direction);
          counts = applyVote(counts, myVote, nextVote);
          myVote = nextVote;
        }

        expect(counts).toEqual({
          score: upCount - downCount + myVote,
          upCount: myVote === 1 ? upCount + 1 : upCount,
          downCount: myVote === -1 ? downCount + 1 : downCount,
        });
      },
    ),
    { seed: 20270108 },
  );
});

test('Popular orders by score, upCount, time and id', () => {
  const [earlier, later] = ['2027-01-01T00:00:00.000Z', '2027-01-02T00:00:00.000Z'];
  const expected = [
    { score: 2, upCount: 2, createdAt: earlier, id: 'a' },
    { score: 1, upCount: 9, createdAt: earlier, id: 'b' },
    { score: 1, upCount: 1, createdAt: later, id: 'c' },
    { score: 1, upCount: 1, createdAt: earlier, id: 'e' },
    { score: 1, upCount: 1, createdAt: earlier, id: 'd' },
  ];

  expect(expected.toReversed().sort(ANSWER_COMPARATORS.popular)).toEqual(expected);
});
