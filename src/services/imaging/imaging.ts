import type { ServiceAdapters } from '@/device/Adapters';

import { createImageAccess, type ImageAccess } from './imageAccess';
import { createPdfAccess, type PdfAccess } from './pdfAccess';

/** The only way to a part's pixels, for thumbnails, recognition and export alike. */
export type Imaging = ImageAccess & PdfAccess;

export function createImaging(adapters: ServiceAdapters): Imaging {
  return { ...createImageAccess(adapters), ...createPdfAccess(adapters.pdfReader) };
}
