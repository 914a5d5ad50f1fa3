import { useRef } from 'react';
import { ScrollView, type ScrollViewProps, TextInput } from 'react-native';

/** Leaves room for the field's counter and error. */
const BOTTOM_MARGIN = 32;

/** Keeps the focused field in view as the keyboard shrinks the viewport, or the field grows. */
export function FormScrollView(props: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  function scrollToFocusedInput() {
    const scrollView = scrollViewRef.current;
    scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow(
        (_x, inputTop, _width, inputHeight) => {
          const overflow = inputTop + inputHeight + BOTTOM_MARGIN - (viewportTop + viewportHeight);
          if (overflow > 0) scrollView.scrollTo({ y: scrollOffset.current + overflow });
        },
      );
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={scrollToFocusedInput}
      onContentSizeChange={scrollToFocusedInput}
    />
  );
}
