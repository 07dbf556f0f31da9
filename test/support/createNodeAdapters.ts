import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Adapters } from '@/device/Adapters';
import { DATABASE_FILENAME } from '@/device/SqliteConnection';

import { createFakeBilling } from '../../dev/billing/createFakeBilling';
import { createTesseractRecognizer } from '../../dev/standIns/createTesseractRecognizer';
import { createFakeAuthenticator } from '../fakes/createFakeAuthenticator';
import { createFakeConnection } from '../fakes/createFakeConnection';
import { createFakeNotifier } from '../fakes/createFakeNotifier';
import { createFakePicker } from '../fakes/createFakePicker';
import { createFakeRecognizer } from '../fakes/createFakeRecognizer';
import { createFakeSecrets } from '../fakes/createFakeSecrets';
import { createFakeShareSheet } from '../fakes/createFakeShareSheet';
import { createFakeSystem } from '../fakes/createFakeSystem';
import { createFakeViews } from '../fakes/createFakeViews';
import { createChromiumPrinter } from './node/createChromiumPrinter';
import { createNodeDrawing } from './node/createNodeDrawing';
import { createNodeFileStore } from './node/createNodeFileStore';
import { createNodeNetwork } from './node/createNodeNetwork';
import { createNodePdfReader } from './node/createNodePdfReader';
import { createSharpDecoder } from './node/createSharpDecoder';
import { createTesseractWorker } from './node/createTesseractWorker';
import { openNodeSqlite } from './node/openNodeSqlite';

export interface NodeAdapterOptions {
  /** Holds `library/` and `cache/`, and outlives `dispose`. The default is a new temporary directory. */
  directory?: string;
  /** 'tesseract' reads the pixels; the default, 'fake', returns what `fakes.recognizer` is told to. */
  recognition?: 'fake' | 'tesseract';
  syncServerUrl?: string;
  /** Without this, a request to any host but loopback fails like an unreachable one. */
  allowsRemoteHosts?: boolean;
  overrides?: Partial<Adapters>;
}

export type NodeAdapters = Awaited<ReturnType<typeof createNodeAdapters>>;

/** Creates the adapters for tests, benchmarks and evaluations. `fakes` holds the controls of the simulated ones. */
export async function createNodeAdapters(options: NodeAdapterOptions = {}) {
  const directory = options.directory ?? mkdtempSync(join(tmpdir(), 'sheaf-'));
  const disk = { freeBytes: 64 * 1024 ** 3 };
  const files = createNodeFileStore(directory, disk);
  const databasePath = join(fileURLToPath(files.libraryUri), DATABASE_FILENAME);
  const system = createFakeSystem({ createUuid: randomUUID, syncServerUrl: options.syncServerUrl ?? null });
  const fakes = {
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling(),
    connection: createFakeConnection(),
    disk,
    notifier: createFakeNotifier(),
    picker: createFakePicker(files),
    recognizer: createFakeRecognizer(files),
    secrets: createFakeSecrets(),
    shareSheet: createFakeShareSheet(files),
    system,
    views: createFakeViews(),
  };
  const tesseract = createTesseractRecognizer(files, createTesseractWorker);
  const adapters: Adapters = {
    openSqlite: async () => openNodeSqlite(databasePath),
    authenticator: fakes.authenticator,
    billing: fakes.billing,
    drawing: await createNodeDrawing(),
    files,
    imageDecoder: createSharpDecoder(),
    network: createNodeNetwork(fakes.connection, options.allowsRemoteHosts ?? false),
    notifier: fakes.notifier,
    pdfPrinter: createChromiumPrinter(),
    pdfReader: createNodePdfReader(files),
    picker: fakes.picker,
    secrets: fakes.secrets,
    shareSheet: fakes.shareSheet,
    system,
    textRecognizer: options.recognition === 'tesseract' ? tesseract : fakes.recognizer,
    views: fakes.views,
    ...options.overrides,
  };

  async function dispose(): Promise<void> {
    await tesseract.terminate();
    if (!options.directory) rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  }

  return { ...adapters, fakes, directory, databasePath, dispose };
}
