import { scaleSize, type Size } from '@/utils/geometry';

import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import type { PageRaster, SourcePage } from './types';

export const PDF_DPI = 200;
/** Holds A3 at 200 dpi. A poster is rendered at a lower resolution. */
const MAX_PDF_DIMENSION = 3400;
const MAX_IMAGE_PIXEL_COUNT = 8_000_000;
const MAX_JPEG_DIMENSION = 65_500;
const JPEG_QUALITY = 0.95;

export interface RasterOptions {
  /** Chooses the size of an image. A PDF page always keeps its resolution. */
  getImageSize(sourceSize: Size): Size;
  /** A JPEG would spread the pixels under a redaction a second time, beyond what `expandRedaction` covers. */
  isLossless: boolean;
}

/** Scales `size` down, never up, to at most `maxPixelCount` pixels. */
export function limitPixelCount({ width, height }: Size, maxPixelCount = MAX_IMAGE_PIXEL_COUNT): Size {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)), MAX_JPEG_DIMENSION / Math.max(width, height));
  return { width: Math.max(1, Math.floor(width * scale)), height: Math.max(1, Math.floor(height * scale)) };
}

async function renderPdfPage({ imaging }: ServiceContext, uri: string, page: number, targetUri: string): Promise<Size> {
  return imaging.withPdf(uri, async (document) => {
    const render = (maxDimension: number) =>
      document.renderPage(page, targetUri, { dpi: PDF_DPI, maxDimension }).catch((cause: unknown) => {
        throw new ServiceError('pageUnrenderable', {}, { cause });
      });
    const size = await render(MAX_PDF_DIMENSION);
    const pixelCount = size.width * size.height;
    if (Math.max(size.width, size.height) < MAX_PDF_DIMENSION - 1 || pixelCount >= MAX_IMAGE_PIXEL_COUNT) return size;
    // A long, narrow page reaches the limit on its length well before the one on its pixels.
    const { width, height } = scaleSize(size, Math.sqrt(MAX_IMAGE_PIXEL_COUNT / pixelCount));
    return render(Math.min(MAX_JPEG_DIMENSION, Math.max(width, height)));
  });
}

/** Writes an upright copy of the page to `targetUri`. It only reads the original. */
export async function writePageRaster(
  context: ServiceContext,
  { part, page }: SourcePage,
  targetUri: string,
  { getImageSize, isLossless }: RasterOptions,
): Promise<PageRaster> {
  if (part.kind === 'pdf') {
    const size = await renderPdfPage(context, part.uri, page, targetUri);
    return { uri: targetUri, ...size, sourceSize: size };
  }
  return context.imaging.withImage(part.uri, async (image) => {
    const sourceSize = { width: image.width, height: image.height };
    const size = getImageSize(sourceSize);
    const writtenSize = await (isLossless
      ? image.writePng(targetUri, { size })
      : image.writeJpeg(targetUri, { size, quality: JPEG_QUALITY }));
    return { uri: targetUri, ...writtenSize, sourceSize };
  });
}
