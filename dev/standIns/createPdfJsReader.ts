import type * as PdfJs from 'pdfjs-dist';

import type { FileStore } from '@/device/FileStore';
import type { PdfDocument, PdfReader } from '@/device/PdfReader';

const POINTS_PER_INCH = 72;
const JPEG_QUALITY = 0.9;

export interface PdfJsRuntime<Canvas> {
  loadPdfJs(): Promise<typeof PdfJs>;
  /** The directory with pdf.js's cmaps/, iccs/, standard_fonts/ and wasm/. */
  resourceUrl: string;
  /** `quality` is from 0 to 1. */
  encodeJpeg(canvas: Canvas, quality: number): Promise<Uint8Array>;
}

interface CanvasFactory<Canvas> {
  create(width: number, height: number): { canvas: Canvas & HTMLCanvasElement };
}

export async function loadPdfJsDocument(
  { loadPdfJs, resourceUrl }: Omit<PdfJsRuntime<unknown>, 'encodeJpeg'>,
  data: Uint8Array,
  password?: string,
): Promise<PdfJs.PDFDocumentProxy | 'passwordProtected'> {
  const { getDocument, VerbosityLevel } = await loadPdfJs();
  const task = getDocument({
    data,
    password,
    cMapUrl: `${resourceUrl}/cmaps/`,
    iccUrl: `${resourceUrl}/iccs/`,
    standardFontDataUrl: `${resourceUrl}/standard_fonts/`,
    wasmUrl: `${resourceUrl}/wasm/`,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await task.promise;
  } catch (error) {
    await task.destroy();
    if ((error as Error).name === 'PasswordException') return 'passwordProtected';
    throw new Error('The file is not a readable PDF.', { cause: error });
  }
}

/** Like the native libraries, it returns a page's text with its line breaks and without the values of form fields. */
export function createPdfJsReader<Canvas>(files: FileStore, runtime: PdfJsRuntime<Canvas>): PdfReader {
  function wrapDocument(document: PdfJs.PDFDocumentProxy): PdfDocument {
    return {
      pageCount: document.numPages,
      async extractText(pageNumber) {
        const page = await document.getPage(pageNumber);
        const { items } = await page.getTextContent({ disableNormalization: true });
        return items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
      },
      async renderPage(pageNumber, targetUri, { dpi, maxDimension }) {
        const page = await document.getPage(pageNumber);
        const points = page.getViewport({ scale: 1 });
        const scale = Math.min(dpi / POINTS_PER_INCH, maxDimension / Math.max(points.width, points.height));
        const viewport = page.getViewport({ scale });
        const width = Math.max(1, Math.round(viewport.width));
        const height = Math.max(1, Math.round(viewport.height));
        const { canvas } = (document.canvasFactory as CanvasFactory<Canvas>).create(width, height);
        await page.render({ canvas, viewport }).promise;
        page.cleanup();
        await files.writeBytes(targetUri, await runtime.encodeJpeg(canvas, JPEG_QUALITY));
        return { width, height };
      },
      close: () => document.destroy(),
    };
  }

  return {
    async openPdf(uri) {
      const document = await loadPdfJsDocument(runtime, await files.readBytes(uri));
      return document === 'passwordProtected' ? document : wrapDocument(document);
    },
  };
}
