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

/** The largest distance between two vertices of the mesh, in em. */
const MESH_STEP = 0.65;
/** A page wider than this is sized as if it had this aspect ratio, so that a panorama gets several rows. */
const MAX_ASPECT_RATIO = 1.6;
/** Bounds the number of rows on a page that is only a sliver. */
const MAX_PAGE_LENGTH_IN_EM = 1500;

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
  const stripCount = Math.ceil(stamp.height / MESH_STEP);
  const paint = track(Skia.Paint());
  paint.setShader(
    track(texture.makeShaderOptions(TileMode.Repeat, TileMode.Clamp, FilterMode.Linear, MipmapMode.None)),
  );

  function createStrip(row: MarkRow, stripIndex: number, getPageLuminance: LuminanceMap): SkVertices {
    const positions: SkPoint[] = [];
    const texels: SkPoint[] = [];
    const colors: SkColor[] = [];
    const edges = [stripIndex, stripIndex + 1].map((index) => (stamp.height * index) / stripCount);
    for (let along = row.start; along < row.end + MESH_STEP; along += MESH_STEP) {
      for (const across of edges) {
        const point = row.getPagePoint(along, across);
        positions.push({ x: point.x * emPixels, y: point.y * emPixels });
        texels.push({ x: row.getStampPosition(along) * texelsPerEm.x, y: across * texelsPerEm.y });
        colors.push(pickInk(getPageLuminance(point), style.opacity * row.tone));
      }
    }
    return Skia.MakeVertices(VertexMode.TriangleStrip, positions, texels, colors);
  }

  return (canvas, getPageLuminance) => {
    for (const row of rows) {
      for (let stripIndex = 0; stripIndex < stripCount; stripIndex += 1) {
        canvas.drawVertices(track(createStrip(row, stripIndex, getPageLuminance)), BlendMode.Modulate, paint);
      }
    }
  };
}
