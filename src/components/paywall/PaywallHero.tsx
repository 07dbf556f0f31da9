import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, PageImage } from '@/components/common';
import { useLibraryRecords } from '@/hooks/library/useLibraryRecords';
import type { Thumbnail } from '@/services/records/types';
import { radii, spacing, useAppTheme } from '@/theme';

const MIN_HEIGHT = 124;
const MAX_HEIGHT = 300;
/** Keeps the spread pages clear of the close button. */
const MAX_FAN_HEIGHT_TO_WIDTH_RATIO = 0.52;

/** From back to front, in fractions of the fan's height. `index` is the thumbnail that takes the pose. */
const POSES = [
  { index: 1, x: -0.42, y: 0, degrees: -13, side: 0.76 },
  { index: 2, x: 0.42, y: 0, degrees: 13, side: 0.76 },
  { index: 0, x: 0, y: -0.05, degrees: 0, side: 0.86 },
  { index: 3, x: 0, y: 0.24, degrees: -4, side: 0.76 },
];

/** Orders thumbnails for `POSES`. Only a landscape page may take the front pose, where a portrait hides the rest. */
function arrangeThumbnails(thumbnails: Thumbnail[]): Thumbnail[] {
  const card = thumbnails.find(({ width, height }) => width > height);
  const portraits = thumbnails.filter(({ width, height }) => width <= height).slice(0, 3);
  return card && portraits.length === 3 ? [...portraits, card] : thumbnails.slice(0, 3);
}

/** Fans out the first pages of the user's records in the height that the rest of the screen leaves. */
export function PaywallHero(): ReactElement {
  const { colors } = useAppTheme();
  const { records } = useLibraryRecords({ type: 'all' });
  const [fanHeight, setFanHeight] = useState(MIN_HEIGHT - spacing.xl);
  const thumbnails = arrangeThumbnails(records?.flatMap((record) => record.previews[0]?.thumbnail ?? []) ?? []);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setFanHeight(Math.min(layout.height - spacing.xl, layout.width * MAX_FAN_HEIGHT_TO_WIDTH_RATIO))
      }
      style={[styles.hero, { backgroundColor: colors.secondaryContainer }]}
    >
      {records && thumbnails.length === 0 && (
        <View style={styles.layer}>
          <Illustration icon={InfinityIcon} size={fanHeight} />
        </View>
      )}
      {POSES.map(({ index, x, y, degrees, side }) => {
        const thumbnail = thumbnails[index];
        const transform = [{ translateX: x * fanHeight }, { translateY: y * fanHeight }, { rotate: `${degrees}deg` }];
        const bounds = { width: side * fanHeight, height: side * fanHeight };
        return (
          thumbnail && (
            <PageImage key={index} thumbnail={thumbnail} bounds={bounds} style={[styles.layer, { transform }]} />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    maxHeight: MAX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  // Out of the flow, so that a size derived from the measured height cannot change that height.
  layer: { position: 'absolute' },
});
