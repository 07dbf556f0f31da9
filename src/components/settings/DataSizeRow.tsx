import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, Skeleton, SkeletonGroup, Text } from '@/components/common';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useDataSize } from '@/hooks/settings/useDataSize';
import { t } from '@/i18n';
import type { DataKind, DataSize } from '@/services/settings/settingsService';
import { radii, spacing, typography, useAppTheme, type ColorRole } from '@/theme';

import { ROW_TEXT_INSET } from './rowTextInset';

const KIND_COLORS: Record<DataKind, ColorRole> = {
  image: 'primary',
  pdf: 'tertiaryFixedDim',
  video: 'inversePrimary',
  audio: 'onSurface',
  other: 'outline',
};

function SizeBreakdown({ totalBytes, kinds }: DataSize): ReactElement {
  const { colors } = useAppTheme();
  const { formatByteSize } = useFormatters();
  return (
    <>
      <View style={styles.bar}>
        {kinds.map(({ kind, sizeBytes }) => (
          <View
            key={kind}
            style={[
              styles.dot,
              { flexGrow: (100 * sizeBytes) / totalBytes, backgroundColor: colors[KIND_COLORS[kind]] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {kinds.map(({ kind, sizeBytes }) => (
          <View key={kind} style={styles.entry}>
            <View style={[styles.dot, { backgroundColor: colors[KIND_COLORS[kind]] }]} />
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t('settings.data.kindSize', { kind: t(`settings.data.kinds.${kind}`), size: formatByteSize(sizeBytes) })}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

export function DataSizeRow(): ReactElement {
  const { data: dataSize, isError, refetch } = useDataSize();
  const { formatByteSize } = useFormatters();
  const title = t('settings.data.title');

  if (isError) return <ListRow icon={HardDrive} title={title} subtitle={t('settings.data.failed')} onPress={refetch} />;
  return (
    <View accessible>
      <ListRow
        icon={HardDrive}
        title={title}
        trailing={dataSize && <Text color="onSurfaceVariant">{formatByteSize(dataSize.totalBytes)}</Text>}
      />
      <View style={styles.breakdown}>
        {dataSize ? (
          <SizeBreakdown {...dataSize} />
        ) : (
          <SkeletonGroup>
            <Skeleton height={spacing.sm} />
            <Skeleton width="60%" height={spacing.md} />
          </SkeletonGroup>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: {
    minHeight: 2 * spacing.sm + typography.bodySmall.lineHeight,
    gap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: spacing.lg,
    marginLeft: ROW_TEXT_INSET,
    marginRight: spacing.lg,
  },
  bar: { flexDirection: 'row', gap: spacing.xxs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
});
