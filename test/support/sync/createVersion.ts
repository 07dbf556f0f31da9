import { randomUUID } from 'node:crypto';

import type { SyncContent, SyncVersion } from '@/api/syncSchemas';

export function createContent(fields: Partial<SyncContent> = {}): SyncContent {
  const defaults = { title: 'Lease', note: '', archived: false, createdAt: 1_000, isConflictCopy: false };
  return { ...defaults, category: null, parts: [], reminders: [], ...fields };
}

/** Returns a new record's version, or with `parent` an edit of it. */
export function createVersion(content: SyncContent | null = createContent(), parent?: SyncVersion): SyncVersion {
  const editId = randomUUID();
  return {
    id: parent?.id ?? randomUUID(),
    editId,
    editHistory: [...(parent?.editHistory ?? []), editId],
    updatedAt: (parent?.updatedAt ?? 1_000) + 1,
    content,
  };
}
