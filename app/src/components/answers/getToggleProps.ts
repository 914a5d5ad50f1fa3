/** VoiceOver and TalkBack read a toggle button's state from `selected`. */
export function getToggleProps(isPressed: boolean): object {
  return { 'aria-selected': isPressed };
}
