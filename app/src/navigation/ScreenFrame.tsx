import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

/**
 * In a browser, the stack sets `display: none` on a screen under an opaque one. A virtualized list
 * then measures every row as empty and loses its position, so `ScreenFrame` hides it instead.
 */
export const SCREEN_PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

interface ScreenFrameProps {
  children: ReactNode;
}

export function ScreenFrame({ children }: ScreenFrameProps) {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}
