import { logError } from '@/utils/logError';

import { getThumbnailPath } from '../files/libraryFiles';
import type { ServiceContext } from '../ServiceContext';
import type { PartFile } from './types';

/**
 * Removes what a committed change made obsolete: the files of `releasedParts`, cached copies of them and of
 * `recordIds`, and old rows in the database and its log. The caller holds `libraryLock`.
 * A failed step neither undoes the change nor stops the other steps, so it is only logged. The next launch removes
 * the remaining files and repeats the checkpoint.
 */
export async function purgeDeletedContent(
  { adapters, database, libraryFiles, temporaryFiles }: ServiceContext,
  releasedParts: PartFile[],
  recordIds: string[] = [],
): Promise<void> {
  const logFailure = (error: unknown) => logError('Purging deleted content', error);
  for (const path of releasedParts.flatMap((part) => [part.localPath, getThumbnailPath(part.id)])) {
    await adapters.files.removeEntry(libraryFiles.getUri(path)).catch(logFailure);
  }
  for (const ownerId of [...releasedParts.map((part) => part.id), ...recordIds]) {
    await temporaryFiles.removeOwnedBy(ownerId).catch(logFailure);
  }
  await database.runCheckpoint().catch(logFailure);
}
