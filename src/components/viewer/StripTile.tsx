import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PageImage, PART_KIND_ICONS, Text, Touchable } from '@/components/common';
import { usePageThumbnail } from '@/hooks/viewer/usePageThumbnail';
import { t } from '@/i18n';
import type { Part } from '@/services/records/types';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

const PAGE_BOUNDS = { width: sizes.thumbnailSmall.width, height: sizes.thumbnailSmall.height + spacing.sm };
/** A longer page is cropped, since it would shrink to a line. */
const MAX_PAGE_RATIO = 2;
const RING_WIDTH = spacing.xxs;
const RING_INSET = 2 * (RING_WIDTH + spacing.xxs);

export const STRIP_TILE_WIDTH = PAGE_BOUNDS.width + RING_INSET;

interface StripTileProps {
  part: Part;
  page: number;
  /** False when the tile stands for the whole part. */
  isPage: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function StripTile({ part, page, isPage, isSelected, onPress }: StripTileProps): ReactElement {
  const { colors } = useAppTheme();
  const thumbnail = usePageThumbnail(part, page);
  return (
    <Touchable
      aria-label={isPage ? t('viewer.pageLabel', { page }) : part.filename}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
        {thumbnail ? (
          <PageImage
            thumbnail={{ ...thumbnail, height: Math.min(thumbnail.height, thumbnail.width * MAX_PAGE_RATIO) }}
            bounds={PAGE_BOUNDS}
            style={!isSelected && styles.dimmed}
          />
        ) : (
          <View style={[styles.placeholder, { backgroundColor: colors.surfaceContainerHigh }]}>
            {isPage ? (
              <Text variant="labelLarge" color="onSurfaceVariant" maxFontSizeMultiplier={1}>
                {page}
              </Text>
            ) : (
              <Icon icon={PART_KIND_ICONS[part.kind]} color={isSelected ? 'onSurface' : 'onSurfaceVariant'} />
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: STRIP_TILE_WIDTH,
    height: PAGE_BOUNDS.height + RING_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
  ring: { padding: spacing.xxs, borderWidth: RING_WIDTH, borderColor: 'transparent', borderRadius: radii.badge },
  dimmed: { opacity: 0.55 },
  placeholder: { ...PAGE_BOUNDS, alignItems: 'center', justifyContent: 'center', borderRadius: radii.page },
});
