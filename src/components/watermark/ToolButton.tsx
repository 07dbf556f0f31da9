import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';

const SIDE = 60;

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function ToolButton({ icon, label, disabled, onPress }: ToolButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.cardBackground }]}
    >
      <Icon icon={icon} color={disabled ? 'onSurfaceDisabled' : 'primary'} />
      <Text variant="labelMedium" color={disabled ? 'onSurfaceDisabled' : 'onSurface'} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIDE,
    minHeight: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.fab,
  },
});
