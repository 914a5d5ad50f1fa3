import { View } from 'react-native';

interface ProgressStripProps {
  label: string;
  /** The number of filled segments. */
  current: number;
  total: number;
}

export function ProgressStrip({ label, current, total }: ProgressStripProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={current}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          className={`h-1 flex-1 rounded-full ${index < current ? 'bg-primary-light' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}
