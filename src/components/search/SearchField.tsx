import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon, IconButton } from '@/components/common';
import { t } from '@/i18n';
import { radii, sizes, spacing, typography, useAppTheme } from '@/theme';

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
  onSubmit(): void;
}

export function SearchField({ value, onChange, onSubmit }: SearchFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const inputRef = useRef<TextInput>(null);

  function clearValue(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.cardBackground, borderColor: colors.outlineVariant }]}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        style={[styles.input, value === '' && styles.emptyInput, { color: colors.onSurface }]}
      />
      <View style={styles.icon}>
        <Icon icon={Search} color={value === '' ? 'onSurfaceVariant' : 'primary'} />
      </View>
      {value !== '' && (
        <IconButton icon={X} label={t('search.clearQuery')} color="onSurfaceVariant" onPress={clearValue} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  // The input lies under the icon, so that a tap on the icon focuses it.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.primaryButtonHeight - 2,
    paddingLeft: spacing.lg + sizes.iconSize + spacing.md,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  emptyInput: { paddingRight: spacing.sm },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
});
