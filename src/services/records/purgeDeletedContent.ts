import { compactSmallDatabase } from '@/db/compactSmallDatabase';
import { logError } from '@/utils/logError';

import { getThumbnailPath } from '../files/libraryFiles';
import type { ServiceContext } from '../ServiceContext';
import type { PartFile } from './types';

/**
 * Removes what a committed change made obsolete: the files of `releasedParts`, cached copies of them and of
 * `recordIds`, and old rows in the database and its log. The caller holds `libraryLock`.
 * A failure does not undo the change, so it is only logged; the next launch repeats the removal.
 */
export async function purgeDeletedContent(
  { adapters, database, libraryFiles, temporaryFiles }: ServiceContext,
  releasedParts: PartFile[],
  recordIds: string[] = [],
): Promise<void> {
  try {
    for (const part of releasedParts) {
      await adapters.files.removeEntry(libraryFiles.getUri(part.localPath));
      await adapters.files.removeEntry(libraryFiles.getUri(getThumbnailPath(part.id)));
      await temporaryFiles.removeOwnedBy(part.id);
    }
    for (const recordId of recordIds) await temporaryFiles.removeOwnedBy(recordId);
    const compaction = recordIds.length > 0 ? compactSmallDatabase(database) : Promise.resolve();
    await compaction.finally(database.truncateLog);
  } catch (error) {
    logError('Purging deleted content', error);
  }
}
