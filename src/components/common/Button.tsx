import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { radii, sizes, spacing, useAppTheme, type ColorRole } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS: Record<'contained' | 'tonal' | 'outlined' | 'text', { container?: ColorRole; content: ColorRole }> = {
  contained: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'secondaryContainer', content: 'onSecondaryContainer' },
  outlined: { content: 'primary' },
  text: { content: 'primary' },
};

const HEIGHTS = { small: sizes.compactButtonHeight, medium: sizes.buttonHeight, large: sizes.primaryButtonHeight };

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof HEIGHTS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
  color?: ColorRole;
  background?: ColorRole;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, which truncates, this one wraps its label at large text sizes. */
export function Button({
  label,
  onPress,
  variant = 'contained',
  size = 'medium',
  icon,
  loading = false,
  disabled = false,
  isFlexible,
  color,
  background,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const container = background ?? VARIANTS[variant].container;
  const content = disabled ? 'onSurfaceDisabled' : (color ?? VARIANTS[variant].content);
  const iconSize = size === 'large' ? sizes.iconSize : sizes.iconSizeMedium;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      hitSlop={Math.max(0, sizes.minTouchTarget - HEIGHTS[size]) / 2}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size] },
        container && { backgroundColor: colors[disabled ? 'surfaceDisabled' : container] },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors[disabled ? 'surfaceDisabled' : 'outline'] },
        variant === 'text' && styles.narrow,
        isFlexible && [styles.narrow, styles.flexible],
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden size={iconSize} color={colors[content]} />}
      {!loading && icon && <Icon icon={icon} size={iconSize} color={content} />}
      <Text variant={size === 'large' ? 'titleSmall' : 'labelLarge'} color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorRole;
  background?: ColorRole;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, background, disabled }: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.iconButton, background && { backgroundColor: colors[disabled ? 'surfaceDisabled' : background] }]}
    >
      <Icon icon={icon} color={disabled ? 'onSurfaceDisabled' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  narrow: { paddingHorizontal: spacing.md },
  flexible: { flexGrow: 1 },
  label: { flexShrink: 1 },
  iconButton: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
