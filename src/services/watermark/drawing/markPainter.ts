import type { SkCanvas, SkColor, SkPoint, SkVertices } from '@shopify/react-native-skia';

import type { SkiaApi, Typography } from '@/device/Drawing';
import tokens from '@/theme/tokens.json';
import type { Size } from '@/utils/geometry';

import type { MarkStyle } from '../types';
import { createInkPicker } from './ink';
import type { LuminanceMap } from './luminanceMap';
import { layOutRows, type MarkRow } from './rowLayout';
import type { Track } from './skiaResources';
import { createStamp } from './stamp';
import { traceOutlines, type LineOutline } from './stampOutline';

/** A page wider than this is sized as if it had this aspect ratio, so that a panorama gets several rows. */
const MAX_ASPECT_RATIO = 1.6;
/** Bounds the number of rows on a page that is only a sliver. */
const MAX_PAGE_LENGTH_IN_EM = 1500;
/** From this text size on, the stamp's own antialiasing is enough, and filtering it again only costs time. */
const MIN_UNFILTERED_EM_PIXELS = 64;

function getEmPixels({ width, height }: Size): number {
  const emPixels = Math.min(width, height * MAX_ASPECT_RATIO) * tokens.watermark.fontSizeToPageWidthRatio;
  return Math.max(emPixels, Math.max(width, height) / MAX_PAGE_LENGTH_IN_EM);
}

/** Returns the size of the page in em of the mark's text. */
export function getPageSizeInEm(size: Size): Size {
  const emPixels = getEmPixels(size);
  return { width: size.width / emPixels, height: size.height / emPixels };
}

/**
 * Returns a function that draws the mark on a page of `size` pixels, until `track` disposes of its resources.
 * Each row is a mesh with the label as its texture. The vertices bend the row into its wave, and their
 * colors follow the page beneath them, so that one row can cross white paper and a dark photo.
 */
export function createMarkPainter(
  skia: SkiaApi,
  typography: Typography,
  style: MarkStyle,
  size: Size,
  track: Track,
): (canvas: SkCanvas, getPageLuminance: LuminanceMap) => void {
  const { Skia, BlendMode, FilterMode, MipmapMode, TileMode, VertexMode } = skia;
  const emPixels = getEmPixels(size);
  const pickInk = createInkPicker(skia, style.color);
  const stamp = createStamp(skia, typography, style.label, emPixels);
  const texture = track(stamp.image);
  const texelsPerEm = { x: texture.width() / stamp.width, y: texture.height() / stamp.height };
  const rows = layOutRows(getPageSizeInEm(size), stamp, style);
  const outlines = traceOutlines(skia, stamp);
  const filter = emPixels < MIN_UNFILTERED_EM_PIXELS ? FilterMode.Linear : FilterMode.Nearest;
  const paint = track(Skia.Paint());
  paint.setShader(track(texture.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filter, MipmapMode.None)));

  /** The outline is empty at its ends, so the triangles that join two repeats of the stamp have no area. */
  function createStrip(row: MarkRow, outline: LineOutline, getPageLuminance: LuminanceMap): SkVertices {
    const positions: SkPoint[] = [];
    const texels: SkPoint[] = [];
    const colors: SkColor[] = [];
    const columnWidth = stamp.width / outline.length;
    const step = columnWidth * row.stretch;
    const lastIndex = Math.ceil((row.end - row.offset) / step);
    for (let index = Math.floor((row.start - row.offset) / step); index <= lastIndex; index += 1) {
      const column = index - Math.floor(index / outline.length) * outline.length;
      const { top = 0, bottom = 0 } = outline[column] ?? {};
      for (const across of [top, bottom]) {
        const point = row.getPagePoint(row.offset + index * step, across);
        positions.push({ x: point.x * emPixels, y: point.y * emPixels });
        texels.push({ x: column * columnWidth * texelsPerEm.x, y: across * texelsPerEm.y });
        colors.push(pickInk(getPageLuminance(point), style.opacity * row.tone));
      }
    }
    return Skia.MakeVertices(VertexMode.TriangleStrip, positions, texels, colors);
  }

  return (canvas, getPageLuminance) => {
    for (const row of rows) {
      for (const outline of outlines) {
        canvas.drawVertices(track(createStrip(row, outline, getPageLuminance)), BlendMode.Modulate, paint);
      }
    }
  };
}
