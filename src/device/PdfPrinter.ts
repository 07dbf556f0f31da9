import type { Size } from '@/utils/geometry';

export interface PdfPrinter {
  /** Prints `html` without margins. `pageSize` is in points (1/72 inch). */
  printToFile(html: string, pageSize: Size, targetUri: string): Promise<{ pageCount: number }>;
}
