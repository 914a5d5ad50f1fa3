import DateTimePicker from '@react-native-community/datetimepicker';
import { View } from 'react-native';
import { colors } from '../../theme/tokens';
import { Icon } from '../common';
import { type DateTimeFieldProps, getFrameClassName } from './dateTimeFieldProps';

/** iOS has one inline control for date and time. Android and the browser have their own files. */
export function DateTimeField({
  label,
  value,
  minimumDate,
  hasError,
  onChange,
}: DateTimeFieldProps) {
  return (
    <View className={`flex-row items-center justify-between ${getFrameClassName(hasError)}`}>
      <Icon name="calendar-blank-outline" color="muted" />
      <DateTimePicker
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        themeVariant="light"
        accentColor={colors.primary}
        value={new Date(value)}
        minimumDate={minimumDate}
        onValueChange={(_event, date) => onChange(date.toISOString())}
      />
    </View>
  );
}
