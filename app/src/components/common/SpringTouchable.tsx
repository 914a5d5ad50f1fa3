import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { durationsMs, shadows } from '../../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

const PRESSED_SCALE = 0.96;
const SPRING_CONFIG = { duration: durationsMs.short };
const SHADOW_STYLE = { borderRadius: 999, boxShadow: shadows.brand };

interface SpringTouchableProps extends TouchableProps {
  hasShadow: boolean;
  containerClassName?: string;
}

/** A pill-shaped control that springs inward while pressed. */
export function SpringTouchable({ hasShadow, containerClassName, ...props }: SpringTouchableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View className={containerClassName}>
      <Animated.View style={[animatedStyle, hasShadow && SHADOW_STYLE]}>
        <Touchable
          {...props}
          onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
          onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
        />
      </Animated.View>
    </View>
  );
}
