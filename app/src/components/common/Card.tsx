import { View, type ViewProps } from 'react-native';
import { type ColorName, colors, shadows } from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** The colour of a 4 pt left edge. */
  edge?: ColorName;
}

/** Has no padding of its own. Wrap it in `Touchable` to make it a control. */
export function Card({ edge, className = '', style, ...viewProps }: CardProps) {
  return (
    <View
      {...viewProps}
      className={`rounded-2xl bg-surface ${className}`}
      style={[
        { boxShadow: shadows.card },
        edge && { borderLeftWidth: 4, borderLeftColor: colors[edge] },
        style,
      ]}
    />
  );
}
