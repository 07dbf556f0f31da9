import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackgroundAccessibility } from '@/hooks/common/useOverlay';
import { sizes, spacing, useAppTheme, type ColorRole } from '@/theme';

const FOOTER_HEIGHT = sizes.primaryButtonHeight + 2 * spacing.md;

interface ScreenProps extends PropsWithChildren {
  /** The safe-area insets to apply besides left and right. The tab bar applies the bottom one itself. */
  edges?: ('top' | 'bottom')[];
  background?: ColorRole;
  /** Keeps the screen reachable by screen readers while a sheet or dialog is open beneath it. */
  isAboveOverlays?: boolean;
}

export function Screen({
  edges = ['top', 'bottom'],
  background = 'background',
  isAboveOverlays,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const backgroundProps = useBackgroundAccessibility();
  const padding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      {...(!isAboveOverlays && backgroundProps)}
      style={[styles.fill, padding, { backgroundColor: colors[background] }]}
    >
      {children}
    </View>
  );
}

interface FormScrollViewProps extends Pick<
  ComponentProps<typeof KeyboardAwareScrollView>,
  'children' | 'onLayout' | 'ref'
> {
  hasFooter?: boolean;
}

/** Scrolls the focused field clear of the keyboard, and of the `Footer` when `hasFooter`. */
export function FormScrollView({ hasFooter, ...props }: FormScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxl + (hasFooter ? FOOTER_HEIGHT : 0)}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.form}
      {...props}
    />
  );
}

/** The last child of a `Screen`. It stays above the keyboard; a row wraps when its buttons do not fit. */
export function Footer({ isRow, children }: PropsWithChildren<{ isRow?: boolean }>): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, isRow && styles.row, { backgroundColor: colors.background }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
