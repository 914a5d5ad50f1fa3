import type { TextProps } from 'react-native';

/** Props that make a body text report how many lines it takes. */
export function getLineCountProps(onLineCount: (lineCount: number) => void): TextProps {
  return { onTextLayout: event => onLineCount(event.nativeEvent.lines.length) };
}
