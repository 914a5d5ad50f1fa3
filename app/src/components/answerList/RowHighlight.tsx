import { StyleSheet } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { colors, shadows } from '../../theme/tokens';

const FLASH_ANIMATION = {
  opacity: 0,
  animationName: css.keyframes({ '15%': { opacity: 1 }, '60%': { opacity: 1 } }),
  animationDuration: 1000,
};

interface RowHighlightProps {
  /** Fades in and out once, instead of staying. */
  isBrief: boolean;
}

/** An outline over a card, which leaves the card's size alone. */
export function RowHighlight({ isBrief }: RowHighlightProps) {
  return <Animated.View style={[styles.outline, isBrief && FLASH_ANIMATION]} />;
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors['primary-light'],
    boxShadow: shadows.brand,
  },
});
