import { createContext, type Ref, use } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { cubicBezier } from 'react-native-reanimated';
import { getReadingOrderStyle } from '../common';

const MAX_Z_INDEX = 100;

const REORDER_TRANSITION = {
  transitionProperty: 'top',
  // Longer than the app's other motion, so that the eye can follow a row past its neighbours.
  transitionDuration: 520,
  transitionTimingFunction: cubicBezier(0.45, 0, 0.15, 1.08),
} as const;

// On phones, Reanimated records the previous `top` only while a transition is set.
const INSTANT_TRANSITION = { ...REORDER_TRANSITION, transitionDuration: 0 };

interface AnswerCellSettings {
  /** Off except during a reorder, or a recycled cell would slide in from its last position. */
  isAnimated: boolean;
  rowHandlers?: ViewProps;
}

export const AnswerCellContext = createContext<AnswerCellSettings>({ isAnimated: false });

interface AnswerCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** FlashList's positioned container. In a reorder, a rising row passes over those it overtakes. */
export function AnswerCell({ index, style, ...viewProps }: AnswerCellProps) {
  const { isAnimated, rowHandlers } = use(AnswerCellContext);
  const transition = isAnimated
    ? {
        ...REORDER_TRANSITION,
        zIndex: Math.max(MAX_Z_INDEX - index, 0),
      }
    : INSTANT_TRANSITION;
  return (
    <Animated.View
      {...viewProps}
      {...rowHandlers}
      testID="answer-cell"
      style={[style, getReadingOrderStyle(index), transition]}
    />
  );
}
