import type { Mutex } from 'async-mutex';
import type { Emitter } from 'mitt';

import type { Database } from '@/db/Database';
import type { ServiceAdapters } from '@/device/Adapters';

import type { LibraryFiles } from './files/libraryFiles';
import type { TemporaryFiles } from './files/temporaryFiles';
import type { Imaging } from './imaging/imaging';

/** Emitted after the change has committed. */
export type ServiceEvents = {
  /** A record was saved or deleted, or its parts, reminders or category changed. */
  recordsChanged: { recordIds: string[]; source: 'local' | 'sync' };
  categoriesChanged: undefined;
  draftsChanged: undefined;
  /** A part's index state, text or preview changed. */
  indexChanged: undefined;
  /** `key` is that of the `Setting`. */
  settingChanged: { key: string };
  exportsChanged: undefined;
  chatChanged: undefined;
  syncStatusChanged: undefined;
};

/** What every service factory receives. */
export interface ServiceContext {
  adapters: ServiceAdapters;
  database: Database;
  events: Emitter<ServiceEvents>;
  imaging: Imaging;
  libraryFiles: LibraryFiles;
  temporaryFiles: TemporaryFiles;
  /**
   * Held from the moment an operation adds or removes a library file until the database agrees with it,
   * so that no other operation mistakes that file for an orphan. It is not reentrant.
   */
  libraryLock: Mutex;
}

/** A service with work of its own, which starts once the first screen is shown. */
export interface BackgroundService {
  start(): void;
  /** Resolves once no work is in progress. */
  stop(): Promise<void>;
}
