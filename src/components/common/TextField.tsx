import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { radii, sizes, spacing, typography, useAppTheme, type ColorRole } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string;
  error?: string;
  hint?: string;
  /** Shows "27/60". Longer input is kept, for the schema to refuse, so that a paste is never cut silently. */
  counterLimit?: number;
  /** The color behind the field, which the floating label needs to interrupt the outline. */
  background?: ColorRole;
  trailingAction?: { icon: LucideIcon; label: string; onPress(): void };
  ref?: Ref<NativeTextInput>;
}

function TextField({
  label,
  error,
  hint,
  counterLimit,
  background = 'background',
  trailingAction,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useAppTheme();
  useAnnouncement(error);
  const counter = counterLimit === undefined ? null : `${[...(inputProps.value ?? '')].length}/${counterLimit}`;
  const trailingElement = trailingAction ? (
    <TextInput.Icon
      icon={() => <Icon icon={trailingAction.icon} color="onSurfaceVariant" />}
      accessibilityLabel={trailingAction.label}
      forceTextInputFocus={false}
      onPress={trailingAction.onPress}
    />
  ) : (
    counter && <TextInput.Affix text={counter} textStyle={styles.counter} />
  );

  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        error={error !== undefined}
        right={trailingElement}
        outlineStyle={styles.outline}
        maxFontSizeMultiplier={2}
        style={[
          inputProps.multiline ? styles.multiline : styles.singleLine,
          { backgroundColor: colors[background] },
          style,
        ]}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: Pick<TextFieldProps, 'error' | 'hint'>): ReactElement | null {
  const message = error ?? hint;
  if (!message) return null;
  return (
    <Text variant="bodySmall" color={error ? 'error' : 'onSurfaceVariant'} style={styles.message}>
      {message}
    </Text>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to react-hook-form. It shows the schema's message for `name`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  onChangeText,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message ?? error}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  singleLine: { height: sizes.inputHeight },
  multiline: { lineHeight: typography.bodyLarge.lineHeight },
  outline: { borderRadius: radii.input },
  counter: { fontSize: typography.bodySmall.fontSize },
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
