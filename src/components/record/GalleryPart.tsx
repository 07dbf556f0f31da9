import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Icon, PageImage, PART_KIND_ICONS, Text, Touchable } from '@/components/common';
import { IndexBadge } from '@/components/library/IndexBadge';
import { t } from '@/i18n';
import type { Part } from '@/services/records/types';
import { radii, shadows, sizes, spacing, useAppTheme } from '@/theme';
import type { Size } from '@/utils/geometry';

const MIN_PART_WIDTH = 106;

interface GalleryPartProps {
  recordId: string;
  part: Part;
  /** Starts at 1. */
  position: number;
  partCount: number;
  bounds: Size;
  onRetry(partId: string): void;
}

/** Stands in for the page of a part that has no thumbnail. */
function FilePlaceholder({ part, height }: { part: Part; height: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.placeholder, { height, backgroundColor: colors.cardBackground }]}>
      <Icon icon={PART_KIND_ICONS[part.kind]} color="primary" size={sizes.iconSizeLarge} />
      <Text variant="labelMedium" numberOfLines={2} maxFontSizeMultiplier={1.3} isCentered style={styles.filename}>
        {part.filename}
      </Text>
    </View>
  );
}

/** The badge on the page: what is wrong with the part, or else the length of a PDF. */
function PageBadge({ part }: { part: Part }): ReactElement | null {
  // Pages stay white in the dark theme, so the page count needs a dark fill in both.
  const countTone = useAppTheme().dark ? 'neutral' : 'inverse';
  if (part.isFileMissing) return <Badge tone="error" icon={FileX} label={t('record.missing')} />;
  if (part.indexState === 'failed') return <IndexBadge status="failed" />;
  if (part.kind !== 'pdf' || !part.pageCount) return null;
  return <Badge tone={countTone} label={t('common.pageCount', { count: part.pageCount })} />;
}

function PartStatus({ part, onRetry }: Pick<GalleryPartProps, 'part' | 'onRetry'>): ReactElement {
  if (part.indexState === 'failed') {
    return (
      <Button
        size="small"
        background="cardBackground"
        color="primary"
        icon={RotateCw}
        label={t('common.retry')}
        accessibilityLabel={t('record.retryLabel', { filename: part.filename })}
        onPress={() => onRetry(part.id)}
        style={styles.retry}
      />
    );
  }
  if (part.indexState === 'pending' || part.indexState === 'processing') return <IndexBadge status="pending" />;
  // "Done" would contradict the Missing badge above it.
  const isIndexed = part.indexState === 'done' && !part.isFileMissing;
  if (isIndexed && part.hasText) return <IndexBadge status="done" />;
  return (
    <Text variant="labelMedium" color="onSurfaceVariant">
      {isIndexed ? t('record.noText') : t(`common.partKinds.${part.kind}`)}
    </Text>
  );
}

export const GalleryPart = memo(function GalleryPart({
  recordId,
  part,
  position,
  partCount,
  bounds,
  onRetry,
}: GalleryPartProps): ReactElement {
  return (
    <View style={styles.part}>
      <View style={[styles.pageArea, { height: bounds.height }]}>
        <Touchable
          aria-label={t('record.partLabel', { position, count: partCount, filename: part.filename })}
          onPress={() => router.navigate({ pathname: '/viewer', params: { recordId, partId: part.id } })}
          style={styles.page}
        >
          {part.thumbnail ? (
            <PageImage thumbnail={part.thumbnail} bounds={bounds} />
          ) : (
            <FilePlaceholder part={part} height={bounds.height} />
          )}
        </Touchable>
        <View style={styles.badge}>
          <PageBadge part={part} />
        </View>
      </View>
      <View style={styles.status}>
        <PartStatus part={part} onRetry={onRetry} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  part: { minWidth: MIN_PART_WIDTH },
  pageArea: { alignItems: 'center', justifyContent: 'center' },
  page: { borderRadius: radii.page, boxShadow: shadows.page },
  placeholder: {
    width: MIN_PART_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingBottom: spacing.xl,
  },
  filename: { alignSelf: 'stretch' },
  badge: { position: 'absolute', right: spacing.xs, bottom: spacing.xs, pointerEvents: 'none' },
  status: { minHeight: sizes.minTouchTarget, alignItems: 'center', justifyContent: 'center', marginTop: spacing.xxs },
  retry: { paddingHorizontal: spacing.lg },
});
