import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/device/Drawing';
import { scaleSize, type Size } from '@/utils/geometry';

import { getLuminance } from './ink';
import { readRgba, renderImage, withResources } from './skiaResources';

const SAMPLES_PER_EM = 4;
/** In samples. Wide enough to merge printed text into its paper, and narrow enough to follow the edge of a card. */
const BLUR_SIGMA = 1.5;

/** Returns the page's local luminance, from 0 to 1, at a point in em. */
export type LuminanceMap = (point: SkPoint) => number;

/** `pageSize` is in em. `drawPage` must fill the size that it is given. */
export function createLuminanceMap(
  skia: SkiaApi,
  pageSize: Size,
  drawPage: (canvas: SkCanvas, size: Size) => void,
): LuminanceMap {
  const { Skia, TileMode } = skia;
  const size = scaleSize(pageSize, SAMPLES_PER_EM);

  const pixels = withResources((track) => {
    const blur = track(Skia.Paint());
    blur.setImageFilter(track(Skia.ImageFilter.MakeBlur(BLUR_SIGMA, BLUR_SIGMA, TileMode.Decal)));
    const image = renderImage(skia, size, (canvas) => {
      canvas.saveLayer(blur);
      drawPage(canvas, size);
      canvas.restore();
    });
    // The blur fades the edges to transparent, which unpremultiplying undoes.
    return readRgba(skia, track(image));
  });

  const getIndex = (position: number, count: number) =>
    Math.max(0, Math.min(count - 1, Math.floor(position * SAMPLES_PER_EM)));
  return ({ x, y }) =>
    getLuminance(pixels, (getIndex(y, size.height) * size.width + getIndex(x, size.width)) * 4) / 255;
}
