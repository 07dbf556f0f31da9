// Converts between stored records and the versions that travel. Every function runs inside its caller's transaction.
import type { SyncContent, SyncVersion } from '@/api/syncSchemas';
import { selectCategoryByName, upsertCategory } from '@/db/repositories/categoryRepository';
import { selectRecordVersion } from '@/db/repositories/recordVersionRepository';
import { isCategoryRestyled, upsertSyncedCategory } from '@/db/repositories/syncedCategoryRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';
import type { System } from '@/device/System';

import { getOriginalPath } from '../files/libraryFiles';
import { readRecord, writeRecord, writeTombstone } from '../records/recordStore';
import type { Category, PartFile, RecordContent, SyncState } from '../records/types';

export interface LocalVersion {
  version: SyncVersion;
  syncState: SyncState;
}

function toSyncContent(record: RecordContent): SyncContent {
  const { title, note, archived, createdAt, isConflictCopy, category, reminders } = record;
  const parts = record.parts.map(({ id, kind, filename, mime, sizeBytes, sha256 }) => {
    return { id, kind, filename, mime, sizeBytes, sha256 };
  });
  return { title, note, archived, createdAt, isConflictCopy, category, parts, reminders };
}

export async function readLocalVersion(sql: SqlExecutor, id: string): Promise<LocalVersion | null> {
  const stored = await selectRecordVersion(sql, id);
  if (!stored) return null;
  const { editId, editHistory, updatedAt, syncState } = stored;
  const record = await readRecord(sql, id);
  return { version: { id, editId, editHistory, updatedAt, content: record && toSyncContent(record) }, syncState };
}

/** Categories of the same name are one category, whatever ids other phones gave them. */
async function resolveCategory(sql: SqlExecutor, system: System, incoming: Category): Promise<Category> {
  const namesake = await selectCategoryByName(sql, incoming.name);
  if (namesake) return namesake;
  const category = { ...incoming, id: system.createUuid() };
  await upsertCategory(sql, category);
  await upsertSyncedCategory(sql, category);
  return category;
}

/** Takes over the server's spelling and color, unless this phone has yet to push its own. Returns true on a change. */
export async function adoptCategoryStyle(sql: SqlExecutor, { name, color }: Category): Promise<boolean> {
  const stored = await selectCategoryByName(sql, name);
  if (!stored || (await isCategoryRestyled(sql, stored.id))) return false;
  const category = { id: stored.id, name, color };
  await upsertCategory(sql, category);
  await upsertSyncedCategory(sql, category);
  return stored.name !== name || stored.color !== color;
}

/** The files of the version's parts must be in place. Returns the released parts, as `writeRecord` does. */
export async function writeLocalVersion(
  sql: SqlExecutor,
  system: System,
  { version: { id, content, ...versionFields }, syncState }: LocalVersion,
): Promise<PartFile[]> {
  const version = { ...versionFields, syncState };
  if (!content) return writeTombstone(sql, id, version);
  const category = content.category && (await resolveCategory(sql, system, content.category));
  const parts = content.parts.map((part) => {
    return { ...part, localPath: getOriginalPath(part), pageCount: null, thumbnailSize: null };
  });
  return writeRecord(sql, { ...content, id, category, parts }, version);
}
