import { ScrollView, type ScrollViewProps } from 'react-native';

/** Android and browsers scroll the focused field into view by themselves. */
export function FormScrollView(props: ScrollViewProps) {
  return <ScrollView {...props} />;
}
