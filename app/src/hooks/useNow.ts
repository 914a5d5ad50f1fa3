import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 15_000;

const listeners = new Set<() => void>();
let now = new Date();
let stopClock: (() => void) | undefined;

function updateNow() {
  now = new Date();
  listeners.forEach(listener => listener());
}

function startClock() {
  updateNow();
  const interval = setInterval(updateNow, TICK_INTERVAL_MS);
  // Timers are suspended while the app is in the background.
  const subscription = AppState.addEventListener('change', updateNow);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  if (listeners.size === 1) stopClock = startClock();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}

/** The current time for relative times and countdowns. All callers share one timer. */
export function useNow(): Date {
  return useSyncExternalStore(subscribe, () => now);
}
