import type { Adapters } from '../Adapters';
import type { Billing } from '../Billing';
import { authenticator } from './authenticator';
import { drawing } from './drawing';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { imageDecoder } from './imageDecoder';
import { network } from './network';
import { createNotifier } from './notifier';
import { openSqlite } from './openSqlite';
import { pdfPrinter } from './pdfPrinter';
import { pdfReader } from './pdfReader';
import { PdfView } from './PdfView';
import { secretStore } from './secretStore';
import { shareSheet } from './shareSheet';
import { system } from './system';
import { textRecognizer } from './textRecognizer';
import { useAudioPlayback } from './useAudioPlayback';
import { VideoView } from './VideoView';

/** Returns the phone's adapters. It performs no I/O, so that a storage failure reaches the recovery screen. */
export function createDeviceAdapters(billing: Billing): Adapters {
  return {
    openSqlite,
    authenticator,
    billing,
    drawing,
    files: fileStore,
    imageDecoder,
    network,
    notifier: createNotifier(),
    pdfPrinter,
    pdfReader,
    picker: filePicker,
    secrets: secretStore,
    shareSheet,
    system,
    textRecognizer,
    views: { PdfView, VideoView, useAudioPlayback },
  };
}
