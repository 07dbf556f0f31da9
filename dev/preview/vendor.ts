import type * as PdfJs from 'pdfjs-dist';

import { readBlobBytes } from './blobs';

/** Filled by dev/copy-vendor-files.mjs. */
export const VENDOR_URL = `${location.origin}/vendor`;

/** Loads an ES module in the browser, bypassing Metro, which cannot bundle these. */
export function importVendorModule<Module>(filename: string): Promise<Module> {
  const url = `${VENDOR_URL}/${filename}`;
  return import(/* @metro-ignore */ url);
}

export const pdfJsRuntime = {
  resourceUrl: VENDOR_URL,
  async loadPdfJs(): Promise<typeof PdfJs> {
    const pdfJs = await importVendorModule<typeof PdfJs>('pdf.min.mjs');
    pdfJs.GlobalWorkerOptions.workerSrc = `${VENDOR_URL}/pdf.worker.min.mjs`;
    return pdfJs;
  },
  async encodeJpeg(canvas: HTMLCanvasElement, quality: number): Promise<Uint8Array> {
    const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
    if (!blob) throw new Error(`A canvas of ${canvas.width} x ${canvas.height} pixels could not be encoded.`);
    return readBlobBytes(blob);
  },
};
