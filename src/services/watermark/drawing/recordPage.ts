import type { SkCanvas, SkImage, SkPicture } from '@shopify/react-native-skia';

import type { SkiaApi, Typography } from '@/device/Drawing';
import tokens from '@/theme/tokens.json';
import type { Rectangle, Size } from '@/utils/geometry';

import { expandRedaction } from '../redactions';
import type { MarkStyle } from '../types';
import { drawMark } from './drawMark';
import { LUMINANCE_WEIGHTS } from './ink';
import { withResources } from './skiaResources';

const GRAY_ROW = [...LUMINANCE_WEIGHTS, 0, 0];
const GRAYSCALE_MATRIX = [...GRAY_ROW, ...GRAY_ROW, ...GRAY_ROW, 0, 0, 0, 1, 0];

export interface PageContent {
  image: SkImage;
  /** The size of the original from which `image` was scaled. */
  sourceSize: Size;
  redactions: Rectangle[];
}

/**
 * Records the page, its redactions and the mark at `size` pixels. The preview and the export both show this picture.
 * The caller disposes of it.
 */
export function recordPage(
  skia: SkiaApi,
  typography: Typography,
  { image, sourceSize, redactions }: PageContent,
  style: MarkStyle,
  size: Size,
): SkPicture {
  const { Skia, FilterMode, MipmapMode } = skia;
  const imageSize = { width: image.width(), height: image.height() };
  const boxes = redactions.map((box) => expandRedaction(box, sourceSize, imageSize));
  const getBounds = ({ width, height }: Size) => Skia.XYWHRect(0, 0, width, height);

  return withResources((track) => {
    const imagePaint = track(Skia.Paint());
    if (style.isGrayscale) imagePaint.setColorFilter(track(Skia.ColorFilter.MakeMatrix(GRAYSCALE_MATRIX)));
    const boxPaint = track(Skia.Paint());
    boxPaint.setColor(Skia.Color(tokens.watermark.redactionColor));

    function drawContent(canvas: SkCanvas, target: Size, isSmooth = false): void {
      const filter = isSmooth ? FilterMode.Linear : FilterMode.Nearest;
      const mipmap = isSmooth ? MipmapMode.Linear : MipmapMode.None;
      canvas.drawImageRectOptions(image, getBounds(imageSize), getBounds(target), filter, mipmap, imagePaint);
      for (const box of boxes) {
        // Whole pixels, rounded outward: a partly covered pixel would keep part of its value.
        const left = Math.floor(box.x * target.width);
        const top = Math.floor(box.y * target.height);
        const right = Math.ceil((box.x + box.width) * target.width);
        const bottom = Math.ceil((box.y + box.height) * target.height);
        canvas.drawRect(Skia.XYWHRect(left, top, right - left, bottom - top), boxPaint);
      }
    }

    const recorder = track(Skia.PictureRecorder());
    const canvas = recorder.beginRecording(getBounds(size));
    canvas.clipRect(getBounds(size), skia.ClipOp.Intersect, false);
    // Only the preview scales. The mark samples the content without smoothing, which would reach under the boxes.
    drawContent(canvas, size, size.width !== imageSize.width);
    drawMark(skia, typography, canvas, { size, drawContent }, style);
    return recorder.finishRecordingAsPicture();
  });
}
