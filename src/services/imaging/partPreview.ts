import { shrinkToFit } from '@/utils/geometry';

import { getThumbnailPath } from '../files/libraryFiles';
import type { PartFile, PartPreview } from '../records/types';
import type { ServiceContext } from '../ServiceContext';

const THUMBNAIL_BOUNDS = { width: 480, height: 480 };
const THUMBNAIL_QUALITY = 0.8;

export const NO_PREVIEW: PartPreview = { pageCount: null, thumbnailSize: null };

/** Writes the thumbnail of an image or PDF and counts its pages. Rejects when the file cannot be rendered. */
export async function createPartPreview(
  { imaging, libraryFiles }: ServiceContext,
  part: PartFile,
): Promise<PartPreview> {
  const uri = libraryFiles.getUri(part.localPath);
  const thumbnailUri = libraryFiles.getUri(getThumbnailPath(part.id));
  if (part.kind === 'image') {
    return imaging.withImage(uri, async (image) => {
      const output = { size: shrinkToFit(image, THUMBNAIL_BOUNDS), quality: THUMBNAIL_QUALITY };
      return { pageCount: 1, thumbnailSize: await image.writeJpeg(thumbnailUri, output) };
    });
  }
  if (part.kind === 'pdf') {
    return imaging.withPdf(uri, async (document) => ({
      pageCount: document.pageCount,
      thumbnailSize: await document.renderPage(1, thumbnailUri, { dpi: 144, maxDimension: THUMBNAIL_BOUNDS.height }),
    }));
  }
  return NO_PREVIEW;
}
