import type { AppStore, RootState } from './types';

/** Calls `listener` when the selected value changes. Returns the unsubscribe function. */
export function watchState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): () => void {
  let previousValue = selectValue(store.getState());
  // Redux still calls a subscriber that was removed during the current dispatch.
  let isSubscribed = true;
  const unsubscribe = store.subscribe(() => {
    const value = selectValue(store.getState());
    if (!isSubscribed || value === previousValue) return;
    previousValue = value;
    listener(value);
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}
