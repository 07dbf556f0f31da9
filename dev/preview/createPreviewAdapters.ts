import type { Adapters } from '@/device/Adapters';

import { createPdfJsReader } from '../standIns/createPdfJsReader';
import { createTesseractRecognizer } from '../standIns/createTesseractRecognizer';
import { createBrowserNetwork } from './createBrowserNetwork';
import { createCanvasDecoder } from './createCanvasDecoder';
import { createImagePrinter } from './createImagePrinter';
import { createPreviewFakes } from './createPreviewFakes';
import { createTesseractWorker } from './createTesseractWorker';
import { exposeControls } from './exposeControls';
import { loadCanvasKitDrawing } from './loadCanvasKitDrawing';
import { openBrowserFileStore } from './openBrowserFileStore';
import { openWasmSqlite } from './openWasmSqlite';
import { PdfView } from './PdfView';
import { useAudioPlayback, VideoView } from './players';
import { pdfJsRuntime } from './vendor';

export async function createPreviewAdapters(): Promise<Adapters> {
  const disk = { freeBytes: 64 * 1024 ** 3 };
  const [files, drawing] = await Promise.all([openBrowserFileStore(disk), loadCanvasKitDrawing()]);
  const fakes = createPreviewFakes(files, disk);
  const { authenticator, billing, connection, notifier, picker, secrets, shareSheet, system } = fakes;
  const adapters: Adapters = {
    openSqlite: () => openWasmSqlite(files),
    authenticator,
    billing,
    drawing,
    files,
    imageDecoder: createCanvasDecoder(files),
    network: createBrowserNetwork(files, connection),
    notifier,
    pdfPrinter: createImagePrinter(files),
    pdfReader: createPdfJsReader(files, pdfJsRuntime),
    picker,
    secrets,
    shareSheet,
    system,
    textRecognizer: createTesseractRecognizer(files, createTesseractWorker),
    views: { PdfView, VideoView, useAudioPlayback },
  };
  exposeControls(adapters, fakes);
  return adapters;
}
