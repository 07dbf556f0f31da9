import { PdfPageImage } from '@dariyd/react-native-pdf-page-image';
import { Mutex } from 'async-mutex';
import { extractTextFromPage, isPasswordProtected } from 'expo-pdf-text-extract';
import { Platform } from 'react-native';

import type { Size } from '@/utils/geometry';

import type { PdfReader, PdfRenderOptions } from '../PdfReader';
import { fileStore } from './fileStore';

const POINTS_PER_INCH = 72;
const JPEG_QUALITY = 90;
/** Android's text extractor holds the whole file on the Java heap, and running out of it ends the process. */
const MAX_ANDROID_EXTRACTION_BYTES = 50 * 1024 * 1024;

const rasterizerMutex = new Mutex();

/**
 * The rasterizer caches one document per URI, with the paths of its rendered pages and without a lock.
 * Closing it after each operation keeps indexing and export from invalidating each other's state.
 */
function runRasterizer<Result>(uri: string, operation: () => Promise<Result>): Promise<Result> {
  return rasterizerMutex.runExclusive(async () => {
    try {
      return await operation();
    } finally {
      await PdfPageImage.close(uri);
    }
  });
}

export async function countPdfPages(uri: string): Promise<number> {
  const { pageCount } = await runRasterizer(uri, () => PdfPageImage.open(uri));
  return pageCount;
}

function renderPage(uri: string, page: number, targetUri: string, options: PdfRenderOptions): Promise<Size> {
  return runRasterizer(uri, async () => {
    const image = await PdfPageImage.generate(uri, page - 1, options.dpi / POINTS_PER_INCH, {
      format: 'jpeg',
      quality: JPEG_QUALITY,
      maxDimension: options.maxDimension,
    });
    await fileStore.moveFile(image.uri, targetUri);
    return { width: image.width, height: image.height };
  });
}

async function canUseExtractor(uri: string): Promise<boolean> {
  return Platform.OS !== 'android' || ((await fileStore.getFileSize(uri)) ?? 0) <= MAX_ANDROID_EXTRACTION_BYTES;
}

export const pdfReader: PdfReader = {
  async openPdf(uri) {
    const isExtractable = await canUseExtractor(uri);
    if (isExtractable && (await isPasswordProtected(uri))) return 'passwordProtected';

    const pageCount = await countPdfPages(uri);
    if (pageCount === 0) throw new Error('The PDF has a pageCount of 0.');
    return {
      pageCount,
      extractText: async (page) => (isExtractable ? extractTextFromPage(uri, page) : ''),
      renderPage: (page, targetUri, options) => renderPage(uri, page, targetUri, options),
      // No native document stays open between calls.
      close: () => Promise.resolve(),
    };
  },
};
