import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text as PaperText, type TextProps as PaperTextProps } from 'react-native-paper';

import { useAppTheme, type ColorRole } from '@/theme';

export interface TextProps extends PaperTextProps<never> {
  color?: ColorRole;
  isCentered?: boolean;
}

export function Text({
  color = 'onSurface',
  variant = 'bodyMedium',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PaperText variant={variant} style={[{ color: colors[color] }, isCentered && styles.centered, style]} {...props} />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
