import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { useHasLoadingDelayElapsed } from '@/hooks/common/useHasLoadingDelayElapsed';
import { t } from '@/i18n';
import { radii, spacing, useAppTheme } from '@/theme';

import { Card } from './Card';

/** Shows its skeletons once loading has taken 200 ms. */
export function SkeletonGroup({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement | null {
  if (!useHasLoadingDelayElapsed()) return null;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.group, style]}>
      {children}
    </View>
  );
}

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height, radius = radii.badge }: SkeletonProps): ReactElement {
  const { colors } = useAppTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceContainerHighest }} />;
}

/** Cards with a thumbnail and two lines. The parent supplies the gutters. */
export function SkeletonList({ rowHeight, rowCount = 3 }: { rowHeight: number; rowCount?: number }): ReactElement {
  const thumbnailHeight = rowHeight - 2 * spacing.sm;
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={thumbnailHeight * 0.85} height={thumbnailHeight} radius={radii.thumbnail} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={spacing.lg} />
            <Skeleton width="45%" height={spacing.md} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.sm },
  lines: { flex: 1, gap: spacing.md },
});
