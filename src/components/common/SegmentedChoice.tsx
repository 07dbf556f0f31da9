import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from '@/hooks/common/useHaptics';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

import { ChoiceRow } from './ChoiceRow';
import { Icon } from './Icon';
import { SelectionFill } from './SelectionFill';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedChoiceProps<Value> {
  /** The group's accessible name. */
  label: string;
  value: Value;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  onChange(value: Value): void;
  isIconOnly?: boolean;
}

/** One choice out of a few. At large text sizes the segments become a radio list. */
export function SegmentedChoice<Value extends string | number>({
  label,
  value,
  options,
  onChange,
  isIconOnly,
}: SegmentedChoiceProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const playHaptic = useHaptics();

  if (useIsLargeText() && !isIconOnly) {
    return (
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            role="radio"
            title={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { borderColor: colors.outline }]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const content = isSelected ? 'onSecondaryContainer' : 'onSurface';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[
              styles.segment,
              isIconOnly ? styles.iconSegment : styles.labelSegment,
              index > 0 && { borderLeftWidth: 1, borderColor: colors.outline },
            ]}
          >
            <SelectionFill isSelected={isSelected} color="secondaryContainer" />
            {option.icon && <Icon icon={option.icon} size={sizes.iconSizeMedium} color={content} />}
            {!isIconOnly && (
              <Text variant="labelLarge" color={content} isCentered style={styles.label}>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  segment: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs + spacing.xxs },
  iconSegment: { width: sizes.primaryButtonHeight },
  labelSegment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
