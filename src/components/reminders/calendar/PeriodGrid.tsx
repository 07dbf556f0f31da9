import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

import { MAX_CALENDAR_TEXT_SCALE } from './CalendarDay';

interface PeriodGridProps {
  options: { value: string; label: string }[];
  selectedValue: string;
  onSelect(value: string): void;
}

/** Years or months, four to a row. */
export function PeriodGrid({ options, selectedValue, onSelect }: PeriodGridProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.grid}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <View key={value} style={styles.cell}>
            <Touchable
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.option, isSelected && { backgroundColor: colors.primary }]}
            >
              <Text
                variant={isSelected ? 'titleSmall' : 'bodyLarge'}
                color={isSelected ? 'onPrimary' : 'onSurface'}
                maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: { width: '25%', paddingHorizontal: spacing.xxs, paddingVertical: spacing.sm },
  option: { minHeight: sizes.minTouchTarget, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
