import type { SqlExecutor } from '@/device/SqliteConnection';
import type { RecordVersion } from '@/services/records/types';

/** Also returns the version of a deleted record. */
export async function selectRecordVersion(sql: SqlExecutor, recordId: string): Promise<RecordVersion | null> {
  const [row] = await sql.getRows<Omit<RecordVersion, 'editHistory'> & { editHistory: string }>(
    `SELECT edit_id AS editId, edit_history AS editHistory, updated_at AS updatedAt, sync_state AS syncState
     FROM record_version WHERE record_id = ?`,
    [recordId],
  );
  return row ? { ...row, editHistory: JSON.parse(row.editHistory) } : null;
}

export async function upsertRecordVersion(sql: SqlExecutor, recordId: string, version: RecordVersion): Promise<void> {
  await sql.run(
    `INSERT INTO record_version (record_id, edit_id, edit_history, updated_at, sync_state) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (record_id) DO UPDATE SET
       edit_id = excluded.edit_id, edit_history = excluded.edit_history,
       updated_at = excluded.updated_at, sync_state = excluded.sync_state`,
    [recordId, version.editId, JSON.stringify(version.editHistory), version.updatedAt, version.syncState],
  );
}
