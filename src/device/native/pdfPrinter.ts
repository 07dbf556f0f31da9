import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../PdfPrinter';
import { fileStore } from './fileStore';
import { countPdfPages } from './pdfReader';

export const pdfPrinter: PdfPrinter = {
  async printToFile(html, { width, height }, targetUri) {
    // Android takes whole points only.
    const printed = await printToFileAsync({ html, width: Math.round(width), height: Math.round(height) });
    // On Android, numberOfPages is only an estimate from the height of the HTML on screen.
    const pageCount = await countPdfPages(printed.uri);
    await fileStore.moveFile(printed.uri, targetUri);
    return { pageCount };
  },
};
