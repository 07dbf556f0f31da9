import type { Size } from '@/utils/geometry';

export interface PdfRenderOptions {
  dpi: number;
  /** Lowers the resolution so that neither side exceeds this many pixels. */
  maxDimension: number;
}

/** Page numbers start at 1. Calls must not overlap. */
export interface PdfDocument {
  pageCount: number;
  /**
   * Returns the page's embedded text with its line breaks. Android buffers the whole file for each call,
   * and returns no text for a file over 50 MB.
   */
  extractText(page: number): Promise<string>;
  /** Writes the page's crop box as an upright JPEG on white, and returns its size in pixels. */
  renderPage(page: number, targetUri: string, options: PdfRenderOptions): Promise<Size>;
  close(): Promise<void>;
}

export interface PdfReader {
  /** Resolves to 'passwordProtected' when a user password is required. Rejects when the file is not a readable PDF. */
  openPdf(uri: string): Promise<PdfDocument | 'passwordProtected'>;
}
