import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../PdfPrinter';
import { fileStore } from './fileStore';

export const pdfPrinter: PdfPrinter = {
  async printToFile(html, { width, height }, targetUri) {
    // Android takes whole points only.
    const printed = await printToFileAsync({ html, width: Math.round(width), height: Math.round(height) });
    await fileStore.moveFile(printed.uri, targetUri);
    return { pageCount: printed.numberOfPages };
  },
};
