import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState, Skeleton, SkeletonGroup } from '@/components/common';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { radii, sizes, spacing } from '@/theme';

/** Stands in for the chat while it loads, or when loading failed. */
export function ChatPlaceholder({ error, onRetry }: { error: Error | null; onRetry(): void }): ReactElement {
  if (error) {
    return (
      <View style={styles.content}>
        <ErrorState title={t('assistant.loadFailed')} message={getErrorMessage(error)} onRetry={onRetry} />
      </View>
    );
  }
  return (
    <View style={[styles.content, styles.bottom]}>
      <SkeletonGroup>
        <View style={styles.trailing}>
          <Skeleton width="55%" height={sizes.buttonHeight} radius={radii.card} />
        </View>
        <Skeleton height={sizes.thumbnailLarge.height} radius={radii.card} />
        <Skeleton height={sizes.inputHeight} radius={radii.sheet} />
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, padding: spacing.lg, paddingTop: spacing.sm },
  bottom: { justifyContent: 'flex-end' },
  trailing: { alignItems: 'flex-end' },
});
