import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { Badge, IconButton } from '@/components/common';
import { useBoxGestures } from '@/hooks/watermark/useBoxGestures';
import type { CoverEditing } from '@/hooks/watermark/useCoverEditing';
import type { LocatedDetail } from '@/hooks/watermark/useSensitiveDetails';
import { t } from '@/i18n';
import { expandRedaction } from '@/services/watermark/redactions';
import type { PageRaster } from '@/services/watermark/types';
import { brandColors, spacing } from '@/theme';
import type { Size } from '@/utils/geometry';

import { RedactionBox } from '../RedactionBox';
import { SelectionFrame, SuggestionFrame } from './BoxFrames';

// In multiples of the scale at which the page is as wide as the frame.
const BUTTON_ZOOM = 2;
const MAX_ZOOM = 6;
/** The zoom's long press would otherwise take over a finger that rests before it drags. */
const LONG_PRESS_DURATION_MS = 60 * 60_000;
const UNZOOMED = { scale: 1, translateX: 0, translateY: 0 };

interface CoverCanvasProps {
  raster: PageRaster;
  pageSize: Size;
  frameSize: Size;
  editing: CoverEditing;
  suggestions: LocatedDetail[];
}

export function CoverCanvas({ raster, pageSize, frameSize, editing, suggestions }: CoverCanvasProps): ReactElement {
  const zoom = useRef<ResumableZoomRefType>(null);
  const [scale, setScale] = useState(1);
  const getTransform = () => zoom.current?.getState() ?? UNZOOMED;
  const { gesture, draft } = useBoxGestures(editing, suggestions, () => ({
    ...getTransform(),
    containerSize: frameSize,
    pageSize,
  }));

  const boxes = [...editing.boxes];
  if (draft) boxes[draft.index] = draft.box;
  const selectedBox = draft?.box ?? boxes.find((_, index) => index === editing.selectedIndex);
  const fullWidthScale = frameSize.width / pageSize.width;
  const isZoomed = scale > 1;

  function toggleZoom(): void {
    const nextScale = isZoomed ? 1 : fullWidthScale * BUTTON_ZOOM;
    const focus = selectedBox && {
      x: (selectedBox.x + selectedBox.width / 2) * pageSize.width,
      y: (selectedBox.y + selectedBox.height / 2) * pageSize.height,
    };
    zoom.current?.zoom(nextScale, focus);
    setScale(nextScale);
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <ResumableZoom
            ref={zoom}
            extendGestures
            panEnabled={false}
            tapsEnabled={false}
            scaleMode="clamp"
            maxScale={fullWidthScale * MAX_ZOOM}
            longPressDuration={LONG_PRESS_DURATION_MS}
            onGestureEnd={() => setScale(getTransform().scale)}
          >
            <View testID="cover-page" style={[styles.page, pageSize]}>
              <Image
                source={{ uri: raster.uri }}
                cachePolicy="memory"
                contentFit="fill"
                allowDownscaling={false}
                accessibilityIgnoresInvertColors
                style={styles.image}
              />
              {suggestions.map((detail, index) => (
                <SuggestionFrame key={index} box={detail.box} scale={scale} />
              ))}
              {boxes.map((box, index) => (
                <RedactionBox
                  key={index}
                  box={expandRedaction(box, raster.sourceSize)}
                  accessible
                  role="button"
                  aria-label={t('watermark.cover.box', { number: index + 1 })}
                  aria-selected={index === editing.selectedIndex}
                  accessibilityActions={[{ name: 'activate' }]}
                  onAccessibilityAction={() => editing.selectBox(index)}
                />
              ))}
              {selectedBox && <SelectionFrame box={selectedBox} scale={scale} />}
            </View>
          </ResumableZoom>
        </View>
      </GestureDetector>
      {isZoomed && (
        <View style={styles.zoomHint}>
          <Badge label={t('watermark.cover.zoomHint')} />
        </View>
      )}
      <View style={styles.zoomButton}>
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? 'watermark.cover.zoomOut' : 'watermark.cover.zoomIn')}
          background="cardBackground"
          onPress={toggleZoom}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: brandColors.page },
  image: { flex: 1, pointerEvents: 'none' },
  zoomHint: { position: 'absolute', left: spacing.sm, bottom: spacing.sm, maxWidth: '75%', pointerEvents: 'none' },
  zoomButton: { position: 'absolute', right: spacing.sm, bottom: spacing.xs },
});
