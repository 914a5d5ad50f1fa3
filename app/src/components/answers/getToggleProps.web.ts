export function getToggleProps(isPressed: boolean): object {
  return { 'aria-pressed': isPressed };
}
