import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { getReadingOrderStyle } from '../common';

interface QuestionCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** FlashList's positioned container, which keeps the focus order equal to the visual order. */
export function QuestionCell({ index, style, ...viewProps }: QuestionCellProps) {
  return (
    <View {...viewProps} testID="question-cell" style={[style, getReadingOrderStyle(index)]} />
  );
}
