import type * as Tesseract from 'tesseract.js';

import { importVendorModule, VENDOR_URL } from './vendor';

export async function createTesseractWorker(language: string): Promise<Tesseract.Worker> {
  const { default: tesseract } = await importVendorModule<{ default: typeof Tesseract }>('tesseract.esm.min.js');
  return tesseract.createWorker(language, tesseract.OEM.LSTM_ONLY, {
    workerPath: `${VENDOR_URL}/worker.min.js`,
    corePath: `${VENDOR_URL}/tesseract-core-simd-lstm.wasm.js`,
    langPath: VENDOR_URL,
    cacheMethod: 'none',
    errorHandler() {},
  });
}
