import type { VoteValue } from '@upwell/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs } from '../../theme/tokens';
import { Pill } from '../common';
import { getSwipeVerdict, VERDICT_OPTIONS } from './verdicts';

/** Above a scroll view's own threshold, so that long text inside the card scrolls first. */
const MIN_DRAG_DISTANCE = 20;
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.08;
const EXIT_DISTANCE = 360;
const MOTION_CONFIG = { duration: durationsMs.medium };

interface SwipeableCardProps {
  /** Once set, the card leaves in that verdict's direction. It returns when unset by an undo. */
  verdict: VoteValue | undefined;
  onSwipe: (value: VoteValue) => void;
  children: ReactNode;
}

export function SwipeableCard({ verdict, onSwipe, children }: SwipeableCardProps) {
  const { t } = useTranslation('answers');
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const opacity = useSharedValue(1);
  const [previewValue, setPreviewValue] = useState<VoteValue | null>(null);
  const isActive = verdict === undefined;
  const preview = VERDICT_OPTIONS.find(option => option.value === (verdict ?? previewValue));

  useEffect(() => {
    const skipDirection = x.get() < 0 ? -1 : 1;
    x.set(withTiming(verdict === 0 ? skipDirection * EXIT_DISTANCE : 0, MOTION_CONFIG));
    y.set(withTiming(-(verdict ?? 0) * EXIT_DISTANCE, MOTION_CONFIG));
    opacity.set(withTiming(verdict === undefined ? 1 : 0, MOTION_CONFIG));
  }, [verdict, x, y, opacity]);

  useAnimatedReaction(
    () => getSwipeVerdict(x.get(), y.get()),
    (value, previousValue) => {
      if (value !== previousValue) scheduleOnRN(setPreviewValue, value);
    },
  );

  const pan = Gesture.Pan()
    .enabled(isActive)
    .minDistance(MIN_DRAG_DISTANCE)
    .onUpdate(event => {
      x.set(event.translationX);
      y.set(event.translationY);
    })
    .onEnd((event, isCompleted) => {
      const value = getSwipeVerdict(
        event.translationX + event.velocityX * PROJECTION_SECONDS,
        event.translationY + event.velocityY * PROJECTION_SECONDS,
      );
      if (isCompleted && value !== null) return scheduleOnRN(onSwipe, value);
      x.set(withSpring(0, MOTION_CONFIG));
      y.set(withSpring(0, MOTION_CONFIG));
    });

  const dragStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { rotate: `${x.get() / 30}deg` }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        aria-hidden={!isActive}
        style={[StyleSheet.absoluteFill, !isActive && styles.inactive, dragStyle]}
      >
        {children}
        {preview && (
          <View className="absolute right-7 top-5 scale-125">
            <Pill label={t(`quickVote.${preview.name}`)} icon={preview.icon} tone={preview.tone} />
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ inactive: { pointerEvents: 'none' } });
