import type { Ref } from 'react';
import { ActivityIndicator, type View } from 'react-native';
import { type ColorName, colors } from '../../theme/tokens';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { SpringTouchable } from './SpringTouchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'white' },
  outline: { className: 'border-2 border-accent-light bg-surface', color: 'primary-dark' },
  neutral: { className: 'bg-subtle', color: 'secondary' },
  danger: { className: 'bg-danger', color: 'white' },
  text: { className: '', color: 'primary' },
} as const satisfies Record<string, { className: string; color: ColorName }>;

const SIZES = {
  large: { className: 'min-h-[52px] px-5', textVariant: 'subheading', iconSize: 20 },
  small: { className: 'min-h-target px-4', textVariant: 'label', iconSize: 18 },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  /** Replaces `label` as the accessible name. */
  'aria-label'?: string;
  className?: string;
  ref?: Ref<View>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isBusy = false,
  disabled = false,
  'aria-label': accessibleName = label,
  className,
  ref,
}: ButtonProps) {
  const { color, className: variantClassName } = VARIANTS[variant];
  const { textVariant, iconSize, className: sizeClassName } = SIZES[size];

  // A busy button stays enabled, because disabling it would drop the keyboard focus.
  function handlePress() {
    if (!isBusy) onPress();
  }

  return (
    <SpringTouchable
      ref={ref}
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
      hasShadow={variant === 'primary' && !disabled}
      containerClassName={className}
      className={`flex-row items-center justify-center gap-2 overflow-hidden rounded-full py-2 ${variantClassName} ${sizeClassName} ${disabled ? 'opacity-50' : ''}`}
    >
      {variant === 'primary' && <Gradient name="button" />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={color} />}
      <AppText variant={textVariant} color={color} className="shrink text-center">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </SpringTouchable>
  );
}
