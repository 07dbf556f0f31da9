import { replaceIndexJob, updateIndexState } from '@/db/repositories/indexJobRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';

import type { PartFile, PartKind } from '../records/types';

const INDEXED_KINDS: PartKind[] = ['image', 'pdf', 'text'];

/** Queues a stored part, inside the caller's transaction. */
export async function enqueuePart(sql: SqlExecutor, part: PartFile): Promise<void> {
  if (!INDEXED_KINDS.includes(part.kind)) return;
  await replaceIndexJob(sql, part.id);
  await updateIndexState(sql, part.id, 'pending');
}
