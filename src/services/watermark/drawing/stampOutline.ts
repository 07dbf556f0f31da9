import type { SkiaApi } from '@/device/Drawing';

import { readRgba } from './skiaResources';
import type { Stamp } from './stamp';

/** In em. */
const COLUMN_WIDTH = 0.2;
const SAMPLES_PER_EM = 50;

/** Measured from the top of the stamp. */
interface Extent {
  top: number;
  bottom: number;
}

/** The extent of one line's ink at evenly spaced positions along the stamp, in em. It is empty at both ends. */
export type LineOutline = Extent[];

/**
 * Traces the top and bottom of each line of the label. A mesh that follows them has about half the area of the
 * stamp, and drawing costs time for every pixel of a mesh, transparent or not.
 */
export function traceOutlines(skia: SkiaApi, { image, width, height, lineCount }: Stamp): LineOutline[] {
  const pixels = readRgba(skia, image);
  const [pixelWidth, pixelHeight] = [image.width(), image.height()];
  const emPerPixel = height / pixelHeight;
  const stride = Math.ceil(1 / emPerPixel / SAMPLES_PER_EM);
  const columnCount = Math.ceil(width / COLUMN_WIDTH);
  const columnPixels = pixelWidth / columnCount;

  function hasInk(y: number, left: number, right: number): boolean {
    for (let x = left; x < right; x += stride) if (pixels[(y * pixelWidth + x) * 4 + 3]) return true;
    return false;
  }

  /** Measures the columns on both sides of `index`, so that the straight edges between two positions cut no ink. */
  function measureExtent(index: number, lineTop: number, lineBottom: number): Extent {
    const left = Math.floor((index - 1) * columnPixels);
    const right = Math.ceil((index + 1) * columnPixels);
    const isEnd = index === 0 || index === columnCount - 1;
    let top = isEnd ? lineBottom : lineTop;
    while (top < lineBottom && !hasInk(top, left, right)) top += stride;
    if (top >= lineBottom) return { top: (lineTop + lineBottom) / 2, bottom: (lineTop + lineBottom) / 2 };
    let bottom = lineBottom - 1;
    while (bottom > top && !hasInk(bottom, left, right)) bottom -= stride;
    // The padding holds what lies between two samples.
    return { top: Math.max(lineTop, top - stride), bottom: Math.min(lineBottom, bottom + stride + 1) };
  }

  return Array.from({ length: lineCount }, (_, line) => {
    const getLineEdge = (index: number) => Math.round((pixelHeight * index) / lineCount);
    return Array.from({ length: columnCount }, (_, index) => {
      const { top, bottom } = measureExtent(index, getLineEdge(line), getLineEdge(line + 1));
      return { top: top * emPerPixel, bottom: bottom * emPerPixel };
    });
  });
}
