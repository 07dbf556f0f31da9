import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/common';
import { CODE_LENGTH } from '@/forms/signInForm';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { t } from '@/i18n';
import { radii, spacing, typography, useAppTheme } from '@/theme';

const CELL_HEIGHT = 64;
/** Six cells of larger digits would not fit a small screen. */
const MAX_DIGIT_SCALE = 1.5;

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

/** One invisible input over six cells, so that pasting, autofill and screen readers see a single field. */
export function CodeField({ code, error, onChangeText }: CodeFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  function renderCell(_: unknown, index: number): ReactElement {
    const isActive = isFocused && index === code.length;
    const accentColor = error ? colors.error : colors.primary;
    const borderColor = isActive || error ? accentColor : colors.outline;
    return (
      <View
        key={index}
        style={[styles.cell, isActive && styles.activeCell, { borderColor, backgroundColor: colors.cardBackground }]}
      >
        {isActive ? (
          <View style={[styles.caret, { backgroundColor: accentColor }]} />
        ) : (
          <Text variant="headlineMedium" maxFontSizeMultiplier={MAX_DIGIT_SCALE}>
            {code[index]}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, renderCell)}
        </View>
        <TextInput
          autoFocus
          caretHidden
          accessibilityLabel={t('sync.signIn.codeLabel')}
          accessibilityHint={error}
          autoComplete="one-time-code"
          inputMode="numeric"
          selection={{ start: code.length, end: code.length }}
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      {error !== undefined && <Text color="error">{error}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.input,
  },
  activeCell: { borderWidth: 2 },
  caret: { width: 2, height: typography.headlineMedium.fontSize },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
});
