import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi, Typography } from '@/device/Drawing';
import type { Rectangle, Size } from '@/utils/geometry';

import type { ServiceContext } from '../ServiceContext';
import { recordPage } from './drawing/recordPage';
import { loadImage, renderImage, withResources } from './drawing/skiaResources';
import { limitPixelCount, writePageRaster } from './pageRaster';
import { getPdfImageSize, getPdfSlices } from './pdfLayout';
import type { ExportFormat, ImageFile, MarkStyle, SourcePage } from './types';

export const JPEG_QUALITY = 88;
/** Ten pages of this size fit in a 10 MB email. */
const MAX_PDF_PAGE_BYTES = 900_000;
const REDUCED_JPEG_QUALITIES = [75, 60, 40, 20, 10];

export interface PageJob {
  source: SourcePage;
  redactions: Rectangle[];
  style: MarkStyle;
  format: ExportFormat;
  typography: Typography;
  /** A file for the unmarked page, which is removed before the marked one is written. */
  rasterUri: string;
  getTargetUri(sliceIndex: number): string;
  /** Awaited between the steps that block the thread. It rejects to cancel. */
  checkpoint(): Promise<void>;
}

function encodeJpeg({ ImageFormat }: SkiaApi, image: SkImage, maxByteCount: number): Uint8Array {
  let bytes = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  for (const quality of REDUCED_JPEG_QUALITIES) {
    if (bytes.length <= maxByteCount) break;
    bytes = image.encodeToBytes(ImageFormat.JPEG, quality);
  }
  return bytes;
}

/** Writes the marked page as one JPEG, or as several when a PDF splits it. */
export async function renderPage(context: ServiceContext, job: PageJob): Promise<ImageFile[]> {
  const { drawing, files } = context.adapters;
  const { source, redactions, style, typography, checkpoint } = job;
  const isPdf = job.format === 'pdf';

  const raster = await writePageRaster(context, source, job.rasterUri, {
    getImageSize: isPdf ? getPdfImageSize : limitPixelCount,
    isLossless: redactions.length > 0,
  });
  const rasterBytes = await files.readBytes(raster.uri);
  await files.removeEntry(raster.uri);
  await checkpoint();

  const size: Size = { width: raster.width, height: raster.height };
  const picture = withResources((track) => {
    const image = track(loadImage(drawing, rasterBytes));
    return recordPage(drawing, typography, { image, sourceSize: raster.sourceSize, redactions }, style, size);
  });
  try {
    const images: ImageFile[] = [];
    for (const slice of isPdf ? getPdfSlices(size) : [{ x: 0, y: 0, ...size }]) {
      await checkpoint();
      const bytes = withResources((track) => {
        const image = renderImage(drawing, slice, (canvas) => {
          canvas.translate(0, -slice.y);
          canvas.drawPicture(picture);
        });
        return encodeJpeg(drawing, track(image), isPdf ? MAX_PDF_PAGE_BYTES : Infinity);
      });
      const uri = job.getTargetUri(images.length);
      await files.writeBytes(uri, bytes);
      images.push({ uri, width: slice.width, height: slice.height });
    }
    return images;
  } finally {
    picture.dispose();
  }
}
