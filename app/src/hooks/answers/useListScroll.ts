import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** How much of the first row may be out of view while the list still counts as at its top. */
const TOP_TOLERANCE = 16;

/** What is at the top of the viewport: the question's summary, the first row, or a later one. */
type ScrollRegion = 'summary' | 'firstRow' | 'laterRows';

function getScrollRegion(offsetPastSummary: number): ScrollRegion {
  // A programmatic scroll can be rounded to just short of its target.
  if (offsetPastSummary < -1) return 'summary';
  return offsetPastSummary <= TOP_TOLERANCE ? 'firstRow' : 'laterRows';
}

export function useListScroll() {
  const listRef = useRef<FlashListRef<string>>(null);
  const metrics = useRef({ offset: 0, summaryHeight: 0 });
  const [region, setRegion] = useState<ScrollRegion>('summary');
  const onArrival = useRef<() => void>(undefined);

  useLayoutEffect(() => {
    if (region === 'laterRows') return;
    onArrival.current?.();
    onArrival.current = undefined;
  }, [region]);

  const actions = useMemo(() => {
    function updateMetrics(change: Partial<typeof metrics.current>) {
      const { offset, summaryHeight } = Object.assign(metrics.current, change);
      setRegion(getScrollRegion(offset - summaryHeight));
    }

    // FlashList follows its first visible row through a reorder, so `reorder` waits for the top.
    function scrollToOffset(targetOffset: number, reorder?: () => void) {
      const { offset, summaryHeight } = metrics.current;
      if (getScrollRegion(offset - summaryHeight) === 'laterRows') onArrival.current = reorder;
      else reorder?.();
      listRef.current?.scrollToOffset({ offset: targetOffset, animated: false });
    }

    return {
      handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
        updateMetrics({ offset: event.nativeEvent.contentOffset.y });
      },
      handleSummaryLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
        updateMetrics({ summaryHeight: layout.height });
      },
      /** Scrolls up to the first row, unless it is in view, and then calls `reorder`. */
      scrollUpToFirstRow(reorder?: () => void) {
        const { offset, summaryHeight } = metrics.current;
        if (offset > summaryHeight) scrollToOffset(summaryHeight, reorder);
        else reorder?.();
      },
      scrollToStart: () => scrollToOffset(0),
      scrollToFirstRow: (reorder: () => void) =>
        scrollToOffset(metrics.current.summaryHeight, reorder),
    };
  }, []);

  return { listRef, region, ...actions };
}
