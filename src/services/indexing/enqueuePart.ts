import type { SqlExecutor } from '@/device/SqliteConnection';

import type { PartFile } from '../records/types';

/** Queues a newly stored part, inside the transaction that stores it. */
export async function enqueuePart(_sql: SqlExecutor, _part: PartFile): Promise<void> {}
