import type { SqlExecutor } from '@/device/SqliteConnection';
import type { SyncState } from '@/services/records/types';

// SQLite uses the partial index record_version_unsynced only for a query that repeats this exact condition.
const IS_UNSYNCED = `sync_state != 'synced'`;

/** Includes tombstones. The oldest change comes first. */
export async function selectUnsyncedRecordIds(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.getRows<{ id: string }>(
    `SELECT record_id AS id FROM record_version WHERE ${IS_UNSYNCED} ORDER BY updated_at`,
  );
  return rows.map((row) => row.id);
}

/** Returns those of `recordIds` that exist, as a record or a tombstone, and are not synced. */
export async function filterUnsyncedRecordIds(sql: SqlExecutor, recordIds: string[]): Promise<string[]> {
  const rows = await sql.getRows<{ id: string }>(
    `SELECT record_id AS id FROM json_each(?) CROSS JOIN record_version ON record_id = value WHERE ${IS_UNSYNCED}`,
    [JSON.stringify(recordIds)],
  );
  return rows.map((row) => row.id);
}

export async function countUnsyncedRecords(sql: SqlExecutor): Promise<number> {
  const [row] = await sql.getRows<{ recordCount: number }>(
    `SELECT count(*) AS recordCount FROM record_version WHERE ${IS_UNSYNCED}`,
  );
  return row?.recordCount ?? 0;
}

/** Changes nothing when the record has been edited since `editId`. */
export async function updateSyncState(
  sql: SqlExecutor,
  { id, editId }: { id: string; editId: string },
  syncState: SyncState,
): Promise<void> {
  await sql.run('UPDATE record_version SET sync_state = ? WHERE record_id = ? AND edit_id = ?', [
    syncState,
    id,
    editId,
  ]);
}

export async function updateUnsyncedStates(sql: SqlExecutor, syncState: SyncState): Promise<void> {
  await sql.run(`UPDATE record_version SET sync_state = ? WHERE ${IS_UNSYNCED} AND sync_state != ?`, [
    syncState,
    syncState,
  ]);
}

export async function updateAllSyncStates(sql: SqlExecutor, syncState: SyncState): Promise<void> {
  await sql.run('UPDATE record_version SET sync_state = ?', [syncState]);
}

export async function selectRecordIdsWithPart(sql: SqlExecutor, partId: string): Promise<string[]> {
  const rows = await sql.getRows<{ id: string }>('SELECT record_id AS id FROM record_part WHERE part_id = ?', [partId]);
  return rows.map((row) => row.id);
}
