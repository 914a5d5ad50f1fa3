import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { sizes } from '../../theme/tokens';

const COLUMN_STYLE = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' } as const;

// react-native-web takes every scroll event for a drag, which would blur the focused field.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A screen's list. In a wide window it extends past the column, so that the margins scroll it too. */
export function VirtualList<Item>({ contentContainerStyle, ...props }: VirtualListProps<Item>) {
  const marginWidth = Math.max(useWindowDimensions().width - sizes.column, 0) / 2;
  return (
    <FlashList
      {...props}
      style={{ marginHorizontal: -marginWidth }}
      contentContainerStyle={[COLUMN_STYLE, contentContainerStyle]}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
    />
  );
}
