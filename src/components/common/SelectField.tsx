import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { radii, sizes, spacing, useAppTheme, type ColorRole } from '@/theme';

import { BottomSheet } from './BottomSheet';
import { ChoiceRow } from './ChoiceRow';
import { Icon } from './Icon';
import { Text } from './Text';
import { FieldMessage } from './TextField';
import { Touchable } from './Touchable';

interface PickerFieldProps extends PropsWithChildren {
  label: string;
  /** Spoken as the field's value, and shown unless `children` replace it. */
  valueText: string;
  onPress(): void;
  icon?: LucideIcon;
  /** The color behind the field, which the label needs to interrupt the outline. */
  background?: ColorRole;
  error?: string;
}

/** A button that looks like an outlined field and opens a picker. */
export function PickerField({
  label,
  valueText,
  onPress,
  icon = ChevronDown,
  background = 'background',
  error,
  children,
}: PickerFieldProps): ReactElement {
  const { colors } = useAppTheme();
  useAnnouncement(error);
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityHint={error}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.field, { borderColor: error ? colors.error : colors.outline }]}
      >
        <View style={styles.value}>{children ?? <Text variant="bodyLarge">{valueText}</Text>}</View>
        <Icon icon={icon} color="onSurfaceVariant" />
      </Touchable>
      <Text
        aria-hidden
        variant="bodySmall"
        color={error ? 'error' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.5}
        style={[styles.label, { backgroundColor: colors[background] }]}
      >
        {label}
      </Text>
      <FieldMessage error={error} />
    </View>
  );
}

interface SelectFieldProps<Value> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange(value: Value): void;
  error?: string;
}

export function SelectField<Value extends string | number>({
  label,
  value,
  options,
  onChange,
  error,
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? '';
  return (
    <>
      <PickerField label={label} valueText={valueText} error={error} onPress={() => setIsOpen(true)} />
      <BottomSheet isVisible={isOpen} title={label} onDismiss={() => setIsOpen(false)}>
        <View role="radiogroup">
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              role="radio"
              title={option.label}
              isSelected={option.value === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

/** The space that Paper's outlined field leaves above its outline for the label. */
const LABEL_OVERHANG = 6;

const styles = StyleSheet.create({
  container: { paddingTop: LABEL_OVERHANG },
  field: {
    minHeight: sizes.inputHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  value: { flex: 1, alignItems: 'flex-start' },
  label: {
    position: 'absolute',
    top: -spacing.xxs,
    left: spacing.md,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
  },
});
