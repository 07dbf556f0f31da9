import { dirname } from 'node:path';

import type { FileStore } from '@/device/FileStore';
import type { PdfReader } from '@/device/PdfReader';

import { createPdfJsReader } from '../../../dev/standIns/createPdfJsReader';
import { requireHostModule } from './hostRealm';

/** In Node, pdf.js draws on its optional dependency @napi-rs/canvas. */
interface NodeCanvas {
  encode(format: 'jpeg', quality: number): Promise<Uint8Array>;
}

export function createNodePdfReader(files: FileStore): PdfReader {
  return createPdfJsReader<NodeCanvas>(files, {
    loadPdfJs: async () => requireHostModule('pdfjs-dist/legacy/build/pdf.mjs'),
    resourceUrl: dirname(requireHostModule.resolve('pdfjs-dist/package.json')),
    encodeJpeg: (canvas, quality) => canvas.encode('jpeg', quality * 100),
  });
}
