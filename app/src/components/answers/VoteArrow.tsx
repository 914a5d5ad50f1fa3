import type { VoteDirection } from '@upwell/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { colors, durationsMs } from '../../theme/tokens';
import { Icon, Touchable } from '../common';
import { getToggleProps } from './getToggleProps';
import { playVoteHaptic } from './playVoteHaptic';

const UP = {
  name: 'up',
  icon: 'arrow-up-bold-outline',
  selectedIcon: 'arrow-up-bold',
  color: 'primary',
  tint: 'primary-tint',
  className: 'justify-end',
} as const;
const DOWN = {
  name: 'down',
  icon: 'arrow-down-bold-outline',
  selectedIcon: 'arrow-down-bold',
  color: 'danger',
  tint: 'danger-tint',
  className: 'justify-start',
} as const;

const IMPULSE_CONFIG = { duration: 70 };
const SPRING_CONFIG = { duration: durationsMs.medium, dampingRatio: 0.45 };

interface VoteArrowProps {
  direction: VoteDirection;
  isSelected: boolean;
  onPress: (direction: VoteDirection) => void;
}

export const VoteArrow = memo(function VoteArrow({
  direction,
  isSelected,
  onPress,
}: VoteArrowProps) {
  const { t } = useTranslation('answers');
  const arrow = direction === 1 ? UP : DOWN;
  const impulse = useSharedValue(0);
  const springStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -4 * direction * impulse.get() },
      { scale: 1 + 0.15 * impulse.get() },
    ],
  }));

  function handlePress() {
    onPress(direction);
    playVoteHaptic();
    impulse.set(withSequence(withTiming(1, IMPULSE_CONFIG), withSpring(0, SPRING_CONFIG)));
  }

  return (
    <Touchable
      aria-label={t(`vote.${arrow.name}`)}
      {...getToggleProps(isSelected)}
      onPress={handlePress}
      className={`h-target w-target items-center rounded-xl ${arrow.className}`}
    >
      <Animated.View
        style={[styles.tile, isSelected && { backgroundColor: colors[arrow.tint] }, springStyle]}
      >
        <Icon
          name={isSelected ? arrow.selectedIcon : arrow.icon}
          size={26}
          color={isSelected ? arrow.color : 'muted'}
        />
      </Animated.View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { width: 40, height: 36, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
