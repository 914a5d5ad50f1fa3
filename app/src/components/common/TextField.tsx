import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { AppText } from './AppText';
import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  box: { frameClassName: 'rounded-2xl bg-surface', placeholderColor: colors.muted },
  pill: { frameClassName: 'rounded-[26px] bg-subtle px-1', placeholderColor: colors.secondary },
} as const;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  /** Keeps `label` as the accessible name only, for a field under a heading of its own. */
  isLabelHidden?: boolean;
  variant?: keyof typeof VARIANTS;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste is never cut. */
  characterLimit?: number;
  icon?: IconName;
  trailing?: ReactNode;
  /** Bounds a `multiline` field, which grows with its text: `min-h-24 max-h-40`. */
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

function getBorderClassName(hasError: boolean, isFocused: boolean) {
  if (hasError) return isFocused ? 'border-danger' : 'border-danger-light';
  return isFocused ? 'border-primary-light' : 'border-border';
}

export function TextField({
  label,
  isLabelHidden = false,
  variant = 'box',
  error,
  characterLimit,
  icon,
  trailing,
  className = '',
  inputClassName = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { frameClassName, placeholderColor } = VARIANTS[variant];
  const hasError = error !== undefined;
  const hasCounter = characterLimit !== undefined;

  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <AppText variant="label" weight="medium" color="secondary">
          {label}
        </AppText>
      )}
      <View
        className={`flex-row items-center border-2 ${frameClassName} ${getBorderClassName(hasError, isFocused)}`}
      >
        {icon && (
          <View className="-mr-2 ml-3">
            <Icon name={icon} color="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={hasError}
          placeholderTextColor={placeholderColor}
          cursorColor={colors.primary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          className={`min-w-0 flex-1 px-3.5 py-3.5 font-regular text-[16px] text-foreground ${inputClassName}`}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {(hasError || hasCounter) && (
        <View className="flex-row items-start gap-3">
          {hasError && <FieldError message={error} />}
          {hasCounter && <CharacterCounter text={inputProps.value} limit={characterLimit} />}
        </View>
      )}
    </View>
  );
}
