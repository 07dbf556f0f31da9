import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from '@/hooks/common/useHaptics';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Draws a radio button inside a larger control that owns the role and the press. */
export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.indicator, styles.radio, { borderColor: isSelected ? colors.primary : colors.outline }]}>
      {isSelected && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
    </View>
  );
}

/** Draws a checkbox inside a larger control that owns the role and the press. */
function CheckboxIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.indicator,
        isChecked ? { borderColor: colors.primary, backgroundColor: colors.primary } : { borderColor: colors.outline },
      ]}
    >
      {isChecked && <Icon icon={Check} color="onPrimary" size={sizes.iconSizeSmall} />}
    </View>
  );
}

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress(): void;
  /** Drawn between the indicator and the title. */
  leading?: ReactNode;
}

export function ChoiceRow({ role, title, subtitle, isSelected, onPress, leading }: ChoiceRowProps): ReactElement {
  const playHaptic = useHaptics();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={styles.row}
    >
      {role === 'radio' ? <RadioIndicator isSelected={isSelected} /> : <CheckboxIndicator isChecked={isSelected} />}
      {leading}
      <View style={styles.texts}>
        <Text variant={role === 'radio' ? 'bodyLarge' : 'bodyMedium'}>{title}</Text>
        {subtitle !== undefined && <Text color="onSurfaceVariant">{subtitle}</Text>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: sizes.iconSize,
    height: sizes.iconSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.page,
  },
  radio: { borderRadius: radii.full },
  dot: { width: spacing.md, height: spacing.md, borderRadius: radii.full },
  row: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.badge,
  },
  texts: { flex: 1 },
});
