import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import { openDatabase, type Database } from '@/db/Database';
import type { ServiceAdapters } from '@/device/Adapters';
import { logError } from '@/utils/logError';

import { createAssistantService, type AssistantService } from './assistant/assistantService';
import { createBillingService, type BillingService } from './billing/billingService';
import { createCategoryService, type CategoryService } from './categories/categoryService';
import { createDraftService, type DraftService } from './drafts/draftService';
import { openLibraryFiles } from './files/libraryFiles';
import { initializeNewLibrary, removeOrphanFiles } from './files/orphanFiles';
import { createTemporaryFiles } from './files/temporaryFiles';
import { createImaging } from './imaging/imaging';
import { createIndexingService, type IndexingService } from './indexing/indexingService';
import { createLockService, type LockService } from './lock/lockService';
import { createLibraryService, type LibraryService } from './records/libraryService';
import { createRecordService, type RecordService } from './records/recordService';
import { createReminderService, type ReminderService } from './reminders/reminderService';
import { createSearchService, type SearchService } from './search/searchService';
import type { ServiceContext, ServiceEvents } from './ServiceContext';
import { createSettingsService, type SettingsService } from './settings/settingsService';
import { createSyncService, type SyncService } from './sync/syncService';
import { createWatermarkService, type WatermarkService } from './watermark/watermarkService';

interface FeatureServices {
  assistant: AssistantService;
  billing: BillingService;
  categories: CategoryService;
  drafts: DraftService;
  indexing: IndexingService;
  library: LibraryService;
  lock: LockService;
  records: RecordService;
  reminders: ReminderService;
  search: SearchService;
  settings: SettingsService;
  sync: SyncService;
  watermark: WatermarkService;
}

export interface Services extends FeatureServices {
  context: ServiceContext;
  /** Cleans up after the previous launch and starts background work. Call it once the first screen is shown. */
  start(): Promise<void>;
  close(): Promise<void>;
}

async function createContext(adapters: ServiceAdapters, database: Database): Promise<ServiceContext> {
  return {
    adapters,
    database,
    events: mitt<ServiceEvents>(),
    imaging: createImaging(adapters),
    libraryFiles: await openLibraryFiles(adapters.files),
    libraryLock: new Mutex(),
    temporaryFiles: createTemporaryFiles(adapters),
  };
}

async function createFeatureServices(context: ServiceContext): Promise<FeatureServices> {
  const categories = createCategoryService(context);
  const drafts = createDraftService(context);
  const indexing = createIndexingService(context);
  const library = createLibraryService(context);
  const records = createRecordService(context);
  const search = createSearchService(context, { library });
  return {
    assistant: createAssistantService(context, { categories, drafts, indexing, library, records, search }),
    billing: createBillingService(context),
    categories,
    drafts,
    indexing,
    library,
    lock: await createLockService(context),
    records,
    reminders: createReminderService(context, { library, records }),
    search,
    settings: createSettingsService(context),
    sync: createSyncService(context, { indexing }),
    watermark: createWatermarkService(context, { indexing, records }),
  };
}

function addLifecycle(context: ServiceContext, features: FeatureServices): Services {
  const { adapters, database, imaging, libraryLock, temporaryFiles } = context;
  const { assistant, billing, drafts, indexing, lock, reminders, sync } = features;
  const backgroundServices = [assistant, billing, indexing, lock, reminders, sync];
  const launchTime = adapters.system.getTime();
  let startup: Promise<void> | undefined;

  async function runStartup(): Promise<void> {
    // In this order: an interrupted pick lies in a cache directory, and background services write to others.
    await drafts.recoverDrafts(launchTime).catch((error) => logError('Recovering drafts', error));
    await temporaryFiles.removeLeftovers().catch((error) => logError('Clearing the cache', error));
    await removeOrphanFiles(context).catch((error) => logError('Removing orphan files', error));
    await database.runCheckpoint().catch((error) => logError('Checkpointing the database', error));
    for (const service of backgroundServices) service.start();
  }

  return {
    ...features,
    context,
    start: () => (startup ??= runStartup()),
    async close() {
      await startup;
      await Promise.all(backgroundServices.map((service) => service.stop()));
      await libraryLock.waitForUnlock();
      await imaging.closePdf();
      temporaryFiles.close();
      await database.close();
    },
  };
}

/** Opens the library. When it rejects, nothing has been removed and it can be called again. */
export async function openServices(adapters: ServiceAdapters): Promise<Services> {
  const database = await openDatabase(await adapters.openSqlite(), adapters.files);
  try {
    const context = await createContext(adapters, database);
    await initializeNewLibrary(context);
    return addLifecycle(context, await createFeatureServices(context));
  } catch (error) {
    await database.close();
    throw error;
  }
}
