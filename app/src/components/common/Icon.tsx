import type glyphMap from '../../assets/fonts/MaterialDesignIconsSubset.json';
import { type ColorName, colors } from '../../theme/tokens';
import { MaterialDesignIcons } from './iconSet';

/** To add a Material Design icon, use its name and run `npm run generate:assets --workspace app`. */
export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'secondary' }: IconProps) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
