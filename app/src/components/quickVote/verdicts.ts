import type { VoteValue } from '@upwell/contract';

const SWIPE_THRESHOLD = 80;

export const VERDICT_OPTIONS = [
  { value: 1, name: 'up', icon: 'arrow-up-bold', tone: 'primary' },
  { value: -1, name: 'down', icon: 'arrow-down-bold', tone: 'danger' },
  { value: 0, name: 'skip', icon: 'debug-step-over', tone: 'neutral' },
] as const;

/** The verdict of a drag by `x` and `y`: up, down, or sideways to skip. `null` if it is too short. */
export function getSwipeVerdict(x: number, y: number): VoteValue | null {
  'worklet';
  if (Math.hypot(x, y) < SWIPE_THRESHOLD) return null;
  if (Math.abs(x) > Math.abs(y)) return 0;
  return y < 0 ? 1 : -1;
}
