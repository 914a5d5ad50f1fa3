import { View } from 'react-native';
import { colors, shadows } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SELECTED_STYLE = { backgroundColor: colors.surface, boxShadow: shadows.raised };

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={`flex-row flex-wrap rounded-xl bg-border px-1 ${className}`}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-target min-w-20 grow rounded-xl py-1"
          >
            <View
              className="grow items-center justify-center rounded-lg px-3 py-1"
              style={isSelected ? SELECTED_STYLE : undefined}
            >
              <AppText variant="label" color={isSelected ? 'primary' : 'secondary'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
