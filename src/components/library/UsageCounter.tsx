import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { t } from '@/i18n';
import type { LibraryUsage } from '@/services/records/libraryService';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

/** "3 of 5" on the free tier, where it opens the paywall; the plain count with Full Access. */
export function UsageCounter({ usage: { activeCount, activeLimit } }: { usage: LibraryUsage }): ReactElement {
  const { colors } = useAppTheme();
  const pillStyle = [styles.pill, { backgroundColor: colors.cardBackground }];

  if (activeLimit === null) {
    return (
      <View style={pillStyle}>
        <Text variant="labelLarge">{t('library.recordCount', { count: activeCount })}</Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('library.usageLabel', { activeCount, activeLimit })}
      hitSlop={(sizes.minTouchTarget - sizes.chipHeight) / 2}
      onPress={() => router.navigate('/paywall')}
      style={pillStyle}
    >
      <View style={styles.bars}>
        {Array.from({ length: activeLimit }, (_, index) => (
          <View
            key={index}
            style={[styles.bar, { backgroundColor: index < activeCount ? colors.primary : colors.outlineVariant }]}
          />
        ))}
      </View>
      <Text variant="labelLarge">{t('library.usage', { activeCount, activeLimit })}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.chipHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.full,
  },
  bars: { flexDirection: 'row', gap: 3 },
  bar: { width: 5, height: 14, borderRadius: radii.full },
});
