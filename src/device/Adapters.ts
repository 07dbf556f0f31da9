import type { Authenticator } from './Authenticator';
import type { Billing } from './Billing';
import type { Drawing } from './Drawing';
import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { ImageDecoder } from './ImageDecoder';
import type { NativeViews } from './NativeViews';
import type { Network } from './Network';
import type { Notifier } from './Notifier';
import type { PdfPrinter } from './PdfPrinter';
import type { PdfReader } from './PdfReader';
import type { SecretStore } from './SecretStore';
import type { ShareSheet } from './ShareSheet';
import type { SqliteConnection } from './SqliteConnection';
import type { System } from './System';
import type { TextRecognizer } from './TextRecognizer';

/** The phone capabilities that services use. */
export interface ServiceAdapters {
  /** Opens or creates the database file inside `files.libraryUri`. */
  openSqlite(): Promise<SqliteConnection>;
  authenticator: Authenticator;
  billing: Billing;
  drawing: Drawing;
  files: FileStore;
  imageDecoder: ImageDecoder;
  network: Network;
  notifier: Notifier;
  pdfPrinter: PdfPrinter;
  pdfReader: PdfReader;
  picker: FilePicker;
  secrets: SecretStore;
  shareSheet: ShareSheet;
  system: System;
  textRecognizer: TextRecognizer;
}

/** Everything that an entry point hands to `startApp`. */
export interface Adapters extends ServiceAdapters {
  views: NativeViews;
}
