import { ActivityIndicator } from 'react-native';
import { type ColorName, colors, shadows } from '../../theme/tokens';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  neutral: { className: 'bg-subtle', color: 'secondary' },
  surface: { className: 'bg-surface', color: 'secondary' },
  tinted: { className: 'bg-primary-tint', color: 'primary' },
  primary: { className: 'overflow-hidden bg-primary', color: 'white' },
  plain: { className: '', color: 'muted' },
} as const satisfies Record<string, { className: string; color: ColorName }>;

export interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'neutral',
  isBusy = false,
  className = '',
  ...props
}: IconButtonProps) {
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-busy={isBusy}
      className={`h-target w-target items-center justify-center rounded-full ${variantClassName} ${props.disabled ? 'opacity-50' : ''} ${className}`}
      style={variant === 'surface' ? { boxShadow: shadows.card } : undefined}
    >
      {variant === 'primary' && <Gradient />}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}
