// The protocol's merge rules. They depend only on the two versions, so every phone reaches the same result.
import { v5 as createUuidV5 } from 'uuid';

import type { SyncContent, SyncVersion } from '@/api/syncSchemas';
import { getCategoryNameKey } from '@/db/repositories/categoryRepository';

interface MergeResult {
  /** The winner, with the union of both histories. */
  merged: SyncVersion;
  /** The loser as a record of its own, or null when dropping it loses nothing. */
  copy: SyncVersion | null;
  differsFromServer: boolean;
}

export function getCopyId(recordId: string, editId: string): string {
  return createUuidV5(editId, recordId);
}

function outranks(first: SyncVersion, second: SyncVersion): boolean {
  if ((first.content === null) !== (second.content === null)) return first.content === null;
  return first.updatedAt === second.updatedAt ? first.editId > second.editId : first.updatedAt > second.updatedAt;
}

/** A category is identified by its name: its id differs between phones, and its color is not part of an edit. */
function serializeContent({ title, note, archived, isConflictCopy, category, parts, reminders }: SyncContent): string {
  return JSON.stringify([
    [title, note, archived, isConflictCopy, category && getCategoryNameKey(category.name)],
    parts.map((part) => part.id),
    reminders.map((reminder) => Object.entries(reminder).sort()),
  ]);
}

function createCopy(loser: SyncVersion, winner: SyncVersion): SyncVersion | null {
  if (!loser.content || winner.editHistory.includes(loser.editId)) return null;
  if (winner.content && serializeContent(winner.content) === serializeContent(loser.content)) return null;
  return {
    id: getCopyId(loser.id, loser.editId),
    editId: loser.editId,
    editHistory: [loser.editId],
    updatedAt: loser.updatedAt,
    content: { ...loser.content, isConflictCopy: true },
  };
}

export function mergeVersions(local: SyncVersion | null, incoming: SyncVersion): MergeResult {
  if (!local) return { merged: incoming, copy: null, differsFromServer: false };
  const [winner, loser] = outranks(local, incoming) ? [local, incoming] : [incoming, local];
  const editHistory = [...new Set([...incoming.editHistory, ...local.editHistory])];
  return {
    merged: { ...winner, editHistory },
    copy: createCopy(loser, winner),
    differsFromServer: winner.editId !== incoming.editId || editHistory.length > new Set(incoming.editHistory).size,
  };
}
