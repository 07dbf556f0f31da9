import { scaleSize, type Size } from '@/utils/geometry';

import type { PartFile, Thumbnail } from '../records/types';
import type { ServiceContext } from '../ServiceContext';

/** 48 MB of bitmaps. */
const MAX_DISPLAY_PIXEL_COUNT = 12_500_000;
/** The largest texture that every supported GPU draws. */
const MAX_SLICE_SIDE = 4096;
const DISPLAY_QUALITY = 0.92;
const PAGE_THUMBNAIL_OPTIONS = { dpi: 72, maxDimension: 192 };

export interface DisplayImage extends Size {
  /** Holds the slices. The caller removes it. */
  directoryUri: string;
  /** From top to bottom. `top` and `height` are fractions of the image's height. */
  slices: { uri: string; top: number; height: number }[];
}

/**
 * Writes an upright copy on white, so that it matches the word boxes and dark text on transparency stays visible.
 * A long image is cut into slices rather than shrunk.
 */
export async function createDisplayImage(context: ServiceContext, part: PartFile): Promise<DisplayImage> {
  const directoryUri = await context.temporaryFiles.createDirectory(part.id);
  try {
    return await context.imaging.withImage(context.libraryFiles.getUri(part.localPath), async (image) => {
      const { width, height } = image;
      const scale = Math.min(1, MAX_SLICE_SIDE / width, Math.sqrt(MAX_DISPLAY_PIXEL_COUNT / (width * height)));
      const sliceHeight = Math.floor(MAX_SLICE_SIDE / scale);
      const slices: DisplayImage['slices'] = [];
      for (let y = 0; y < height; y += sliceHeight) {
        const crop = { x: 0, y, width, height: Math.min(sliceHeight, height - y) };
        const uri = `${directoryUri}/${slices.length}.jpg`;
        await image.writeJpeg(uri, { crop, size: scaleSize(crop, scale), quality: DISPLAY_QUALITY });
        slices.push({ uri, top: y / height, height: crop.height / height });
      }
      return { width, height, directoryUri, slices };
    });
  } catch (error) {
    await context.adapters.files.removeEntry(directoryUri);
    throw error;
  }
}

/** Returns a small data URI, so that no file remains. Returns null when `signal` aborts before its turn comes. */
export function renderPageThumbnail(
  { adapters, imaging, libraryFiles, temporaryFiles }: ServiceContext,
  part: PartFile,
  page: number,
  signal: AbortSignal,
): Promise<Thumbnail | null> {
  return imaging.withPdf(libraryFiles.getUri(part.localPath), async (document) => {
    if (signal.aborted) return null;
    return temporaryFiles.withDirectory(part.id, async (directoryUri) => {
      const fileUri = `${directoryUri}/page.jpg`;
      const size = await document.renderPage(page, fileUri, PAGE_THUMBNAIL_OPTIONS);
      return { ...size, uri: `data:image/jpeg;base64,${await adapters.files.readBase64(fileUri)}` };
    });
  });
}
