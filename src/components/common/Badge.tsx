import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useAppTheme, useCategoryColors, type ColorRole } from '@/theme';

import { Icon } from './Icon';
import { Text, type TextProps } from './Text';
import { TONE_ROLES, type Tone } from './tones';

const BADGE_ICON_SIZE = 14;

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}): ReactElement {
  const { colors } = useAppTheme();
  const { container, content } = TONE_ROLES[tone];
  return (
    <View style={[styles.line, styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <Icon icon={icon} size={BADGE_ICON_SIZE} color={content} />}
      <Text variant="labelMedium" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function CategoryBadge({ category }: { category: { name: string; color: string } }): ReactElement {
  const { container, onContainer } = useCategoryColors(category.color);
  return (
    <View style={[styles.line, styles.badge, { backgroundColor: container }]}>
      <Text variant="labelMedium" numberOfLines={1} style={[styles.label, { color: onContainer }]}>
        {category.name}
      </Text>
    </View>
  );
}

interface StatusLineProps {
  icon: LucideIcon;
  label: string;
  color?: ColorRole;
  variant?: TextProps['variant'];
}

/** An icon and words in one color, without a fill. */
export function StatusLine({
  icon,
  label,
  color = 'onSurfaceVariant',
  variant = 'labelLarge',
}: StatusLineProps): ReactElement {
  const isCompact = variant === 'labelMedium' || variant === 'bodySmall';
  return (
    <View style={[styles.line, !isCompact && styles.wideGap]}>
      <Icon icon={icon} size={isCompact ? BADGE_ICON_SIZE : sizes.iconSizeSmall} color={color} />
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wideGap: { gap: spacing.xs + spacing.xxs },
  badge: { minHeight: sizes.badgeHeight, paddingHorizontal: spacing.sm, borderRadius: radii.badge },
  label: { flexShrink: 1 },
});
