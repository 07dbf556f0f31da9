import type { Rectangle, Size } from '@/utils/geometry';

/** JPEG codes blocks of up to 16 x 16 pixels together, so each pixel of a block depends on all the others. */
const JPEG_BLOCK_PIXELS = 16;
/** A decoder interpolates color across the edge of a block. */
const CHROMA_REACH_PIXELS = 1;
/** The radius of the widest resampling filter (Lanczos), in output pixels. */
const RESAMPLING_REACH_PIXELS = 4;
/** A detail counts as covered when a box hides this share of it. */
const MIN_COVERED_FRACTION = 0.95;

/** Returns the start and length, as fractions, of the pixels that can depend on those in the given span. */
function expandSpan(start: number, length: number, sourcePixels: number, outputPixels: number): [number, number] {
  const first = start * sourcePixels;
  const last = (start + length) * sourcePixels;
  // EXIF orientation can mirror the image, so the grid of blocks may begin at either edge.
  const gridOrigins = [0, sourcePixels % JPEG_BLOCK_PIXELS];
  const snapToGrids = (position: number, round: (value: number) => number) =>
    gridOrigins.map((origin) => origin + round((position - origin) / JPEG_BLOCK_PIXELS) * JPEG_BLOCK_PIXELS);
  const margin =
    CHROMA_REACH_PIXELS / sourcePixels + (outputPixels === sourcePixels ? 0 : RESAMPLING_REACH_PIXELS / outputPixels);
  const expandedStart = Math.max(0, Math.min(...snapToGrids(first, Math.floor)) / sourcePixels - margin);
  const expandedEnd = Math.min(1, Math.max(...snapToGrids(last, Math.ceil)) / sourcePixels + margin);
  return [expandedStart, expandedEnd - expandedStart];
}

/** Grows `box` over every pixel into which compression and scaling can have spread the content beneath it. */
export function expandRedaction(box: Rectangle, sourceSize: Size, outputSize: Size = sourceSize): Rectangle {
  const [x, width] = expandSpan(box.x, box.width, sourceSize.width, outputSize.width);
  const [y, height] = expandSpan(box.y, box.height, sourceSize.height, outputSize.height);
  return { x, y, width, height };
}

export function isCoveredBy(area: Rectangle, box: Rectangle): boolean {
  const width = Math.min(area.x + area.width, box.x + box.width) - Math.max(area.x, box.x);
  const height = Math.min(area.y + area.height, box.y + box.height) - Math.max(area.y, box.y);
  return width >= area.width * MIN_COVERED_FRACTION && height >= area.height * MIN_COVERED_FRACTION;
}
