import { deleteDraftRow, selectDraft } from '@/db/repositories/draftRepository';
import { selectRecordVersion } from '@/db/repositories/recordVersionRepository';
import { createNamedFileUri } from '@/utils/filename';

import { assertCanActivateRecord } from '../billing/freeLimit';
import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import { purgeDeletedContent } from './purgeDeletedContent';
import { createNextVersion, readRecord, releaseParts, writeRecord, writeTombstone } from './recordStore';
import type { Part, PartFile, RecordContent, RecordDetail, StoredPart } from './types';

type RecordChange = Partial<Pick<RecordContent, 'archived' | 'isConflictCopy' | 'reminders'>>;

export interface RecordService {
  getRecord(id: string): Promise<RecordDetail | null>;
  /** Applies the change that `getChange` derives from the stored record. Unarchiving obeys the free limit. */
  changeRecord(id: string, getChange: (record: RecordContent) => RecordChange): Promise<void>;
  setArchived(id: string, archived: boolean): Promise<void>;
  /** Also discards the record's unsaved edits. */
  deleteRecord(id: string): Promise<void>;
  /** Shares a temporary copy of the part's file under its own filename. */
  shareOriginal(part: PartFile): Promise<void>;
}

export function createRecordService(context: ServiceContext): RecordService {
  const { database, events, libraryFiles, libraryLock, temporaryFiles } = context;
  const { files, system } = context.adapters;

  async function resolvePart(part: StoredPart): Promise<Part> {
    const uris = libraryFiles.getPartUris(part);
    return { ...part, ...uris, isFileMissing: (await files.getFileSize(uris.uri)) === null };
  }

  const changeRecord: RecordService['changeRecord'] = async (id, getChange) => {
    await database.runTransaction(async (sql) => {
      const record = await readRecord(sql, id);
      if (!record) throw new ServiceError('recordNotFound');
      const changedRecord = { ...record, ...getChange(record) };
      if (record.archived && !changedRecord.archived) await assertCanActivateRecord(sql);
      await writeRecord(sql, changedRecord, await createNextVersion(sql, system, id));
    });
    events.emit('recordsChanged', { recordIds: [id], source: 'local' });
  };

  return {
    changeRecord,
    setArchived: (id, archived) => changeRecord(id, () => ({ archived })),

    async getRecord(id) {
      const [record, version] = await Promise.all([readRecord(database, id), selectRecordVersion(database, id)]);
      if (!record || !version) return null;
      const parts = await Promise.all(record.parts.map(resolvePart));
      return { ...record, parts, updatedAt: version.updatedAt, syncState: version.syncState };
    },

    async deleteRecord(id) {
      await libraryLock.runExclusive(async () => {
        const releasedParts = await database.runTransaction(async (sql) => {
          if (!(await readRecord(sql, id))) return [];
          const draftParts = (await selectDraft(sql, id))?.parts ?? [];
          await deleteDraftRow(sql, id);
          const releasedDraftParts = await releaseParts(sql, draftParts);
          return [...releasedDraftParts, ...(await writeTombstone(sql, id, await createNextVersion(sql, system, id)))];
        });
        await purgeDeletedContent(context, releasedParts, [id]);
      });
      events.emit('draftsChanged');
      events.emit('recordsChanged', { recordIds: [id], source: 'local' });
    },

    async shareOriginal({ id, filename, localPath, mime }) {
      const originalUri = libraryFiles.getUri(localPath);
      if ((await files.getFileSize(originalUri)) === null) throw new ServiceError('originalMissing', { filename });
      const directoryUri = await temporaryFiles.createDirectory(id);
      const copyUri = createNamedFileUri(directoryUri, filename);
      try {
        await files.copyFile(originalUri, copyUri);
      } catch (cause) {
        await files.removeEntry(directoryUri);
        throw new ServiceError('copyFailed', { filename }, { cause });
      }
      await temporaryFiles.shareAndRemove(directoryUri, [copyUri], mime);
    },
  };
}
