import { Platform } from 'react-native';

/** For a list beside a text field: a drag dismisses the keyboard, and a tap reaches its row. */
export const LIST_KEYBOARD_PROPS = {
  // react-native-web takes every scroll event for a drag, which would blur the field.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;
