import { Mutex } from 'async-mutex';

import type { Typography } from '@/device/Drawing';
import { shrinkToFit, type Size } from '@/utils/geometry';

import { renderPageThumbnail } from '../imaging/viewerImages';
import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import { limitPixelCount, writePageRaster } from './pageRaster';
import type { ImageFile, PageRaster, SourcePage } from './types';

const MAX_PREVIEW_PIXEL_COUNT = 4_000_000;
/** The largest texture that current phones accept. */
const MAX_PREVIEW_SIZE = { width: 8192, height: 8192 };

/** What the editor needs to draw a page. */
export interface PagePreview {
  raster: PageRaster;
  /** The content of the raster's file. */
  bytes: Uint8Array;
  typography: Typography;
}

/** Renders pages on demand for one editor, and keeps them until it closes. */
export interface PagePreviews {
  getPreview(source: SourcePage, signal: AbortSignal): Promise<PagePreview>;
  /** Resolves to null when `signal` aborts first. */
  getThumbnail(source: SourcePage, signal: AbortSignal): Promise<ImageFile | null>;
  /** Removes the files. A later request renders again. */
  clear(): Promise<void>;
}

function getPreviewSize(size: Size): Size {
  return limitPixelCount(shrinkToFit(size, MAX_PREVIEW_SIZE), MAX_PREVIEW_PIXEL_COUNT);
}

export function createPagePreviews(context: ServiceContext): PagePreviews {
  const { drawing, files } = context.adapters;
  const mutex = new Mutex();
  const rasters = new Map<string, PageRaster>();
  const directoryUris: string[] = [];
  let typography: Typography | undefined;

  async function getRaster(source: SourcePage, signal: AbortSignal): Promise<PageRaster> {
    // Swiping through a long document queues pages that are off screen again before their turn.
    if (signal.aborted) throw new ServiceError('exportCancelled');
    const cachedRaster = rasters.get(source.key);
    // The system may purge the cache while the editor is open.
    if (cachedRaster && (await files.getFileSize(cachedRaster.uri)) !== null) return cachedRaster;
    const directoryUri = await context.temporaryFiles.createDirectory(source.part.id);
    directoryUris.push(directoryUri);
    const options = { getImageSize: getPreviewSize, isLossless: false };
    const raster = await writePageRaster(context, source, `${directoryUri}/page.jpg`, options);
    rasters.set(source.key, raster);
    return raster;
  }

  return {
    getPreview: (source, signal) =>
      mutex.runExclusive(async () => {
        const raster = await getRaster(source, signal);
        typography ??= await drawing.loadTypography();
        return { raster, bytes: await files.readBytes(raster.uri), typography };
      }),

    async getThumbnail(source, signal) {
      const { part, page } = source;
      if (page === 1 && part.thumbnail) return part.thumbnail;
      if (part.kind === 'pdf') return renderPageThumbnail(context, part, page, signal);
      return mutex.runExclusive(() => getRaster(source, signal));
    },

    clear: () =>
      mutex.runExclusive(async () => {
        rasters.clear();
        for (const uri of directoryUris.splice(0)) await files.removeEntry(uri);
      }),
  };
}
