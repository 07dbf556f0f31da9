import { countRecords } from '@/db/repositories/recordRepository';
import { selectSummariesById, selectSummaryPage, type StoredSummary } from '@/db/repositories/recordSummaryRepository';
import { readSetting } from '@/db/repositories/settingRepository';
import { getLocalDate } from '@/utils/calendarDate';

import { entitlementSetting, FREE_RECORD_LIMIT } from '../billing/freeLimit';
import type { ServiceContext } from '../ServiceContext';
import type { LibraryCursor, LibraryFilter, RecordSummary } from './types';

export const LIBRARY_PAGE_SIZE = 30;

export interface LibraryPage {
  records: RecordSummary[];
  nextCursor: LibraryCursor | null;
}

export interface LibraryUsage {
  /** Can exceed `activeLimit` after a lapse or a sync. */
  activeCount: number;
  archivedCount: number;
  /** Null with Full Access. */
  activeLimit: number | null;
}

export interface LibraryService {
  listRecords(filter: LibraryFilter, cursor?: LibraryCursor | null): Promise<LibraryPage>;
  /** Omits ids that do not exist. */
  getSummaries(recordIds: string[]): Promise<Map<string, RecordSummary>>;
  getUsage(): Promise<LibraryUsage>;
}

export function createLibraryService({ adapters, database, libraryFiles }: ServiceContext): LibraryService {
  function getToday(): string {
    return getLocalDate(adapters.system.getTime());
  }

  function resolveThumbnails(summary: StoredSummary): RecordSummary {
    const previews = summary.previews.map((part) => ({
      id: part.id,
      kind: part.kind,
      thumbnail: libraryFiles.getThumbnail(part),
    }));
    return { ...summary, previews };
  }

  return {
    async listRecords(filter, cursor = null) {
      const summaries = await selectSummaryPage(database, {
        filter,
        cursor,
        limit: LIBRARY_PAGE_SIZE + 1,
        today: getToday(),
      });
      const last = summaries.length > LIBRARY_PAGE_SIZE ? summaries[LIBRARY_PAGE_SIZE - 1] : undefined;
      return {
        records: summaries.slice(0, LIBRARY_PAGE_SIZE).map(resolveThumbnails),
        nextCursor: last ? { createdAt: last.createdAt, sequence: last.sequence } : null,
      };
    },

    async getSummaries(recordIds) {
      const summaries = await selectSummariesById(database, recordIds, getToday());
      return new Map(summaries.map((summary) => [summary.id, resolveThumbnails(summary)]));
    },

    async getUsage() {
      const { fullAccess } = await readSetting(database, entitlementSetting);
      return {
        activeCount: await countRecords(database, false),
        archivedCount: await countRecords(database, true),
        activeLimit: fullAccess ? null : FREE_RECORD_LIMIT,
      };
    },
  };
}
