import { scaleSize, type Rectangle, type Size } from '@/utils/geometry';

/** Recognizers shrink or refuse larger input, and every tile is a bitmap in memory. */
const MAX_TILE_SIDE = 4096;
/** The long side of a tile is at most this, or twice the image's short side. */
const MIN_TILE_LENGTH = 2560;
/** Larger than any word of body text, so that a word cut by one tile is whole in the next. */
const TILE_OVERLAP = 400;
const MAX_PIXEL_COUNT = 40_000_000;

export interface Tile {
  /** In pixels of the image. */
  crop: Rectangle;
  /** The size at which the crop is recognized. */
  size: Size;
  /** The part of `crop` whose words belong to this tile. The cores of all tiles partition the image. */
  core: Rectangle;
}

interface Span {
  start: number;
  length: number;
  coreStart: number;
  coreLength: number;
}

function splitAxis(axisLength: number, maxLength: number, overlap: number): Span[] {
  const spanCount = Math.round(maxLength) >= axisLength ? 1 : Math.ceil((axisLength - overlap) / (maxLength - overlap));
  const stride = (axisLength - overlap) / spanCount;
  return Array.from({ length: spanCount }, (_, index) => {
    const isLast = index === spanCount - 1;
    const start = Math.round(index * stride);
    const end = isLast ? axisLength : Math.round((index + 1) * stride + overlap);
    const coreStart = index === 0 ? 0 : index * stride + overlap / 2;
    const coreEnd = isLast ? axisLength : (index + 1) * stride + overlap / 2;
    return { start, length: end - start, coreStart, coreLength: coreEnd - coreStart };
  });
}

/** Shrinks a photo to one tile, and a long image only until its short side is half a tile. */
export function getInitialScale({ width, height }: Size): number {
  return Math.min(1, MAX_TILE_SIDE / Math.min(Math.max(width, height), 2 * Math.min(width, height)));
}

export function getMaxScale({ width, height }: Size): number {
  return Math.sqrt(MAX_PIXEL_COUNT / (width * height));
}

/** Splits an image that is recognized at `scale` into overlapping tiles, in reading order. */
export function planTiles({ width, height }: Size, scale: number): Tile[] {
  const maxLength = Math.min(MAX_TILE_SIDE, Math.max(MIN_TILE_LENGTH, 2 * Math.min(width, height) * scale)) / scale;
  const columns = splitAxis(width, maxLength, TILE_OVERLAP / scale);
  return splitAxis(height, maxLength, TILE_OVERLAP / scale).flatMap((row) =>
    columns.map((column) => {
      const crop = { x: column.start, y: row.start, width: column.length, height: row.length };
      const core = { x: column.coreStart, y: row.coreStart, width: column.coreLength, height: row.coreLength };
      return { crop, core, size: scaleSize(crop, scale) };
    }),
  );
}
