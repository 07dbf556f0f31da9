import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, PageImage, Touchable } from '@/components/common';
import { useHaptics } from '@/hooks/common/useHaptics';
import { useSourceThumbnail } from '@/hooks/watermark/usePagePreviews';
import { t } from '@/i18n';
import type { SourcePage } from '@/services/watermark/types';
import { radii, sizes, spacing, useAppTheme } from '@/theme';
import type { Rectangle } from '@/utils/geometry';

import { RedactionBox } from './RedactionBox';

export const LEFT_OUT_OPACITY = 0.45;
export const TILE_HEIGHT = 80;
const THUMBNAIL_BOUNDS = { width: 76, height: 58 };
const PLACEHOLDER_SIZE = { width: 41, height: THUMBNAIL_BOUNDS.height };
const BADGE_SIDE = 22;

interface PageTileProps {
  source: SourcePage;
  redactions: Rectangle[];
  isCurrent: boolean;
  onShow(): void;
  /** Absent where pages can only be shown. */
  inclusion?: { isIncluded: boolean; onToggle(): void };
}

/** A tap shows an included page. It toggles the page that is already shown, and includes one that was left out. */
export function PageTile({ source, redactions, isCurrent, onShow, inclusion }: PageTileProps): ReactElement {
  const { colors } = useAppTheme();
  const playHaptic = useHaptics();
  const { data: thumbnail, isError } = useSourceThumbnail(source);
  const isIncluded = inclusion?.isIncluded ?? true;
  const page = source.index + 1;

  function toggle(): void {
    playHaptic('selection');
    inclusion?.onToggle();
  }

  return (
    <View style={styles.tile}>
      <View>
        <Touchable
          aria-label={t('watermark.showPage', { page })}
          aria-selected={isCurrent}
          onPress={inclusion && (isCurrent || !isIncluded) ? toggle : onShow}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onShow}
          style={[styles.ring, isCurrent && { borderColor: colors.primary }]}
        >
          <View style={!isIncluded && styles.leftOut}>
            {thumbnail ? (
              <PageImage thumbnail={thumbnail} bounds={THUMBNAIL_BOUNDS} />
            ) : (
              <View style={[styles.centered, styles.placeholder, { backgroundColor: colors.surfaceVariant }]}>
                {isError && <Icon icon={CircleAlert} color="error" />}
              </View>
            )}
            {redactions.map((box, index) => (
              <RedactionBox key={index} box={box} />
            ))}
          </View>
        </Touchable>
        {inclusion && (
          <Pressable
            role="checkbox"
            aria-label={t('watermark.includePage', { page })}
            aria-checked={isIncluded}
            hitSlop={spacing.sm}
            onPress={toggle}
            style={({ pressed }) => [
              styles.centered,
              styles.badge,
              isIncluded
                ? { backgroundColor: colors.primary, borderColor: colors.previewBackground }
                : { backgroundColor: colors.previewBackground, borderColor: colors.outline },
              pressed && styles.leftOut,
            ]}
          >
            {isIncluded && <Icon icon={Check} color="onPrimary" size={spacing.md} />}
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  tile: { height: TILE_HEIGHT, justifyContent: 'center', paddingRight: spacing.sm },
  ring: {
    minWidth: sizes.minTouchTarget,
    minHeight: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.badge,
  },
  placeholder: { ...PLACEHOLDER_SIZE, borderRadius: radii.page },
  leftOut: { opacity: LEFT_OUT_OPACITY },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    width: BADGE_SIDE,
    height: BADGE_SIDE,
    borderWidth: 2,
    borderRadius: radii.full,
  },
});
