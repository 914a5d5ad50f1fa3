import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import {
  createDisplayOrder,
  findRisingIds,
  mergeRanking,
  pinAnswers,
} from '../../src/hooks/answers/displayOrder';

const POPULAR = { sort: 'popular', isNewAnswer: id => id === 'new' };
const NEWEST = { ...POPULAR, sort: 'newest' };
const initialOrder = createDisplayOrder(['a', 'b', 'c']);

describe('mergeRanking', () => {
  test('keeps the same rows when the ranking changes', () => {
    const order = mergeRanking(initialOrder, ['c', 'a', 'b'], POPULAR);
    expect(order.displayedIds).toBe(initialOrder.displayedIds);
    expect(order.isStale).toBe(true);
  });

  test('is no longer stale when the ranking changes back', () => {
    const staleOrder = mergeRanking(initialOrder, ['c', 'a', 'b'], POPULAR);
    expect(mergeRanking(staleOrder, ['a', 'b', 'c'], POPULAR).isStale).toBe(false);
  });

  test('removes a deleted answer', () => {
    expect(mergeRanking(initialOrder, ['c', 'a'], POPULAR).displayedIds).toEqual(['a', 'c']);
  });

  test.each([POPULAR, NEWEST])('appends the next page under $sort', options => {
    const rankedIds = ['a', 'b', 'c', 'd', 'e'];
    expect(mergeRanking(initialOrder, rankedIds, options)).toEqual(createDisplayOrder(rankedIds));
  });

  test('appends an older answer that rose past the rows, without counting it as new', () => {
    expect(mergeRanking(initialOrder, ['z', 'a', 'b', 'c'], POPULAR)).toMatchObject({
      displayedIds: ['a', 'b', 'c', 'z'],
      newIds: [],
    });
  });

  test('withholds a new answer under Newest', () => {
    expect(mergeRanking(initialOrder, ['new', 'a', 'b', 'c'], NEWEST)).toMatchObject({
      displayedIds: ['a', 'b', 'c'],
      newIds: ['new'],
    });
  });

  test('stops counting a new answer that is deleted', () => {
    const order = mergeRanking(initialOrder, ['new', 'b', 'a', 'c'], POPULAR);
    expect(order.newIds).toEqual(['new']);
    expect(mergeRanking(order, ['b', 'a', 'c'], POPULAR).newIds).toEqual([]);
  });

  test('under Popular, shows each answer once and never reorders the remaining rows', () => {
    const rankings = fc.array(fc.shuffledSubarray([...'abcdefghijkl']), { minLength: 2 });
    fc.assert(
      fc.property(rankings, ([firstRanking, ...laterRankings]) => {
        let order = createDisplayOrder(firstRanking);
        for (const rankedIds of laterRankings) {
          const remainingIds = order.displayedIds.filter(id => rankedIds.includes(id));
          order = mergeRanking(order, rankedIds, POPULAR);
          expect(order.displayedIds.slice(0, remainingIds.length)).toEqual(remainingIds);
          expect(order.displayedIds.toSorted()).toEqual(rankedIds.toSorted());
          expect(order.isStale).toBe(order.displayedIds.join() !== rankedIds.join());
        }
      }),
      { seed: 5 },
    );
  });
});

test('findRisingIds returns the answers that overtake a row or first appear', () => {
  const order = mergeRanking(initialOrder, ['c', 'new', 'a', 'b'], POPULAR);
  expect(findRisingIds(order, 10)).toEqual(['c', 'new']);
});

test('pinAnswers moves only listed answers to the start', () => {
  expect(pinAnswers(['a', 'b', 'c'], ['c', 'deleted'])).toEqual(['c', 'a', 'b']);
});
