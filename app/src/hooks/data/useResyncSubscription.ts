import { NavigationContext } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { useAppStore } from '../../store';
import { selectResyncCount } from '../../store/connection/connectionSlice';
import { watchState } from '../../store/watchState';

/**
 * Returns a function that subscribes to resyncs. A covered screen defers its resync until it is
 * focused, which spreads the load when thousands of clients reconnect at once.
 */
export function useResyncSubscription(): (listener: () => void) => () => void {
  const store = useAppStore();
  const navigation = use(NavigationContext);

  return useCallback(
    listener => {
      let isDeferred = false;
      function notifyIfFocused() {
        isDeferred = navigation?.isFocused() === false;
        if (!isDeferred) listener();
      }
      const cleanups = [
        watchState(store, selectResyncCount, notifyIfFocused),
        navigation?.addListener('focus', () => {
          if (isDeferred) notifyIfFocused();
        }),
      ];
      return () => cleanups.forEach(cleanup => cleanup?.());
    },
    [store, navigation],
  );
}
