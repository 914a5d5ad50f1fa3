import type { TextProps } from 'react-native';
import { typeScale } from '../../theme/tokens';

/** react-native-web has no `onTextLayout`, but its line height is constant. */
export function getLineCountProps(onLineCount: (lineCount: number) => void): TextProps {
  return {
    onLayout: event =>
      onLineCount(Math.round(event.nativeEvent.layout.height / typeScale.body.lineHeight)),
  };
}
