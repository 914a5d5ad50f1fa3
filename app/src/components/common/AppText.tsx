import { Text, type TextProps } from 'react-native';
import {
  type ColorName,
  colors,
  type FontWeight,
  type TextVariant,
  typeScale,
} from '../../theme/tokens';

const WEIGHT_CLASSES: Record<FontWeight, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

/** Size, weight and colour come from these props. `className` is for layout and alignment. */
export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  weight = typeScale[variant].weight,
  color = 'foreground',
  className = '',
  style,
  ...textProps
}: AppTextProps) {
  const { fontSize, lineHeight } = typeScale[variant];
  return (
    <Text
      {...textProps}
      className={`${WEIGHT_CLASSES[weight]} ${className}`}
      style={[{ fontSize, lineHeight, color: colors[color] }, style]}
    />
  );
}
