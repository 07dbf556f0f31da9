// The one path by which records are read and written, for local edits and sync alike.
// Every function runs inside its caller's transaction.
import {
  deletePartRow,
  insertPartIfAbsent,
  replacePartsOfRecord,
  selectPartsOfRecord,
  selectUnreferencedPartIds,
} from '@/db/repositories/partRepository';
import { deleteRecordRow, selectRecordFields, upsertRecordFields } from '@/db/repositories/recordRepository';
import { selectRecordVersion, upsertRecordVersion } from '@/db/repositories/recordVersionRepository';
import { replaceRemindersOfRecord, selectRemindersOfRecord } from '@/db/repositories/reminderRepository';
import { readSetting } from '@/db/repositories/settingRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';
import type { System } from '@/device/System';

import { enqueuePart } from '../indexing/enqueuePart';
import { getNextDueDate } from '../reminders/recurrence';
import { addRecordToSearchIndex, removePartText, removeRecordFromSearchIndex } from '../search/searchIndex';
import { ServiceError } from '../ServiceError';
import { syncEnabledSetting } from '../sync/syncSettings';
import type { PartFile, RecordContent, RecordVersion, StoredPart } from './types';

export const MAX_PART_COUNT = 200;
export const MAX_REMINDER_COUNT = 100;

export async function readRecord(sql: SqlExecutor, id: string): Promise<RecordContent<StoredPart> | null> {
  const fields = await selectRecordFields(sql, id);
  return (
    fields && {
      ...fields,
      parts: await selectPartsOfRecord(sql, id),
      reminders: await selectRemindersOfRecord(sql, id),
    }
  );
}

/** Returns the version for a save or deletion made on this phone. */
export async function createNextVersion(sql: SqlExecutor, system: System, recordId: string): Promise<RecordVersion> {
  const previous = await selectRecordVersion(sql, recordId);
  const editId = system.createUuid();
  return {
    editId,
    editHistory: [...(previous?.editHistory ?? []), editId],
    updatedAt: Math.max(system.getTime(), (previous?.updatedAt ?? 0) + 1),
    syncState: (await readSetting(sql, syncEnabledSetting)) ? 'pending' : 'local',
  };
}

/**
 * Creates or replaces a record. Its category and the files of its parts must exist.
 * Returns the parts that nothing references any more; pass them to `purgeDeletedContent` after the commit.
 */
export async function writeRecord(
  sql: SqlExecutor,
  record: RecordContent,
  version: RecordVersion,
): Promise<PartFile[]> {
  if (record.parts.length > MAX_PART_COUNT) throw new ServiceError('tooManyParts');
  if (record.reminders.length > MAX_REMINDER_COUNT) throw new ServiceError('tooManyReminders');
  const previousParts = await selectPartsOfRecord(sql, record.id);
  await upsertRecordFields(sql, record);
  await upsertRecordVersion(sql, record.id, version);
  for (const part of record.parts) {
    const indexState = part.kind === 'image' || part.kind === 'pdf' ? 'pending' : 'notApplicable';
    if (await insertPartIfAbsent(sql, part, indexState)) await enqueuePart(sql, part);
  }
  await replacePartsOfRecord(
    sql,
    record.id,
    record.parts.map((part) => part.id),
  );
  await replaceRemindersOfRecord(
    sql,
    record.id,
    record.reminders.map((reminder) => ({ ...reminder, nextDueDate: getNextDueDate(reminder) })),
  );
  await addRecordToSearchIndex(sql, record.id);
  return releaseParts(sql, previousParts);
}

/** Replaces a record with a tombstone. Returns the released parts, as `writeRecord` does. */
export async function writeTombstone(sql: SqlExecutor, recordId: string, version: RecordVersion): Promise<PartFile[]> {
  const parts = await selectPartsOfRecord(sql, recordId);
  await removeRecordFromSearchIndex(sql, recordId);
  await deleteRecordRow(sql, recordId);
  await upsertRecordVersion(sql, recordId, version);
  return releaseParts(sql, parts);
}

/** Deletes the rows and text of those `parts` that no record or draft references, and returns them. */
export async function releaseParts(sql: SqlExecutor, parts: PartFile[]): Promise<PartFile[]> {
  const unreferencedIds = await selectUnreferencedPartIds(
    sql,
    parts.map((part) => part.id),
  );
  for (const id of unreferencedIds) {
    await removePartText(sql, id);
    await deletePartRow(sql, id);
  }
  return parts.filter((part) => unreferencedIds.has(part.id));
}
