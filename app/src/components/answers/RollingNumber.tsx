import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { formatNumber } from '../../i18n';
import { type ColorName, durationsMs } from '../../theme/tokens';
import { AppText } from '../common';

const ROLL_DISTANCE = 12;

function createRollStyles(distance: number) {
  const timing = {
    animationDuration: durationsMs.medium,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'both',
  } as const;
  return {
    incoming: {
      ...timing,
      // Starts half visible, so that the first frame after a tap already shows the new value.
      animationName: css.keyframes({
        from: { opacity: 0.5, transform: [{ translateY: distance }] },
      }),
    },
    outgoing: {
      ...timing,
      animationName: css.keyframes({
        from: { opacity: 0.5 },
        to: { opacity: 0, transform: [{ translateY: -distance }] },
      }),
    },
  };
}

const ROLL_UP = createRollStyles(ROLL_DISTANCE);
const ROLL_DOWN = createRollStyles(-ROLL_DISTANCE);

interface RollingNumberProps {
  value: number;
  color: ColorName;
  /** Identifies what is counted. When it changes, as in a recycled row, the value does not roll. */
  itemId: string;
}

export function RollingNumber({ value, color, itemId }: RollingNumberProps) {
  const isMotionReduced = useReducedMotion();
  const [roll, setRoll] = useState({ itemId, from: value, to: value });
  if (roll.itemId !== itemId || roll.to !== value) {
    const shouldRoll = roll.itemId === itemId && !isMotionReduced;
    setRoll({ itemId, from: shouldRoll ? roll.to : value, to: value });
  }

  useEffect(() => {
    if (roll.from === roll.to) return undefined;
    const timeout = setTimeout(() => setRoll({ ...roll, from: roll.to }), durationsMs.medium);
    return () => clearTimeout(timeout);
  }, [roll]);

  // Never the target of a touch, because a roll would unmount it before the touch ends.
  function renderNumber(number: number) {
    return (
      <AppText
        variant="subheading"
        weight="bold"
        color={color}
        className="pointer-events-none text-center"
      >
        {formatNumber(number)}
      </AppText>
    );
  }

  if (roll.from === roll.to) return renderNumber(value);
  const styles = roll.to > roll.from ? ROLL_UP : ROLL_DOWN;
  return (
    <View key={roll.to} className="pointer-events-none self-stretch">
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.outgoing]}>
        {renderNumber(roll.from)}
      </Animated.View>
      <Animated.View style={styles.incoming}>{renderNumber(roll.to)}</Animated.View>
    </View>
  );
}
