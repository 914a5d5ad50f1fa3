import { View, type ViewProps } from 'react-native';

/** Fills a phone's width, and is centred in a wide window. */
export function Column({ className = '', ...viewProps }: ViewProps) {
  return <View {...viewProps} className={`w-full max-w-column self-center ${className}`} />;
}
