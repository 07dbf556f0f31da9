import type { FileStore } from '@/device/FileStore';
import type { PdfPrinter } from '@/device/PdfPrinter';

import { importVendorModule } from './vendor';

/** A page cannot print to a file, so this ignores the HTML's layout and centers each inline JPEG on its own page. */
export function createImagePrinter(files: FileStore): PdfPrinter {
  return {
    async printToFile(html, { width, height }, targetUri) {
      const { PDFDocument } = await importVendorModule<typeof import('pdf-lib')>('pdf-lib.esm.min.js');
      const pdf = await PDFDocument.create();
      for (const { src } of Array.from(new DOMParser().parseFromString(html, 'text/html').images)) {
        const image = await pdf.embedJpg(src);
        const size = image.scaleToFit(width, height);
        const origin = { x: (width - size.width) / 2, y: (height - size.height) / 2 };
        pdf.addPage([width, height]).drawImage(image, { ...origin, ...size });
      }
      await files.writeBytes(targetUri, await pdf.save());
      return { pageCount: pdf.getPageCount() };
    },
  };
}
