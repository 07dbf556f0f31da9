import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageImage } from '@/components/common';
import type { ImageFile } from '@/services/watermark/types';
import { scaleSize, type Size } from '@/utils/geometry';

const PAGE_SCALE = 0.74;
/** From the newest page to the oldest. Offsets are in fractions of the frame. */
const POSES = [
  { rotate: '-4deg', x: -0.03, y: 0.08 },
  { rotate: '5deg', x: 0.04, y: -0.08 },
];

/** The latest finished pages, read from the files that will be shared. */
export function ExportFan({ images }: { images: ImageFile[] }): ReactElement {
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const pages = POSES.flatMap((pose, index) => {
    const image = images.at(-1 - index);
    return image ? [{ image, ...pose }] : [];
  });
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
      style={styles.frame}
    >
      {pages.reverse().map(({ image, rotate, x, y }) => (
        <PageImage
          key={image.uri}
          thumbnail={image}
          bounds={scaleSize(frame, PAGE_SCALE)}
          style={[
            styles.page,
            { transform: [{ translateX: x * frame.width }, { translateY: y * frame.height }, { rotate }] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  page: { position: 'absolute' },
});
