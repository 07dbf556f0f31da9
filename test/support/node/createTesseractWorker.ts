import { dirname } from 'node:path';

import type { Worker } from 'tesseract.js';

import { requireHostModule } from './hostRealm';

export function createTesseractWorker(language: string): Promise<Worker> {
  const { createWorker, OEM }: typeof import('tesseract.js') = requireHostModule('tesseract.js');
  const dataPath = requireHostModule.resolve(
    `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
  );
  // Without an errorHandler, tesseract.js also throws each rejected job's error as an uncaught exception.
  return createWorker(language, OEM.LSTM_ONLY, { langPath: dirname(dataPath), cacheMethod: 'none', errorHandler() {} });
}
