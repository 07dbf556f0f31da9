import type { SkCanvas, SkColor, SkPoint, SkVertices } from '@shopify/react-native-skia';

import type { SkiaApi, Typography } from '@/device/Drawing';
import tokens from '@/theme/tokens.json';
import type { Size } from '@/utils/geometry';

import type { MarkStyle } from '../types';
import { createInkPicker } from './ink';
import { createLuminanceMap } from './luminanceMap';
import { layOutRows, type MarkRow } from './rowLayout';
import { withResources } from './skiaResources';
import { createStamp } from './stamp';

/** The largest distance between two vertices of the mesh, in em. */
const MESH_STEP = 0.65;
/** A page wider than this is sized as if it had this aspect ratio, so that a panorama gets several rows. */
const MAX_ASPECT_RATIO = 1.6;
/** Bounds the number of rows on a page that is only a sliver. */
const MAX_PAGE_LENGTH_IN_EM = 1500;

interface MarkedPage {
  size: Size;
  /** Draws what lies under the mark, at any size. */
  drawContent(canvas: SkCanvas, size: Size): void;
}

function getEmPixels({ width, height }: Size): number {
  const emPixels = Math.min(width, height * MAX_ASPECT_RATIO) * tokens.watermark.fontSizeToPageWidthRatio;
  return Math.max(emPixels, Math.max(width, height) / MAX_PAGE_LENGTH_IN_EM);
}

/**
 * Draws each row as a mesh with the label as its texture. The vertices bend the row into its wave, and their
 * colors follow the page beneath them, so that one row can cross white paper and a dark photo.
 */
export function drawMark(
  skia: SkiaApi,
  typography: Typography,
  canvas: SkCanvas,
  { size, drawContent }: MarkedPage,
  style: MarkStyle,
): void {
  const { Skia, BlendMode, FilterMode, MipmapMode, TileMode, VertexMode } = skia;
  const emPixels = getEmPixels(size);
  const page = { width: size.width / emPixels, height: size.height / emPixels };
  const getPageLuminance = createLuminanceMap(skia, page, drawContent);
  const pickInk = createInkPicker(skia, style.color);
  const stamp = createStamp(skia, typography, style.label, emPixels);
  const texelsPerEm = { x: stamp.image.width() / stamp.width, y: stamp.image.height() / stamp.height };
  const stripCount = Math.ceil(stamp.height / MESH_STEP);

  function createStrip(row: MarkRow, stripIndex: number): SkVertices {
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

  withResources((track) => {
    const paint = track(Skia.Paint());
    const texture = track(stamp.image);
    paint.setShader(
      track(texture.makeShaderOptions(TileMode.Repeat, TileMode.Clamp, FilterMode.Linear, MipmapMode.None)),
    );
    for (const row of layOutRows(page, stamp, style)) {
      for (let stripIndex = 0; stripIndex < stripCount; stripIndex += 1) {
        canvas.drawVertices(track(createStrip(row, stripIndex)), BlendMode.Modulate, paint);
      }
    }
  });
}
