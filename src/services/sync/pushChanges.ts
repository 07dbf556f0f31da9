import type { SyncVersion } from '@/api/syncSchemas';
import { upsertIncomingVersion } from '@/db/repositories/incomingVersionRepository';
import { selectPartsOfRecord } from '@/db/repositories/partRepository';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { markRestyledRecordsPending, upsertSyncedCategory } from '@/db/repositories/syncedCategoryRepository';
import {
  filterUnsyncedRecordIds,
  selectUnsyncedRecordIds,
  updateSyncState,
} from '@/db/repositories/syncStateRepository';

import { ServiceError } from '../ServiceError';
import { getCopyId } from './mergeVersions';
import { isolateFailure, processItems, transferParts } from './processItems';
import { mergeQueuedVersion } from './pullChanges';
import type { FractionListener, SyncRun } from './SyncRun';
import { syncCursorSetting } from './syncSettings';
import { readLocalVersion } from './versionStore';

/** A record needs a further push after an upload or a conflict. Beyond this count, it waits for the next retry. */
const MAX_PUSH_COUNT = 6;

async function uploadParts(
  { client, context, session }: SyncRun,
  recordId: string,
  partIds: string[],
  onFraction: FractionListener,
): Promise<void> {
  const parts = (await selectPartsOfRecord(context.database, recordId)).filter((part) => partIds.includes(part.id));
  await transferParts(parts, onFraction, async (part, onProgress) => {
    const fileUri = context.libraryFiles.getUri(part.localPath);
    const sizeBytes = await context.adapters.files.getFileSize(fileUri);
    if (sizeBytes !== part.sizeBytes) {
      throw new ServiceError(sizeBytes === null ? 'originalMissing' : 'syncOriginalDamaged', {
        filename: part.filename,
      });
    }
    await client.uploadPart(session, { part, fileUri, onProgress });
  });
}

function markAccepted({ context }: SyncRun, version: SyncVersion, changeSequence: number): Promise<void> {
  return context.database.runTransaction(async (sql) => {
    await updateSyncState(sql, version, 'synced');
    if (version.content?.category) await upsertSyncedCategory(sql, version.content.category);
    // With no other change in between, the next pull would only return this version.
    const since = await readSetting(sql, syncCursorSetting);
    if (changeSequence === since + 1) await writeSetting(sql, syncCursorSetting, changeSequence);
  });
}

/** Pushes once, then does what the reply asks for. */
async function sendVersion(run: SyncRun, version: SyncVersion, onFraction: FractionListener): Promise<void> {
  const result = await run.client.pushRecord(run.session, version);
  if (result.status === 'accepted') return markAccepted(run, version, result.changeSequence);
  if (result.status === 'missing_parts') return uploadParts(run, version.id, result.partIds, onFraction);
  if (result.record.id !== version.id) throw new ServiceError('syncInvalidResponse');
  await upsertIncomingVersion(run.context.database, result.record);
  await mergeQueuedVersion(run, version.id, onFraction);
}

/**
 * Pushes the copies of the edits that `version` has displaced, and returns whether all of them are synced.
 * Otherwise the server would drop such an edit and its files while only this phone has the copy.
 */
async function pushCopies(run: SyncRun, version: SyncVersion, onFraction: FractionListener): Promise<boolean> {
  const copyIds = version.editHistory
    .filter((editId) => editId !== version.editId)
    .map((editId) => getCopyId(version.id, editId));
  for (const copyId of await filterUnsyncedRecordIds(run.context.database, copyIds)) {
    if (!(await pushRecord(run, copyId, onFraction))) return false;
  }
  return true;
}

/** Returns whether the record is synced afterwards. */
async function pushRecord(run: SyncRun, recordId: string, onFraction: FractionListener): Promise<boolean> {
  const { database } = run.context;
  for (let pushCount = 0; ; pushCount++) {
    const local = await database.runTransaction((sql) => readLocalVersion(sql, recordId));
    if (!local || local.syncState === 'synced') return true;
    const { version } = local;
    if (run.failures.has(recordId) || !(await pushCopies(run, version, onFraction))) {
      await updateSyncState(database, version, 'error');
      return false;
    }
    const item = {
      id: recordId,
      revision: version.editId,
      title: version.content?.title ?? null,
      isLocalRecord: version.content !== null,
    };
    const isSent = await isolateFailure(run, item, async () => {
      if (pushCount === MAX_PUSH_COUNT) throw new ServiceError('syncServerFailed');
      await sendVersion(run, version, onFraction);
    });
    if (!isSent) {
      await updateSyncState(database, version, 'error');
      return false;
    }
  }
}

export async function pushChanges(run: SyncRun): Promise<void> {
  const { database } = run.context;
  await markRestyledRecordsPending(database);
  const recordIds = await selectUnsyncedRecordIds(database);
  await processItems(run, 'upload', recordIds, (id, onFraction) => pushRecord(run, id, onFraction));
}
