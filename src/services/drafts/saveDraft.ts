import { selectCategory } from '@/db/repositories/categoryRepository';
import { deleteDraftRow, selectDraft } from '@/db/repositories/draftRepository';
import { selectPart } from '@/db/repositories/partRepository';
import { selectRecordVersion } from '@/db/repositories/recordVersionRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';
import type { System } from '@/device/System';
import { recordFormSchema } from '@/forms/recordForm';
import { logError } from '@/utils/logError';

import { assertCanActivateRecord } from '../billing/freeLimit';
import { findOrCreateCategory } from '../categories/categoryService';
import { copyWithProgress, type CopyProgress } from '../files/copyWithProgress';
import { getOriginalPath, isInDrafts } from '../files/libraryFiles';
import { assertFileFits } from '../files/storageLimits';
import { purgeDeletedContent } from '../records/purgeDeletedContent';
import { createNextVersion, readRecord, releaseParts, writeRecord } from '../records/recordStore';
import type { Category, PartFile, RecordContent } from '../records/types';
import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import { requireDraft } from './changeDraft';
import { hasDraftChanges, mergeDraftChanges } from './draftChanges';
import type { StoredDraft } from './types';

export interface SaveResult {
  recordId: string;
  /** True when sync changed or deleted the record during the edit, so that the edit became a new record. */
  isSavedAsCopy: boolean;
}

/**
 * False for an edit, and also for a new record that sync has already delivered:
 * after a phone-to-phone transfer both phones have the draft, and each can save it.
 */
async function isNewRecord(sql: SqlExecutor, draft: StoredDraft): Promise<boolean> {
  return (await selectRecordVersion(sql, draft.id)) === null;
}

async function findUnstoredParts(sql: SqlExecutor, parts: PartFile[]): Promise<PartFile[]> {
  const storedParts = await Promise.all(parts.map((part) => selectPart(sql, part.id)));
  return parts.filter((_, index) => storedParts[index] === null);
}

async function copyToOriginals(
  { adapters: { files }, libraryFiles }: ServiceContext,
  part: PartFile,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { filename, sizeBytes } = part;
  const targetUri = libraryFiles.getUri(getOriginalPath(part));
  await assertFileFits(files, part);
  try {
    await copyWithProgress(files, { sourceUri: libraryFiles.getUri(part.localPath), targetUri, sizeBytes }, onProgress);
    const sha256 = await files.computeSha256(targetUri);
    if (sha256 !== part.sha256) throw new Error(`sha256 of the copy is ${sha256}; expected ${part.sha256}.`);
  } catch (cause) {
    throw new ServiceError('copyFailed', { filename }, { cause });
  }
}

async function resolveCategory(sql: SqlExecutor, system: System, draft: StoredDraft): Promise<Category | null> {
  if (draft.categoryId) return selectCategory(sql, draft.categoryId);
  return draft.newCategoryName ? findOrCreateCategory(sql, system, draft.newCategoryName) : null;
}

async function buildRecord(sql: SqlExecutor, system: System, draft: StoredDraft): Promise<RecordContent> {
  const edited: RecordContent = {
    ...recordFormSchema.parse(draft),
    id: draft.id,
    category: await resolveCategory(sql, system, draft),
    parts: draft.parts.map((part) => (isInDrafts(part) ? { ...part, localPath: getOriginalPath(part) } : part)),
    reminders: draft.reminders,
    archived: false,
    isConflictCopy: false,
    createdAt: system.getTime(),
  };
  if (await isNewRecord(sql, draft)) {
    await assertCanActivateRecord(sql);
    return edited;
  }
  const stored = await readRecord(sql, draft.id);
  const merged = stored && mergeDraftChanges(draft.base, edited, stored);
  return merged ?? { ...edited, id: system.createUuid(), archived: stored?.archived ?? false, isConflictCopy: true };
}

/** Whatever cannot be removed now is an orphan, which the next launch removes. */
async function removeFiles({ adapters, libraryFiles }: ServiceContext, paths: string[]): Promise<void> {
  try {
    for (const path of paths) await adapters.files.removeEntry(libraryFiles.getUri(path));
  } catch (error) {
    logError('Removing files after a save', error);
  }
}

/**
 * Copies and verifies the new files, then replaces the draft with its record in one transaction.
 * Until that commit the draft is untouched, so a failure or a kill at any step loses nothing.
 */
export function saveDraft(
  context: ServiceContext,
  draftId: string,
  onProgress?: (progress: CopyProgress) => void,
): Promise<SaveResult> {
  const { adapters, database, events, libraryLock } = context;

  async function commitDraft(sql: SqlExecutor): Promise<{ recordId: string; releasedParts: PartFile[] }> {
    // Read again: typing may have changed the fields during the copy. `libraryLock` keeps the parts as they were.
    const draft = await requireDraft(sql, draftId);
    await deleteDraftRow(sql, draftId);
    // A version without a change would still outrank another phone's edit, and turn that edit into a copy.
    if (!hasDraftChanges(draft) && (await readRecord(sql, draftId))) {
      return { recordId: draftId, releasedParts: await releaseParts(sql, draft.parts) };
    }
    const record = await buildRecord(sql, adapters.system, draft);
    const replacedParts = await writeRecord(sql, record, await createNextVersion(sql, adapters.system, record.id));
    return { recordId: record.id, releasedParts: [...replacedParts, ...(await releaseParts(sql, draft.parts))] };
  }

  return libraryLock.runExclusive(async () => {
    const draft = await requireDraft(database, draftId);
    // Refuse before copying; the transaction checks again.
    if (await isNewRecord(database, draft)) await assertCanActivateRecord(database);
    const importedParts = draft.parts.filter(isInDrafts);
    const newParts = await findUnstoredParts(database, importedParts);

    async function copyAndCommit(): ReturnType<typeof commitDraft> {
      for (const [index, part] of newParts.entries()) {
        await copyToOriginals(context, part, (fraction) =>
          onProgress?.({ filename: part.filename, fileNumber: index + 1, fileCount: newParts.length, fraction }),
        );
      }
      return database.runTransaction(commitDraft);
    }

    const { recordId, releasedParts } = await copyAndCommit().catch(async (error: unknown) => {
      // A commit can report an I/O error and still take effect; the copies then belong to the record.
      if (await selectDraft(database, draftId)) await removeFiles(context, newParts.map(getOriginalPath));
      throw error;
    });
    await removeFiles(
      context,
      importedParts.map((part) => part.localPath),
    );
    if (releasedParts.length > 0) await purgeDeletedContent(context, releasedParts, [recordId]);

    events.emit('recordsChanged', { recordIds: [recordId], source: 'local' });
    events.emit('categoriesChanged');
    events.emit('draftsChanged');
    return { recordId, isSavedAsCopy: recordId !== draftId };
  });
}
