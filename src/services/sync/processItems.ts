import type { PartContent } from '../records/types';
import { hasErrorCode } from '../ServiceError';
import type { FractionListener, SyncFailure, SyncProgress, SyncRun } from './SyncRun';

/** Calls `processItem` for each of `ids` in turn, and reports the progress. */
export async function processItems(
  run: SyncRun,
  direction: SyncProgress['direction'],
  ids: string[],
  processItem: (id: string, onFraction: FractionListener) => Promise<unknown>,
): Promise<void> {
  for (const [completedCount, id] of ids.entries()) {
    if (run.session.signal?.aborted) throw new Error('The sync was cancelled.');
    const onFraction = (fraction: number) =>
      run.reportProgress({
        direction,
        completedCount,
        totalCount: ids.length,
        fraction: (completedCount + fraction) / ids.length,
      });
    onFraction(0);
    await processItem(id, onFraction);
  }
}

/** Calls `transferPart` for each of `parts` in turn, and reports their transferred share. */
export async function transferParts<Part extends PartContent>(
  parts: Part[],
  onFraction: FractionListener,
  transferPart: (part: Part, onProgress: (transferredBytes: number) => void) => Promise<void>,
): Promise<void> {
  const totalBytes = parts.reduce((sum, part) => sum + part.sizeBytes, 0) || 1;
  let completedBytes = 0;
  for (const part of parts) {
    await transferPart(part, (transferredBytes) => onFraction((completedBytes + transferredBytes) / totalBytes));
    completedBytes += part.sizeBytes;
  }
}

/**
 * Runs `work` so that its failure does not block other items, and returns whether it succeeded.
 * It rejects only when the server refuses every request, as after a lost connection, a 401 or a restore.
 */
export async function isolateFailure(
  run: SyncRun,
  item: Omit<SyncFailure, 'error'>,
  work: () => Promise<void>,
): Promise<boolean> {
  const postponedFailure = run.postponedFailures.get(item.id);
  if (postponedFailure?.revision === item.revision) {
    run.failures.set(item.id, postponedFailure);
    return false;
  }
  try {
    await work();
    return true;
  } catch (error) {
    const isLocalCause = hasErrorCode(error, 'notEnoughSpace') || hasErrorCode(error, 'originalMissing');
    // A request without a result tells a fault of this item from a fault of the server.
    if (!isLocalCause) await run.client.listChanges(run.session, Number.MAX_SAFE_INTEGER);
    run.failures.set(item.id, { ...item, error });
    return false;
  }
}
