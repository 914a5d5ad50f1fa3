import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Calls `refetch` each time the screen regains the focus. */
export function useRefetchOnReturn(refetch: () => Promise<void>): void {
  const navigation = useNavigation();
  const hasLostFocus = useRef(!navigation.isFocused());

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        hasLostFocus.current = true;
      }),
    [navigation],
  );

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (hasLostFocus.current) void refetch();
      }),
    [navigation, refetch],
  );
}
