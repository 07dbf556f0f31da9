import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type { PdfPrinter } from '@/device/PdfPrinter';

import { findChromium } from '../findChromium';
import { requireHostModule } from './hostRealm';

const POINTS_PER_INCH = 72;

/** Prints with Chromium, the engine of Android's WebView. Each call starts and closes a browser. */
export function createChromiumPrinter(): PdfPrinter {
  return {
    async printToFile(html, pageSize, targetUri) {
      const { chromium }: typeof import('@playwright/test') = requireHostModule('@playwright/test');
      const { PDFDocument }: typeof import('pdf-lib') = requireHostModule('pdf-lib');
      const browser = await chromium.launch({ executablePath: findChromium() });
      try {
        const page = await browser.newPage({ offline: true });
        await page.setContent(html);
        const bytes = await page.pdf({
          width: `${pageSize.width / POINTS_PER_INCH}in`,
          height: `${pageSize.height / POINTS_PER_INCH}in`,
          printBackground: true,
        });
        await writeFile(fileURLToPath(targetUri), bytes);
        return { pageCount: (await PDFDocument.load(bytes)).getPageCount() };
      } finally {
        await browser.close();
      }
    },
  };
}
