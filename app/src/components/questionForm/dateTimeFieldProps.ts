export interface DateTimeFieldProps {
  label: string;
  /** An ISO timestamp. In the browser it is '' while the typed date is incomplete. */
  value: string;
  minimumDate: Date;
  hasError: boolean;
  onChange: (value: string) => void;
}

export function getFrameClassName(hasError: boolean): string {
  return `min-h-14 rounded-2xl border-2 bg-surface px-3.5 py-2 ${hasError ? 'border-danger-light' : 'border-border'}`;
}
