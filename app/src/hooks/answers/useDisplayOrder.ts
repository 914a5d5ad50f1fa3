import { useCallback, useEffect, useState } from 'react';
import {
  createDisplayOrder,
  type DisplayOrder,
  findRisingIds,
  type MergeOptions,
  mergeRanking,
} from './displayOrder';

export const IDLE_DELAY_MS = 1200;
const TRANSITION_WINDOW_MS = 1100;
const MAX_RISING_COUNT = 12;

interface DisplayOrderOptions extends MergeOptions {
  /** When it changes, the true order is shown at once. */
  resetKey: string;
  /** Whether a finger, a pointer or the scroll position keeps the rows in place. */
  isLocked: boolean;
}

interface DisplayOrderState {
  resetKey: string;
  order: DisplayOrder;
  /** Stays set until the order is applied, so that the pill outlasts the pointer's way to it. */
  wasDeferred?: boolean;
  /** Set while the rows move to their new ranks. */
  risingIds?: readonly string[];
}

function startReorder({ resetKey, order }: DisplayOrderState): DisplayOrderState {
  const risingIds = findRisingIds(order, MAX_RISING_COUNT);
  return { resetKey, order: createDisplayOrder(order.rankedIds), risingIds };
}

/** Follows `rankedIds` once the list has been unlocked for `IDLE_DELAY_MS`. */
export function useDisplayOrder(
  rankedIds: readonly string[],
  { resetKey, isLocked, ...mergeOptions }: DisplayOrderOptions,
) {
  const [state, setState] = useState<DisplayOrderState>({
    resetKey,
    order: createDisplayOrder(rankedIds),
  });
  const { order, wasDeferred = false, risingIds } = state;
  const isDeferred = order.isStale && (isLocked || wasDeferred);

  if (state.resetKey !== resetKey) {
    setState({ resetKey, order: createDisplayOrder(rankedIds) });
  } else if (order.rankedIds !== rankedIds) {
    setState({ ...state, order: mergeRanking(order, rankedIds, mergeOptions) });
  } else if (isDeferred !== wasDeferred) {
    setState({ ...state, wasDeferred: isDeferred });
  }

  useEffect(() => {
    if (!order.isStale || isLocked) return undefined;
    const timeout = setTimeout(() => setState(startReorder), IDLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [order.isStale, isLocked]);

  useEffect(() => {
    if (!risingIds) return undefined;
    const endTransition = () => setState(current => ({ ...current, risingIds: undefined }));
    const timeout = setTimeout(endTransition, TRANSITION_WINDOW_MS);
    return () => clearTimeout(timeout);
  }, [risingIds]);

  return {
    displayedIds: order.displayedIds,
    newCount: order.newIds.length,
    isDeferred,
    risingIds,
    applyOrder: useCallback(() => setState(startReorder), [setState]),
  };
}
