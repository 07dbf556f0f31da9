import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ImageStyle } from 'react-native';

import { useDisplayImage } from '@/hooks/viewer/useDisplayImage';
import type { ViewerPosition } from '@/hooks/viewer/useViewerPosition';
import type { Part } from '@/services/records/types';
import { radii, spacing, useAppTheme } from '@/theme';
import type { Rectangle } from '@/utils/geometry';

import { PageSkeleton } from './PageSkeleton';
import { ZoomablePage } from './ZoomablePage';

interface ImageContentProps {
  part: Part;
  position: ViewerPosition;
  onSwipe(distance: number): void;
  onError(): void;
}

function getFrameStyle({ x, y, width, height }: Rectangle): ImageStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}

function Highlight({ rectangle, isCurrent }: { rectangle: Rectangle; isCurrent: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const frameStyle = getFrameStyle(rectangle);
  return (
    <>
      <View testID={isCurrent ? 'current-image-highlight' : 'image-highlight'} style={[frameStyle, styles.tint]}>
        <View style={[styles.marker, { backgroundColor: colors.searchHighlight }]} />
      </View>
      {isCurrent && (
        <View style={frameStyle}>
          <View
            style={[
              styles.marker,
              styles.outline,
              { borderColor: colors.onTertiaryFixedVariant, outlineColor: colors.searchHighlight },
            ]}
          />
        </View>
      )}
    </>
  );
}

/** Shows the thumbnail until the full image is ready. */
export function ImageContent({ part, position, onSwipe, onError }: ImageContentProps): ReactElement {
  const { data: image, isError, isFetching } = useDisplayImage(part);
  const { steps, stepIndex } = position;
  const imageSize = image ?? part.thumbnail;

  useEffect(() => {
    if (isError && !isFetching) onError();
  }, [isError, isFetching, onError]);

  if (!imageSize) return <PageSkeleton />;
  return (
    <ZoomablePage imageSize={imageSize} label={part.filename} focus={steps[stepIndex]?.rectangles[0]} onSwipe={onSwipe}>
      {part.thumbnail && (
        <Image
          source={{ uri: part.thumbnail.uri }}
          cachePolicy="memory"
          contentFit="fill"
          style={StyleSheet.absoluteFill}
        />
      )}
      {image?.slices.map(({ uri, top, height }) => (
        <Image
          key={uri}
          testID="image-slice"
          source={{ uri }}
          cachePolicy="memory"
          contentFit="fill"
          allowDownscaling={false}
          onError={onError}
          style={getFrameStyle({ x: 0, y: top, width: 1, height })}
        />
      ))}
      {steps.flatMap((step, index) =>
        step.rectangles.map((rectangle, rectangleIndex) => (
          <Highlight key={`${step.start}-${rectangleIndex}`} rectangle={rectangle} isCurrent={index === stepIndex} />
        )),
      )}
    </ZoomablePage>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', inset: -spacing.xxs, borderRadius: radii.page / 2 },
  // Multiplying keeps the ink black. Android 9 and older ignore the blend mode, and the opacity keeps the word legible.
  tint: { mixBlendMode: 'multiply', opacity: 0.65 },
  // A dark line inside a light one shows on any paper.
  outline: { borderWidth: 1, outlineWidth: 1, outlineStyle: 'solid' },
});
