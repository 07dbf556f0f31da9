import { syncVersionSchema } from '@/api/syncSchemas';
import {
  selectIncomingRecordIds,
  selectIncomingVersion,
  upsertIncomingVersion,
} from '@/db/repositories/incomingVersionRepository';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';

import { ServiceError } from '../ServiceError';
import { commitMerge } from './commitMerge';
import { withPartDownloads } from './partDownloads';
import { isolateFailure, processItems } from './processItems';
import type { FractionListener, SyncRun } from './SyncRun';
import { syncCursorSetting } from './syncSettings';

/** Queues every changed version. Each page commits together with its cursor. */
async function fetchChanges({ client, context: { database }, session }: SyncRun): Promise<void> {
  for (;;) {
    const since = await readSetting(database, syncCursorSetting);
    const { records, nextSince, remainingCount } = await client.listChanges(session, since);
    if (records.length === 0) return;
    if (nextSince <= since) throw new ServiceError('syncInvalidResponse');
    await database.runTransaction(async (sql) => {
      for (const version of records) await upsertIncomingVersion(sql, version);
      await writeSetting(sql, syncCursorSetting, nextSince);
    });
    if (remainingCount === 0) return;
  }
}

/**
 * Merges the queued version of `recordId`, and returns whether it succeeded. A version that fails, also with a 404,
 * stays queued until a retry succeeds or a newer version replaces it.
 */
export async function mergeQueuedVersion(
  run: SyncRun,
  recordId: string,
  onFraction: FractionListener,
): Promise<boolean> {
  const queuedVersion = await selectIncomingVersion(run.context.database, recordId);
  const incoming = syncVersionSchema.safeParse(queuedVersion).data;
  const item = { id: recordId, revision: incoming?.editId ?? '', title: incoming?.content?.title ?? null };

  return isolateFailure(run, item, () =>
    withPartDownloads(run, async ({ fileUris, downloadParts }) => {
      if (!incoming) throw new ServiceError('syncInvalidResponse');
      // Downloads hold no lock, so an edit on this phone can change which parts the merge needs.
      for (;;) {
        const absentParts = await commitMerge(run, incoming, fileUris);
        if (absentParts.length === 0) return;
        await downloadParts(absentParts, onFraction);
      }
    }),
  );
}

export async function pullChanges(run: SyncRun): Promise<void> {
  await fetchChanges(run);
  const recordIds = await selectIncomingRecordIds(run.context.database);
  await processItems(run, 'download', recordIds, (id, onFraction) => mergeQueuedVersion(run, id, onFraction));
}
