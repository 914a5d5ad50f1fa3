import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { gradients } from '../../theme/tokens';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface GradientProps {
  name?: keyof typeof gradients;
}

/** Fills its parent, which clips it with `overflow-hidden`. */
export function Gradient({ name = 'brand' }: GradientProps) {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={StyleSheet.absoluteFill}
    />
  );
}
