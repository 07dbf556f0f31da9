import { Mutex } from 'async-mutex';

import type { Typography } from '@/device/Drawing';
import { shrinkToFit, type Size } from '@/utils/geometry';

import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import { limitPixelCount, writePageRaster } from './pageRaster';
import type { ImageFile, PageRaster, SourcePage } from './types';

const THUMBNAIL_OPTIONS = { dpi: 72, maxDimension: 240 };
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
  getThumbnail(source: SourcePage, signal: AbortSignal): Promise<ImageFile>;
  /** Removes the files. A later request renders again. */
  clear(): Promise<void>;
}

function getPreviewSize(size: Size): Size {
  return limitPixelCount(shrinkToFit(size, MAX_PREVIEW_SIZE), MAX_PREVIEW_PIXEL_COUNT);
}

export function createPagePreviews(context: ServiceContext): PagePreviews {
  const { adapters, imaging, temporaryFiles } = context;
  const mutex = new Mutex();
  const rasters = new Map<string, PageRaster>();
  const thumbnails = new Map<string, ImageFile>();
  const directoryUris: string[] = [];
  let typography: Typography | undefined;

  function createRenderer<File>(
    cache: Map<string, File>,
    priority: number,
    render: (source: SourcePage, targetUri: string) => Promise<File>,
  ): (source: SourcePage, signal: AbortSignal) => Promise<File> {
    async function renderOnce(source: SourcePage, signal: AbortSignal): Promise<File> {
      // Scrolling through a long document queues pages that are off screen again before their turn.
      if (signal.aborted) throw new ServiceError('exportCancelled');
      const directoryUri = await temporaryFiles.createDirectory(source.part.id);
      directoryUris.push(directoryUri);
      const file = await render(source, `${directoryUri}/page.jpg`);
      cache.set(source.key, file);
      return file;
    }
    return async (source, signal) =>
      cache.get(source.key) ?? mutex.runExclusive(() => cache.get(source.key) ?? renderOnce(source, signal), priority);
  }

  const getRaster = createRenderer(rasters, 1, (source, uri) =>
    writePageRaster(context, source, uri, { getImageSize: getPreviewSize, isLossless: false }),
  );
  const renderPdfThumbnail = createRenderer(thumbnails, 0, ({ part, page }, uri) =>
    imaging.withPdf(part.uri, async (document) => ({
      uri,
      ...(await document.renderPage(page, uri, THUMBNAIL_OPTIONS)),
    })),
  );

  return {
    async getPreview(source, signal) {
      const raster = await getRaster(source, signal);
      typography ??= await adapters.drawing.loadTypography();
      return { raster, bytes: await adapters.files.readBytes(raster.uri), typography };
    },
    async getThumbnail(source, signal) {
      if (source.page === 1 && source.part.thumbnail) return source.part.thumbnail;
      return source.part.kind === 'pdf' ? renderPdfThumbnail(source, signal) : getRaster(source, signal);
    },
    clear: () =>
      mutex.runExclusive(async () => {
        rasters.clear();
        thumbnails.clear();
        for (const uri of directoryUris.splice(0)) await adapters.files.removeEntry(uri);
      }),
  };
}
