import type { SqlExecutor } from '@/device/SqliteConnection';

/** Replaces an earlier version of the same record, and moves the record to the end of the queue. */
export async function upsertIncomingVersion(sql: SqlExecutor, version: { id: string }): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO incoming_version (record_id, version) VALUES (?, ?)', [
    version.id,
    JSON.stringify(version),
  ]);
}

export async function selectIncomingRecordIds(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.getRows<{ id: string }>('SELECT record_id AS id FROM incoming_version ORDER BY sequence');
  return rows.map((row) => row.id);
}

/** Returns the unvalidated JSON value, or null when the record has no queued version. */
export async function selectIncomingVersion(sql: SqlExecutor, recordId: string): Promise<unknown> {
  const [row] = await sql.getRows<{ version: string }>('SELECT version FROM incoming_version WHERE record_id = ?', [
    recordId,
  ]);
  return row ? JSON.parse(row.version) : null;
}

export async function deleteIncomingVersion(sql: SqlExecutor, recordId: string): Promise<void> {
  await sql.run('DELETE FROM incoming_version WHERE record_id = ?', [recordId]);
}

export async function deleteAllIncomingVersions(sql: SqlExecutor): Promise<void> {
  await sql.run('DELETE FROM incoming_version');
}
