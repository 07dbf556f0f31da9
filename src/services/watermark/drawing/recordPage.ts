import type { SkCanvas, SkImage, SkPicture } from '@shopify/react-native-skia';

import type { SkiaApi, Typography } from '@/device/Drawing';
import tokens from '@/theme/tokens.json';
import type { Rectangle, Size } from '@/utils/geometry';

import { expandRedaction } from '../redactions';
import type { MarkStyle } from '../types';
import { getLuminance, LUMINANCE_WEIGHTS } from './ink';
import { createLuminanceMap } from './luminanceMap';
import { createMarkPainter, getPageSizeInEm } from './markPainter';
import { withResources } from './skiaResources';

const GRAY_ROW = [...LUMINANCE_WEIGHTS, 0, 0];
const GRAYSCALE_MATRIX = [...GRAY_ROW, ...GRAY_ROW, ...GRAY_ROW, 0, 0, 0, 1, 0];

export interface PageContent {
  image: SkImage;
  /** The size of the original from which `image` was scaled. */
  sourceSize: Size;
  redactions: Rectangle[];
}

/** Rounds outward, because a partly covered pixel would keep part of its value. */
function toWholePixels(box: Rectangle, { width, height }: Size): Rectangle {
  const x = Math.floor(box.x * width);
  const y = Math.floor(box.y * height);
  return {
    x,
    y,
    width: Math.ceil((box.x + box.width) * width) - x,
    height: Math.ceil((box.y + box.height) * height) - y,
  };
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
  const { Skia, AlphaType, ClipOp, FilterMode, MipmapMode } = skia;
  const imageSize = { width: image.width(), height: image.height() };
  const isOpaque = image.getImageInfo().alphaType === AlphaType.Opaque;
  const boxes = redactions.map((box) => expandRedaction(box, sourceSize, imageSize));
  const boxColor = Skia.Color(tokens.watermark.redactionColor);
  const getBounds = ({ width, height }: Size) => Skia.XYWHRect(0, 0, width, height);

  return withResources((track) => {
    const imagePaint = track(Skia.Paint());
    if (style.isGrayscale) imagePaint.setColorFilter(track(Skia.ColorFilter.MakeMatrix(GRAYSCALE_MATRIX)));

    function drawImage(canvas: SkCanvas, target: Size, isSmooth: boolean): void {
      const filter = isSmooth ? FilterMode.Linear : FilterMode.Nearest;
      const mipmap = isSmooth ? MipmapMode.Linear : MipmapMode.None;
      if (!isOpaque) canvas.drawColor(Skia.Color('white'));
      canvas.drawImageRectOptions(image, getBounds(imageSize), getBounds(target), filter, mipmap, imagePaint);
    }

    /** Fills the boxes, then runs `drawOnBoxes` clipped to them. */
    function drawBoxes(canvas: SkCanvas, target: Size, drawOnBoxes?: () => void): void {
      if (boxes.length === 0) return;
      const builder = track(Skia.PathBuilder.Make());
      for (const box of boxes) builder.addRect(toWholePixels(box, target));
      canvas.save();
      canvas.clipPath(track(builder.build()), ClipOp.Intersect, false);
      canvas.drawColor(boxColor);
      drawOnBoxes?.();
      canvas.restore();
    }

    // The ink must not depend on what a box hides. Smoothing would carry some of it past the edge of the box.
    const getPageLuminance = createLuminanceMap(skia, getPageSizeInEm(size), (canvas, target) => {
      drawImage(canvas, target, false);
      drawBoxes(canvas, target);
    });
    const drawMark = createMarkPainter(skia, typography, style, size, track);

    const recorder = track(Skia.PictureRecorder());
    const canvas = recorder.beginRecording(getBounds(size));
    canvas.clipRect(getBounds(size), ClipOp.Intersect, false);
    // Only the preview scales the image.
    drawImage(canvas, size, size.width !== imageSize.width);
    drawMark(canvas, getPageLuminance);
    // A box over one line of text is too thin for the luminance map, so the mark is drawn again for its color.
    drawBoxes(canvas, size, () => drawMark(canvas, () => getLuminance(boxColor)));
    return recorder.finishRecordingAsPicture();
  });
}
