import { useMemo, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** Whether a finger is on the list, or a pointer is over one of its rows. */
export function useListInteraction() {
  const [isTouched, setIsTouched] = useState(false);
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
      rowHandlers: {
        onPointerEnter: startHover,
        onPointerMove: startHover,
        onPointerLeave: endHover,
      },
    } satisfies Record<string, ViewProps>;
  }, []);

  return { isInteracting: isTouched || isHovered, ...handlers };
}
