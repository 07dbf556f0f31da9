import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { typography, useAppTheme } from '@/theme';

import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** Sorted, non-overlapping UTF-16 offsets into `text`; `end` is exclusive. */
  ranges: readonly { start: number; end: number }[];
}

export function HighlightedText({ text, ranges, ...props }: HighlightedTextProps): ReactElement {
  const { colors } = useAppTheme();
  // Only body text has a heavier weight of its own typeface.
  const isBodyText = props.variant?.startsWith('body') ?? true;
  const highlightStyle = [
    isBodyText && styles.highlight,
    { backgroundColor: colors.searchHighlight, color: colors.onSearchHighlight },
  ];
  const segments: ReactNode[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    segments.push(
      text.slice(offset, start),
      <NativeText key={start} testID="highlight" style={highlightStyle}>
        {text.slice(start, end)}
      </NativeText>,
    );
    offset = end;
  }
  segments.push(text.slice(offset));
  return <Text {...props}>{segments}</Text>;
}

const styles = StyleSheet.create({ highlight: { fontFamily: typography.labelLarge.fontFamily } });
