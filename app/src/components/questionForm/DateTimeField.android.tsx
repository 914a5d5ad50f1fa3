import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDate } from '../../i18n';
import { AppText, Icon, Touchable } from '../common';
import { type DateTimeFieldProps, getFrameClassName } from './dateTimeFieldProps';

/** Android has no combined picker, so a date dialog leads to a time dialog. */
export function DateTimeField({
  label,
  value,
  minimumDate,
  hasError,
  onChange,
}: DateTimeFieldProps) {
  const formattedValue = formatDate(value, 'full', minimumDate);

  function openTimeDialog(date: Date) {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      onValueChange: (_event, dateWithTime) => onChange(dateWithTime.toISOString()),
    });
  }

  function openDateDialog() {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(value),
      minimumDate,
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={formattedValue}
      onPress={openDateDialog}
      className={`flex-row items-center gap-3 ${getFrameClassName(hasError)}`}
    >
      <Icon name="calendar-blank-outline" color="muted" />
      <AppText className="flex-1">{formattedValue}</AppText>
      <Icon name="pencil-outline" size={20} color="primary" />
    </Touchable>
  );
}
