import dayjs from 'dayjs';

import { readSetting, type Setting } from '@/db/repositories/settingRepository';
import {
  deleteDuplicatesOfSharedCopy,
  deleteSharedCopy,
  insertSharedCopy,
  selectRecentPurposes,
  selectSharedCopiesOfRecord,
} from '@/db/repositories/sharedCopyRepository';
import {
  DEFAULT_WATERMARK_OPTIONS,
  watermarkFormSchema,
  watermarkOptionsSchema,
  type WatermarkOptions,
} from '@/forms/watermarkForm';

import type { IndexingService } from '../indexing/indexingService';
import type { RecordService } from '../records/recordService';
import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import { saveSetting } from '../settings/saveSetting';
import { createExportSource, getPageKey, resolveFormat } from './exportSource';
import { createPagePreviews, type PagePreviews } from './pagePreviews';
import { findSensitiveDetails, type SensitiveDetail } from './sensitiveDetails';
import {
  MAX_EXPORT_PAGE_COUNT,
  type ExportRequest,
  type ExportSource,
  type SharedCopy,
  type SourcePage,
} from './types';
import { writeExport, type ExportJob } from './writeExport';

const MIME_TYPES = { images: 'image/jpeg', pdf: 'application/pdf' };

const optionsSetting: Setting<WatermarkOptions> = {
  key: 'watermarkOptions',
  schema: watermarkOptionsSchema,
  defaultValue: DEFAULT_WATERMARK_OPTIONS,
};

type ExportControls = Pick<ExportJob, 'signal' | 'onProgress'>;

export interface WatermarkService {
  getExportSource(recordId: string): Promise<ExportSource>;
  createPagePreviews(): PagePreviews;
  createSeed(): number;
  /** The options that the user last chose. A purpose is never stored here, so that it goes with its record. */
  getOptions(): Promise<WatermarkOptions>;
  saveOptions(options: WatermarkOptions): Promise<void>;
  listRecentPurposes(): Promise<string[]>;
  findSensitiveDetails(source: SourcePage): Promise<SensitiveDetail[]>;
  /** Renders the copy, adds it to the history and opens the share sheet. Aborting rejects with `exportCancelled`. */
  shareCopy(request: ExportRequest, controls?: ExportControls): Promise<void>;
  listSharedCopies(recordId: string): Promise<SharedCopy[]>;
  removeSharedCopy(id: string): Promise<void>;
}

export function createWatermarkService(
  context: ServiceContext,
  { indexing, records }: { indexing: IndexingService; records: RecordService },
): WatermarkService {
  const { database, events, temporaryFiles } = context;
  const { files, system } = context.adapters;

  async function getParts(recordId: string) {
    const record = await records.getRecord(recordId);
    if (!record) throw new ServiceError('recordNotFound');
    return record.parts;
  }

  async function createJob(request: ExportRequest): Promise<ExportJob> {
    const form = watermarkFormSchema.safeParse(request);
    if (!form.success) throw new ServiceError('exportSettingsInvalid');
    const pageCount = request.pages.length;
    if (pageCount === 0 || pageCount > MAX_EXPORT_PAGE_COUNT) throw new ServiceError('exportPageCountInvalid');
    const { pages: sourcePages } = await createExportSource(context, await getParts(request.recordId));
    const pages = request.pages.map(({ partId, page, redactions }) => {
      const source = sourcePages.find(({ key }) => key === getPageKey(partId, page));
      if (!source) throw new ServiceError('exportPageRemoved');
      return { source, redactions };
    });
    return { ...request, ...form.data, pages, format: resolveFormat(form.data.options.format, pageCount) };
  }

  async function removeSharedCopy(id: string): Promise<void> {
    await deleteSharedCopy(database, id);
    events.emit('exportsChanged');
    await database.runCheckpoint();
  }

  async function shareCopy(request: ExportRequest, controls: ExportControls): Promise<void> {
    const job = { ...(await createJob(request)), ...controls };
    const { recordId, purpose, options, format } = job;
    const id = system.createUuid();
    const createdAt = system.getTime();
    const directoryUri = await temporaryFiles.createDirectory(recordId);
    let fileUris: string[];
    try {
      fileUris = await writeExport(context, job, directoryUri);
      // Before sharing, because the system may end the app while the receiver is in front.
      await insertSharedCopy(database, { id, recordId, createdAt, purpose, options, pages: request.pages });
    } catch (error) {
      await files.removeEntry(directoryUri);
      throw error;
    }
    try {
      await temporaryFiles.shareAndRemove(directoryUri, fileUris, MIME_TYPES[format]);
    } catch (cause) {
      await removeSharedCopy(id);
      throw new ServiceError('exportShareFailed', {}, { cause });
    }
    // The share sheet does not report a cancel, so a second try would otherwise be listed twice.
    await deleteDuplicatesOfSharedCopy(database, id, dayjs(createdAt).startOf('day').valueOf());
    events.emit('exportsChanged');
  }

  return {
    getExportSource: async (recordId) => createExportSource(context, await getParts(recordId)),
    createPagePreviews: () => createPagePreviews(context),
    createSeed: () => Number.parseInt(system.createUuid().slice(-7), 16),
    getOptions: () => readSetting(database, optionsSetting),
    saveOptions: (options) => saveSetting(context, optionsSetting, options),
    listRecentPurposes: () => selectRecentPurposes(database),
    findSensitiveDetails: async ({ part, page }) => findSensitiveDetails(await indexing.getWordBoxes(part, page)),
    listSharedCopies: (recordId) => selectSharedCopiesOfRecord(database, recordId),
    removeSharedCopy,

    async shareCopy(request, controls = {}) {
      try {
        await shareCopy(request, controls);
      } catch (cause) {
        // Deleting the record removes the files of its export, which then fails at whatever step it had reached.
        await getParts(request.recordId);
        throw cause instanceof ServiceError ? cause : new ServiceError('exportFailed', {}, { cause });
      }
    },
  };
}
