import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useHasLoadingDelayElapsed } from '@/hooks/common/useHasLoadingDelayElapsed';
import { t } from '@/i18n';
import type { CopyProgress } from '@/services/files/copyWithProgress';
import { spacing } from '@/theme';

interface CopyProgressPanelProps {
  operation: 'adding' | 'saving';
  progress: CopyProgress;
}

export function CopyProgressPanel({ operation, progress }: CopyProgressPanelProps): ReactElement | null {
  const { formatPercent } = useFormatters();
  const isVisible = useHasLoadingDelayElapsed();
  const { filename, fileNumber, fileCount } = progress;
  const fraction = (fileNumber - 1 + progress.fraction) / fileCount;
  const title = t(`editor.progress.${operation}`, { filename });
  useAnnouncement(isVisible ? title : null);

  if (!isVisible) return null;
  return (
    <Card style={styles.card}>
      <Text variant="titleSmall" numberOfLines={1} ellipsizeMode="middle">
        {title}
      </Text>
      <ProgressBar label={title} fraction={fraction} />
      <View style={styles.figures}>
        <Text color="onSurfaceVariant">{t('editor.progress.position', { fileNumber, fileCount })}</Text>
        <Text color="onSurfaceVariant">{formatPercent(fraction)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, margin: spacing.lg, marginTop: spacing.sm, padding: spacing.lg },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
});
