import { shrinkToFit, type Rectangle, type Size } from '@/utils/geometry';

import { limitPixelCount, PDF_DPI } from './pageRaster';

const POINTS_PER_INCH = 72;
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'CR', 'DO', 'GT', 'PA', 'PR', 'SV', 'VE'];

/** A phone's screenshot is below this height-to-width ratio, and stays on one page. */
const MAX_UNSPLIT_ASPECT_RATIO = 2.4;
const SLICE_ASPECT_RATIO = 2;
/** In widths of the image. A line of text that one slice cuts appears whole in the next. */
const SLICE_OVERLAP = 0.08;
const MAX_SPLIT_PIXEL_COUNT = 16_000_000;
/** Each block is slightly shorter than its page, because one that fills it can spill onto a blank page. */
const BLOCK_HEIGHT_FRACTION = 0.985;

function isSplit({ width, height }: Size): boolean {
  return height / width > MAX_UNSPLIT_ASPECT_RATIO;
}

/** Returns the size that an image needs to fill a page, or a run of pages, at 200 dpi. */
export function getPdfImageSize(size: Size): Size {
  const shortSide = Math.round((A4.width / POINTS_PER_INCH) * PDF_DPI);
  const longSide = Math.round((A4.height / POINTS_PER_INCH) * PDF_DPI);
  if (isSplit(size)) {
    return limitPixelCount(shrinkToFit(size, { width: shortSide, height: Infinity }), MAX_SPLIT_PIXEL_COUNT);
  }
  const isLandscape = size.width > size.height;
  return shrinkToFit(
    size,
    isLandscape ? { width: longSide, height: shortSide } : { width: shortSide, height: longSide },
  );
}

/** Returns the part of the image, in pixels, that each PDF page shows. */
export function getPdfSlices(size: Size): Rectangle[] {
  const { width, height } = size;
  if (!isSplit(size)) return [{ x: 0, y: 0, width, height }];
  const overlap = width * SLICE_OVERLAP;
  const sliceCount = Math.ceil((height - overlap) / (width * SLICE_ASPECT_RATIO - overlap));
  const sliceHeight = Math.ceil((height - overlap) / sliceCount + overlap);
  return Array.from({ length: sliceCount }, (_, index) => ({
    x: 0,
    y: Math.round(((height - sliceHeight) * index) / (sliceCount - 1)),
    width,
    height: sliceHeight,
  }));
}

/** In points. A document has one page size, so it is landscape only when every image is. */
export function getPaperSize(regionCode: string | null, images: Size[]): Size {
  const paper = LETTER_REGIONS.includes(regionCode ?? '') ? LETTER : A4;
  return images.every(({ width, height }) => width > height) ? { width: paper.height, height: paper.width } : paper;
}

/** Returns a document with one JPEG on each page. It holds no text, so nothing that the user typed can become markup. */
export function createPdfHtml(jpegsBase64: string[], paper: Size): string {
  const style = `
    @page { margin: 0 }
    body { margin: 0 }
    div { position: relative; overflow: hidden; aspect-ratio: ${paper.width} / ${paper.height * BLOCK_HEIGHT_FRACTION} }
    div + div { break-before: page }
    img { position: absolute; width: 100%; height: 100%; object-fit: contain }`;
  const blocks = jpegsBase64.map((jpeg) => `<div><img src="data:image/jpeg;base64,${jpeg}"></div>`);
  return `<!DOCTYPE html><html><head><title>Copy</title><style>${style}</style></head><body>${blocks.join('')}</body></html>`;
}
