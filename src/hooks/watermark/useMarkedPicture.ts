import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAdapters } from '@/device/AdaptersContext';
import type { PagePreview } from '@/services/watermark/pagePreviews';
import { recordPage } from '@/services/watermark/drawing/recordPage';
import { loadImage } from '@/services/watermark/drawing/skiaResources';
import type { MarkStyle } from '@/services/watermark/types';
import { shrinkToFit, type Rectangle, type Size } from '@/utils/geometry';

function useDisposal(resource: { dispose(): void }): void {
  useEffect(() => () => resource.dispose(), [resource]);
}

/** Returns the page as the export will draw it, scaled to `viewSize`. */
export function useMarkedPicture(
  { raster, bytes, typography }: PagePreview,
  redactions: Rectangle[] | undefined,
  { label, opacity, color, density, isGrayscale, seed }: MarkStyle,
  viewSize: Size,
): SkPicture {
  const { drawing } = useAdapters();
  const window = useWindowDimensions();
  // Recorded for the window rather than for the view, which resizes on every frame while the keyboard moves.
  const { width, height } = shrinkToFit(raster, {
    width: window.width * window.scale,
    height: window.height * window.scale,
  });

  const image = useMemo(() => loadImage(drawing, bytes), [drawing, bytes]);
  const page = useMemo(() => {
    const content = { image, sourceSize: raster.sourceSize, redactions: redactions ?? [] };
    const style = { label, opacity, color, density, isGrayscale, seed };
    return recordPage(drawing, typography, content, style, { width, height });
  }, [
    drawing,
    typography,
    image,
    raster,
    redactions,
    label,
    opacity,
    color,
    density,
    isGrayscale,
    seed,
    width,
    height,
  ]);
  const scaledPage = useMemo(() => {
    const recorder = drawing.Skia.PictureRecorder();
    const canvas = recorder.beginRecording();
    canvas.scale(viewSize.width / width, viewSize.height / height);
    canvas.drawPicture(page);
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  }, [drawing, page, width, height, viewSize.width, viewSize.height]);

  useDisposal(image);
  useDisposal(page);
  useDisposal(scaledPage);
  return scaledPage;
}
