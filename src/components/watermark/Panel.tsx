import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/common';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

export const PANEL_GUTTER = spacing.lg + spacing.xs;

interface PanelProps extends PropsWithChildren {
  title?: string;
  titleVariant?: 'titleMedium' | 'titleLarge';
  /** Drawn beside the title. */
  action?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A sheet that takes its height from the page above it instead of overlapping it, so the page stays in view. */
export function Panel({
  title,
  titleVariant = 'titleLarge',
  action,
  footer,
  style,
  children,
}: PanelProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const paddingBottom = isKeyboardVisible ? spacing.xs : Math.max(insets.bottom, spacing.md);
  return (
    <View style={[styles.panel, { backgroundColor: colors.cardBackground, paddingBottom }, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <Text role="heading" variant={titleVariant} maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
      )}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '62%',
    flexShrink: 1,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PANEL_GUTTER,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: PANEL_GUTTER },
  footer: { paddingTop: spacing.xs, paddingHorizontal: PANEL_GUTTER },
});
