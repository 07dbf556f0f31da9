import { selectDraft, upsertDraft } from '@/db/repositories/draftRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';

import { purgeDeletedContent } from '../records/purgeDeletedContent';
import { releaseParts } from '../records/recordStore';
import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import type { StoredDraft } from './types';

export async function requireDraft(sql: SqlExecutor, id: string): Promise<StoredDraft> {
  const draft = await selectDraft(sql, id);
  if (!draft) throw new ServiceError('draftNotFound');
  return draft;
}

/** Updates a draft in one transaction. A caller whose change adds or removes parts holds `libraryLock`. */
export async function changeDraft(
  context: ServiceContext,
  id: string,
  getChange: (draft: StoredDraft) => Partial<StoredDraft>,
): Promise<void> {
  const releasedParts = await context.database.runTransaction(async (sql) => {
    const draft = await requireDraft(sql, id);
    await upsertDraft(sql, { ...draft, ...getChange(draft), updatedAt: context.adapters.system.getTime() });
    return releaseParts(sql, draft.parts);
  });
  if (releasedParts.length > 0) await purgeDeletedContent(context, releasedParts);
  context.events.emit('draftsChanged');
}
