import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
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

  const actions = useMemo(() => {
    function updateMetrics(change: Partial<typeof metrics.current>) {
      const { offset, summaryHeight } = Object.assign(metrics.current, change);
      setRegion(getScrollRegion(offset - summaryHeight));
    }

    function scrollToOffset(offset: number) {
      // Otherwise a reorder in the same update makes FlashList scroll after the first visible row.
      listRef.current?.prepareForLayoutAnimationRender();
      listRef.current?.scrollToOffset({ offset, animated: false });
    }

    return {
      handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
        updateMetrics({ offset: event.nativeEvent.contentOffset.y });
      },
      handleSummaryLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
        // In a browser, a screen under another one has no size.
        if (layout.width > 0) updateMetrics({ summaryHeight: layout.height });
      },
      /** Scrolls up to the first row. Call it before replacing the order of the rows. */
      rewindList() {
        const { offset, summaryHeight } = metrics.current;
        if (offset > summaryHeight) scrollToOffset(summaryHeight);
      },
      scrollToStart: () => scrollToOffset(0),
      scrollToFirstRow: () => scrollToOffset(metrics.current.summaryHeight),
    };
  }, []);

  return { listRef, region, ...actions };
}
