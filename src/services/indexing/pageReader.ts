import { logError } from '@/utils/logError';

import type { PageText, PartFile } from '../records/types';
import type { ServiceContext } from '../ServiceContext';
import { appendMissingLines, cleanEmbeddedText, hasFormFields, isEmbeddedTextComplete } from './embeddedText';
import { recognizeImage } from './recognizeImage';

/** An A4 or Letter page at 300 dpi fits in one tile. */
const RENDER_OPTIONS = { dpi: 300, maxDimension: 4096 };
/** Above this ratio of its sides, a page is rendered again with the pixel count of a square page. */
const LONG_PAGE_RATIO = 2;
const MAX_LONG_PAGE_DIMENSION = 16_000;

/** Reads the pages of images and PDFs. It stores nothing. */
export interface PageReader {
  /** Recognizes the page's pixels, whatever text it embeds. */
  recognizePage(part: PartFile, page: number): Promise<PageText>;
  /**
   * Returns the embedded text where that is complete, and otherwise adds recognized text to it.
   * `onPartialText` receives incomplete embedded text before recognition starts.
   */
  readPage(part: PartFile, page: number, onPartialText?: (pageText: PageText) => Promise<unknown>): Promise<PageText>;
}

export function createPageReader(context: ServiceContext): PageReader {
  const { adapters, imaging, libraryFiles, temporaryFiles } = context;
  let lastFormProbe: { partId: string; isForm: boolean } | undefined;

  async function isForm(part: PartFile): Promise<boolean> {
    if (lastFormProbe?.partId === part.id) return lastFormProbe.isForm;
    const result = await hasFormFields(adapters.files, libraryFiles.getUri(part.localPath));
    lastFormProbe = { partId: part.id, isForm: result };
    return result;
  }

  /** The extractor and the renderer are different libraries, and one can read a page that the other rejects. */
  function extractText(part: PartFile, page: number): Promise<string> {
    return imaging.withPdf(libraryFiles.getUri(part.localPath), (document) =>
      document.extractText(page).catch((error: unknown) => {
        logError('Extracting embedded text', error);
        return '';
      }),
    );
  }

  function renderPage(pdfUri: string, page: number, targetUri: string): Promise<void> {
    return imaging.withPdf(pdfUri, async (document) => {
      const { width, height } = await document.renderPage(page, targetUri, RENDER_OPTIONS);
      const ratio = Math.max(width / height, height / width);
      if (ratio <= LONG_PAGE_RATIO) return;
      const maxDimension = Math.min(
        MAX_LONG_PAGE_DIMENSION,
        Math.round(RENDER_OPTIONS.maxDimension * Math.sqrt(ratio)),
      );
      await document.renderPage(page, targetUri, { ...RENDER_OPTIONS, maxDimension });
    });
  }

  function recognizePage(part: PartFile, page: number): Promise<PageText> {
    const uri = libraryFiles.getUri(part.localPath);
    return temporaryFiles.withDirectory(part.id, async (directoryUri) => {
      const imageUri = part.kind === 'pdf' ? `${directoryUri}/page.jpg` : uri;
      if (part.kind === 'pdf') await renderPage(uri, page, imageUri);
      return { page, ...(await recognizeImage(context, imageUri, directoryUri)) };
    });
  }

  return {
    recognizePage,

    async readPage(part, page, onPartialText) {
      if (part.kind !== 'pdf') return recognizePage(part, page);
      const text = cleanEmbeddedText(await extractText(part, page));
      const embedded = { page, text, wordBoxes: null };
      if (isEmbeddedTextComplete(text) && !(await isForm(part))) return embedded;
      if (text) await onPartialText?.(embedded);
      const recognized = await recognizePage(part, page);
      return { ...recognized, text: appendMissingLines(recognized.text, text) };
    },
  };
}
