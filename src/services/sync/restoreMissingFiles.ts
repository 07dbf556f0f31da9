import { selectAllPartPaths, selectPart } from '@/db/repositories/partRepository';
import { selectRecordIdsWithPart } from '@/db/repositories/syncStateRepository';

import type { IndexingService } from '../indexing/indexingService';
import type { StoredPart } from '../records/types';
import { hasErrorCode } from '../ServiceError';
import { withPartDownloads } from './partDownloads';
import { isolateFailure, processItems } from './processItems';
import type { FractionListener, SyncRun } from './SyncRun';

export type PartIndexer = Pick<IndexingService, 'retryPart'>;

function findMissingPartIds({
  context: { adapters, database, libraryFiles, libraryLock },
}: SyncRun): Promise<string[]> {
  return libraryLock.runExclusive(async () => {
    const filenames = await adapters.files.listDirectory(libraryFiles.getUri('originals'));
    const storedPaths = new Set(filenames.map((filename) => `originals/${filename}`));
    const parts = await selectAllPartPaths(database);
    return parts.filter((part) => !storedPaths.has(part.localPath)).map((part) => part.id);
  });
}

function restoreFile(
  run: SyncRun,
  indexer: PartIndexer,
  part: StoredPart,
  onFraction: FractionListener,
): Promise<void> {
  const { adapters, database, libraryFiles, libraryLock } = run.context;
  return withPartDownloads(run, async ({ fileUris, downloadParts }) => {
    await downloadParts([part], onFraction);
    const currentPart = await libraryLock.runExclusive(async () => {
      const storedPart = await selectPart(database, part.id);
      if (storedPart) await adapters.files.moveFile(fileUris.get(part.id)!, libraryFiles.getUri(part.localPath));
      return storedPart;
    });
    if (currentPart?.indexState === 'failed') await indexer.retryPart(part.id);
    run.reportChanges(await selectRecordIdsWithPart(database, part.id));
  }).catch((error: unknown) => {
    // No copy exists to retry for. Record Detail goes on showing the part as missing.
    if (!hasErrorCode(error, 'syncFileNotFound')) throw error;
  });
}

/**
 * Downloads the originals that this phone has lost, and returns false when one needs a retry.
 * Unlike the other steps of a sync, it takes time in proportion to the library.
 */
export async function restoreMissingFiles(run: SyncRun, indexer: PartIndexer): Promise<boolean> {
  const partIds = await findMissingPartIds(run);
  await processItems(run, 'download', partIds, async (id, onFraction) => {
    const part = await selectPart(run.context.database, id);
    if (!part) return;
    const item = { id, revision: part.sha256, title: part.filename };
    await isolateFailure(run, item, () => restoreFile(run, indexer, part, onFraction));
  });
  return !partIds.some((id) => run.failures.has(id));
}
