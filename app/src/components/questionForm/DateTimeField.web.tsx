import { format } from 'date-fns/format';
import { type DateTimeFieldProps, getFrameClassName } from './dateTimeFieldProps';

const INPUT_PATTERN = "yyyy-MM-dd'T'HH:mm";

/** Also limits the year segment to four digits. */
const MAX_INPUT_VALUE = '2999-12-31T23:59';

export function DateTimeField({
  label,
  value,
  minimumDate,
  hasError,
  onChange,
}: DateTimeFieldProps) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      aria-invalid={hasError}
      value={value && format(value, INPUT_PATTERN)}
      min={format(minimumDate, INPUT_PATTERN)}
      max={MAX_INPUT_VALUE}
      onChange={({ target }) => onChange(target.value && new Date(target.value).toISOString())}
      className={`w-full font-regular text-[16px] text-foreground focus-within:border-primary-light ${getFrameClassName(hasError)}`}
    />
  );
}
