import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from '@/hooks/common/useHaptics';
import { radii, sizes, useAppTheme } from '@/theme';

import { Touchable } from './Touchable';

interface ColorSwatchProps {
  color: string;
  /** A color that is readable on `color`. */
  checkColor: string;
  label: string;
  isSelected: boolean;
  onPress(): void;
}

export function ColorSwatch({ color, checkColor, label, isSelected, onPress }: ColorSwatchProps): ReactElement {
  const { colors } = useAppTheme();
  const playHaptic = useHaptics();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.circle, styles.ring, isSelected && { borderColor: colors.primary }]}
    >
      <View style={[styles.circle, styles.swatch, { backgroundColor: color, borderColor: colors.outline }]}>
        {isSelected && <Check color={checkColor} size={sizes.iconSizeMedium} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  ring: { width: sizes.minTouchTarget, height: sizes.minTouchTarget, borderWidth: 2, borderColor: 'transparent' },
  swatch: { width: sizes.chipHeight, height: sizes.chipHeight, borderWidth: StyleSheet.hairlineWidth },
});
