import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationsMs, radii, sizes, useCategoryColors } from '@/theme';

import { PageImage, PartThumbnail, type ThumbnailPart } from './PartThumbnail';

const MAX_PAGE_COUNT = 3;
const PAGE_BOUNDS = { width: 100, height: 106 };

/** Offsets of the front page and the pages behind it. Portrait pages spread sideways, cards vertically. */
const PORTRAIT_POSES = [
  { x: 9, y: 2, degrees: 4 },
  { x: -6, y: 1, degrees: -5 },
  { x: -13, y: 3, degrees: -11 },
];
const LANDSCAPE_POSES = [
  { x: 0, y: 18, degrees: -4 },
  { x: 1, y: -18, degrees: 6 },
  { x: -1, y: -26, degrees: -5 },
];

const FAN_OUT = { from: { transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }] } };
const FADE_IN = { from: { opacity: 0 } };

interface ThumbnailFanProps {
  parts: readonly ThumbnailPart[];
  categoryColor?: string | null;
}

/** Fans out a record's first pages on the category's color, with the first one in front. */
export function ThumbnailFan({ parts, categoryColor }: ThumbnailFanProps): ReactElement {
  const { container } = useCategoryColors(categoryColor);
  const isMotionReduced = useReducedMotion();
  const thumbnails = parts.flatMap((part) => part.thumbnail ?? []).slice(0, MAX_PAGE_COUNT);
  const [front] = thumbnails;
  if (!front || thumbnails.length === 1) {
    return (
      <PartThumbnail
        size="large"
        part={parts.find((part) => part.thumbnail) ?? parts[0]}
        categoryColor={categoryColor}
      />
    );
  }

  const poses = front.width > front.height ? LANDSCAPE_POSES : PORTRAIT_POSES;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: container }]}>
      {poses.map(({ x, y, degrees }, index) => {
        const thumbnail = thumbnails[index];
        const transform = [{ translateX: x }, { translateY: y }, { rotate: `${degrees}deg` }];
        const animation = {
          animationName: isMotionReduced ? FADE_IN : FAN_OUT,
          animationDuration: durationsMs.long,
          animationTimingFunction: 'ease-out',
        } as const;
        return (
          thumbnail && (
            <Animated.View key={index} style={[styles.page, { zIndex: MAX_PAGE_COUNT - index, transform }, animation]}>
              <PageImage thumbnail={thumbnail} bounds={PAGE_BOUNDS} />
            </Animated.View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...sizes.thumbnailLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  page: { position: 'absolute' },
});
