import type { SyncVersion } from '@/api/syncSchemas';
import { deleteIncomingVersion } from '@/db/repositories/incomingVersionRepository';
import { selectPart } from '@/db/repositories/partRepository';
import { selectRecordVersion, upsertRecordVersion } from '@/db/repositories/recordVersionRepository';
import { deleteCategoryIfUnused } from '@/db/repositories/syncedCategoryRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';

import { getOriginalPath } from '../files/libraryFiles';
import { purgeDeletedContent } from '../records/purgeDeletedContent';
import type { PartContent, PartFile } from '../records/types';
import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import { mergeVersions } from './mergeVersions';
import type { SyncRun } from './SyncRun';
import { adoptCategoryStyle, readLocalVersion, writeLocalVersion, type LocalVersion } from './versionStore';

interface MergePlan {
  previous: SyncVersion | null;
  merged: LocalVersion;
  copy: LocalVersion | null;
  /** The parts of `merged` and `copy` that this phone does not store. */
  newParts: PartContent[];
}

interface MergeOutcome {
  changedRecordIds: string[];
  releasedParts: PartFile[];
  hasDeletedRecord: boolean;
}

async function findNewParts(sql: SqlExecutor, parts: PartContent[]): Promise<PartContent[]> {
  const newParts: PartContent[] = [];
  for (const part of parts) {
    const storedPart = await selectPart(sql, part.id);
    if (!storedPart) newParts.push(part);
    else if (storedPart.sha256 !== part.sha256) throw new ServiceError('syncInvalidResponse');
  }
  return newParts;
}

async function planMerge(sql: SqlExecutor, incoming: SyncVersion): Promise<MergePlan> {
  const local = await readLocalVersion(sql, incoming.id);
  const { merged, copy, differsFromServer } = mergeVersions(local?.version ?? null, incoming);
  const newCopy = copy && !(await selectRecordVersion(sql, copy.id)) ? copy : null;
  const isIncomingKept = merged.editId === incoming.editId || newCopy?.editId === incoming.editId;
  // A pending version is pushed even if the server has it: only a push shows whether a restore lost its files.
  const isPushDue = local !== null && local.syncState !== 'synced' && local.version.editId === merged.editId;
  return {
    previous: local?.version ?? null,
    merged: { version: merged, syncState: differsFromServer || isPushDue ? 'pending' : 'synced' },
    copy: newCopy && { version: newCopy, syncState: 'pending' },
    newParts: isIncomingKept ? await findNewParts(sql, incoming.content?.parts ?? []) : [],
  };
}

async function writeMerge(
  { adapters: { system } }: ServiceContext,
  sql: SqlExecutor,
  incoming: SyncVersion,
  { previous, merged, copy }: MergePlan,
): Promise<MergeOutcome> {
  const { id, editId, content } = merged.version;
  const isReplaced = previous?.editId !== editId;
  let releasedParts: PartFile[] = [];
  // The copy comes first, so that the parts which only it keeps are never unreferenced.
  if (copy) await writeLocalVersion(sql, system, copy);
  if (isReplaced) releasedParts = await writeLocalVersion(sql, system, merged);
  else await upsertRecordVersion(sql, id, { ...merged.version, syncState: merged.syncState });

  const serverCategory = editId === incoming.editId ? incoming.content?.category : null;
  const isRestyled = serverCategory ? await adoptCategoryStyle(sql, serverCategory) : false;
  // Renaming or deleting a category arrives as edits that move each of its records out of it.
  const previousCategory = previous?.content?.category;
  if (isReplaced && content && previousCategory) await deleteCategoryIfUnused(sql, previousCategory.id);
  await deleteIncomingVersion(sql, id);
  return {
    changedRecordIds: [...(copy ? [copy.version.id] : []), ...(isReplaced || isRestyled ? [id] : [])],
    releasedParts,
    hasDeletedRecord: content === null && Boolean(previous?.content),
  };
}

/** Removes the files of those `parts` whose rows were not committed. */
async function removeUncommittedFiles(context: ServiceContext, parts: PartContent[]): Promise<void> {
  for (const part of await findNewParts(context.database, parts)) {
    await context.adapters.files.removeEntry(context.libraryFiles.getUri(getOriginalPath(part)));
  }
}

/**
 * Merges `incoming` in one transaction, moving the files that it needs from `downloadedUris` into the library.
 * If some of them are not downloaded, it changes nothing and returns those parts.
 */
export function commitMerge(
  { context, reportChanges }: SyncRun,
  incoming: SyncVersion,
  downloadedUris: ReadonlyMap<string, string>,
): Promise<PartContent[]> {
  const { adapters, database, libraryFiles, libraryLock } = context;
  const movedParts: PartContent[] = [];

  async function mergeIfComplete(sql: SqlExecutor): Promise<MergeOutcome | { absentParts: PartContent[] }> {
    const plan = await planMerge(sql, incoming);
    const absentParts = plan.newParts.filter((part) => !downloadedUris.has(part.id));
    if (absentParts.length > 0) return { absentParts };
    for (const part of plan.newParts) {
      movedParts.push(part);
      await adapters.files.moveFile(downloadedUris.get(part.id)!, libraryFiles.getUri(getOriginalPath(part)));
    }
    return writeMerge(context, sql, incoming, plan);
  }

  return libraryLock.runExclusive(async () => {
    const outcome = await database.runTransaction(mergeIfComplete).catch(async (error: unknown) => {
      await removeUncommittedFiles(context, movedParts);
      throw error;
    });
    if ('absentParts' in outcome) return outcome.absentParts;
    const { changedRecordIds, releasedParts, hasDeletedRecord } = outcome;
    if (hasDeletedRecord || releasedParts.length > 0) await purgeDeletedContent(context, releasedParts, [incoming.id]);
    reportChanges(changedRecordIds);
    return [];
  });
}
