import type { AnswerSort } from '@upwell/contract';

/** The order of the rows on screen, which lags behind the true order while someone reads. */
export interface DisplayOrder {
  /** The true order. */
  rankedIds: readonly string[];
  displayedIds: readonly string[];
  /** Answers posted since the rows were last in their true order. */
  newIds: readonly string[];
  /** Whether `displayedIds` differs from `rankedIds`. */
  isStale: boolean;
}

export interface MergeOptions {
  sort: AnswerSort;
  /** Tells a newly posted answer from an older one that a page or a vote brought in. */
  isNewAnswer: (answerId: string) => boolean;
}

function haveSameOrder(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((id, index) => id === second[index]);
}

export function createDisplayOrder(rankedIds: readonly string[]): DisplayOrder {
  return { rankedIds, displayedIds: rankedIds, newIds: [], isStale: false };
}

/**
 * Takes in a new true order without moving a row: removed answers leave, and added ones are
 * appended. Newest withholds an answer that belongs higher up, since at the end it would look old.
 */
export function mergeRanking(
  order: DisplayOrder,
  rankedIds: readonly string[],
  { sort, isNewAnswer }: MergeOptions,
): DisplayOrder {
  const rankedIdSet = new Set(rankedIds);
  const keptIds = order.displayedIds.filter(id => rankedIdSet.has(id));
  const lastKeptId = keptIds.at(-1);
  if (lastKeptId === undefined) return createDisplayOrder(rankedIds);

  const keptIdSet = new Set(keptIds);
  const isAdded = (id: string) => !keptIdSet.has(id);
  const appendIndex = sort === 'newest' ? rankedIds.indexOf(lastKeptId) : 0;
  const withheldIds = rankedIds.slice(0, appendIndex).filter(isAdded);
  const appendedIds = rankedIds.slice(appendIndex).filter(isAdded);

  const displayedIds = [...keptIds, ...appendedIds];
  if (haveSameOrder(displayedIds, rankedIds)) return createDisplayOrder(rankedIds);
  const newIds = new Set([...order.newIds, ...withheldIds, ...appendedIds.filter(isNewAnswer)]);
  return {
    rankedIds,
    // An unchanged array avoids a layout pass.
    displayedIds: haveSameOrder(displayedIds, order.displayedIds)
      ? order.displayedIds
      : displayedIds,
    newIds: [...newIds].filter(id => rankedIdSet.has(id)),
    isStale: true,
  };
}

/** Those of the first `limit` answers that overtake a row, or first appear, in the true order. */
export function findRisingIds({ rankedIds, displayedIds }: DisplayOrder, limit: number): string[] {
  return rankedIds.slice(0, limit).filter((id, index) => {
    const displayedIndex = displayedIds.indexOf(id);
    return displayedIndex === -1 || displayedIndex > index;
  });
}

/** Moves those `pinnedIds` that are in `rankedIds` to its start. */
export function pinAnswers(
  rankedIds: readonly string[],
  pinnedIds: readonly string[],
): readonly string[] {
  if (pinnedIds.length === 0) return rankedIds;
  const isPinned = (id: string) => pinnedIds.includes(id);
  return [...rankedIds.filter(isPinned), ...rankedIds.filter(id => !isPinned(id))];
}
