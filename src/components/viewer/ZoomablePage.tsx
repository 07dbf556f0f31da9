import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  ResumableZoom,
  type CommonZoomState,
  type ResumableZoomRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';

import { radii, spacing } from '@/theme';
import { scaleSize, type Rectangle, type Size } from '@/utils/geometry';

const MAX_ZOOM_SCALE = 6;
/** An image taller than this many widths fills the width and pans, since it would be illegible as a whole. */
const LONG_IMAGE_RATIO = 2.4;
const PART_DISTANCES: Partial<Record<SwipeDirection, number>> = { left: 1, right: -1 };

interface ZoomablePageProps extends PropsWithChildren {
  imageSize: Size;
  label: string;
  /** The area to bring into view, in fractions of the page. Without one, the page opens at its top. */
  focus: Rectangle | undefined;
  onSwipe(distance: number): void;
}

function getPageSize(imageSize: Size, viewport: Size): Size {
  const widthScale = (viewport.width - 2 * spacing.md) / imageSize.width;
  const isLong = imageSize.height > imageSize.width * LONG_IMAGE_RATIO;
  return scaleSize(imageSize, isLong ? widthScale : Math.min(widthScale, viewport.height / imageSize.height));
}

export function ZoomablePage({ imageSize, label, focus, onSwipe, children }: ZoomablePageProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState<Size | null>(null);
  const pageSize = getPageSize(imageSize, viewport ?? windowSize);
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const hasPositionedRef = useRef(false);

  // The zoom view clamps a translation to the sizes that it has measured, so positioning waits for those.
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const childHeight = useSharedValue(0);
  useAnimatedReaction(
    () => childHeight.get(),
    (height, previousHeight) => {
      if (height !== previousHeight) scheduleOnRN(setMeasuredHeight, height);
    },
  );
  function trackMeasurement({ childSize, containerSize }: CommonZoomState<number>): void {
    'worklet';
    childHeight.set(containerSize.height > 1 ? childSize.height : 0);
  }

  const focusX = focus ? focus.x + focus.width / 2 : 0.5;
  const focusY = focus ? focus.y + focus.height / 2 : 0;
  useEffect(() => {
    if (!zoomRef.current || measuredHeight <= 1) return;
    const { scale, childSize } = zoomRef.current.getState();
    const translateX = (0.5 - focusX) * childSize.width * scale;
    const translateY = (0.5 - focusY) * childSize.height * scale;
    zoomRef.current.setTransformState({ scale, translateX, translateY }, hasPositionedRef.current);
    hasPositionedRef.current = true;
  }, [focusX, focusY, measuredHeight]);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setViewport(layout)}
      style={[styles.viewport, !viewport && styles.unmeasured]}
    >
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={MAX_ZOOM_SCALE}
        onUpdate={trackMeasurement}
        onSwipe={(direction) => onSwipe(PART_DISTANCES[direction] ?? 0)}
      >
        <View accessible role="img" aria-label={label} accessibilityIgnoresInvertColors style={[styles.page, pageSize]}>
          {children}
        </View>
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  unmeasured: { opacity: 0 },
  page: { borderRadius: radii.page, overflow: 'hidden' },
});
