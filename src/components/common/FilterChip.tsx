import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useHaptics } from '@/hooks/common/useHaptics';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

import { Icon } from './Icon';
import { SelectionFill } from './SelectionFill';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SELECTED_ROLES = {
  filled: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'secondaryContainer', content: 'onSecondaryContainer' },
} as const;

const TOUCH_MARGIN = (sizes.minTouchTarget - sizes.chipHeight) / 2;
const MAX_CHIP_WIDTH = 280;

interface FilterChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** The look of the selected state. */
  variant?: keyof typeof SELECTED_ROLES;
  icon?: LucideIcon;
}

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  variant = 'filled',
  icon,
}: FilterChipProps): ReactElement {
  const { colors } = useAppTheme();
  const playHaptic = useHaptics();
  const roles = SELECTED_ROLES[variant];
  const content = isSelected ? roles.content : 'onSurfaceVariant';

  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={{ top: TOUCH_MARGIN, bottom: TOUCH_MARGIN }}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={styles.chip}
    >
      <View style={[styles.outline, { borderColor: isSelected ? colors[roles.container] : colors.outlineVariant }]} />
      <SelectionFill isSelected={isSelected} color={roles.container} />
      {icon && <Icon icon={icon} size={sizes.iconSizeSmall} color={content} />}
      <Text variant="labelLarge" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that spans the screen and keeps the gutters. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chipHeight,
    minWidth: sizes.minTouchTarget,
    maxWidth: MAX_CHIP_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: TOUCH_MARGIN,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
  },
  outline: { position: 'absolute', inset: 0, borderWidth: 1, borderRadius: radii.chip },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: TOUCH_MARGIN, paddingHorizontal: spacing.lg, paddingVertical: TOUCH_MARGIN },
});
