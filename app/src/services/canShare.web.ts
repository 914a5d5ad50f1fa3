/** Several desktop browsers lack the Web Share API. */
export function canShare(): boolean {
  return 'share' in navigator;
}
