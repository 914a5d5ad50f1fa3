/** Whether the system has a share sheet. Every phone does. */
export function canShare(): boolean {
  return true;
}
