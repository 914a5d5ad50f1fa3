import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

/** react-native-web activates only buttons on Space. ARIA expects it of checkboxes and tabs too. */
export function getSpaceKeyProps(role: Role, onPress: () => void): object {
  if (role === 'button' || role === 'link') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
