import { useMemo, useState } from 'react';
import type { GestureResponderEvent, ScrollViewProps } from 'react-native';

/** Whether a finger is on the list, or a pointer is over one of its rows. */
export function useListInteraction() {
  const [isTouched, setIsTouched] = useState(false);
  // A phone cancels the touch once it becomes a scroll, although the finger is still down.
  const [isDragged, setIsDragged] = useState(false);
  const [isHovered, setIsHovered] = useState(false);

  const handlers = useMemo(() => {
    const startHover = () => setIsHovered(true);
    const endHover = () => setIsHovered(false);
    const updateTouch = (event: GestureResponderEvent) =>
      setIsTouched(event.nativeEvent.touches.length > 0);
    return {
      listHandlers: {
        onTouchStart: updateTouch,
        onTouchEnd: updateTouch,
        onTouchCancel: () => setIsTouched(false),
        onPointerLeave: endHover,
      },
      scrollHandlers: {
        onScrollBeginDrag: () => setIsDragged(true),
        onScrollEndDrag: () => setIsDragged(false),
      },
      rowHandlers: {
        onPointerEnter: startHover,
        onPointerMove: startHover,
        onPointerLeave: endHover,
      },
    } satisfies Record<string, ScrollViewProps>;
  }, []);

  return { isInteracting: isTouched || isDragged || isHovered, ...handlers };
}
