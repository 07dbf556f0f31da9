import type { SqlExecutor } from '@/device/SqliteConnection';
import type { SharedCopy } from '@/services/watermark/types';

type SharedCopyRow = Omit<SharedCopy, 'options' | 'pages'> & { options: string; pages: string };

/** Bounds the cost of finding recent purposes, however long the history is. */
const RECENT_COPY_COUNT = 100;

/** Newest first. */
export async function selectSharedCopiesOfRecord(sql: SqlExecutor, recordId: string): Promise<SharedCopy[]> {
  const rows = await sql.getRows<SharedCopyRow>(
    `SELECT id, record_id AS recordId, created_at AS createdAt, purpose, options, pages
     FROM shared_copy WHERE record_id = ? ORDER BY created_at DESC, rowid DESC`,
    [recordId],
  );
  return rows.map((row) => ({ ...row, options: JSON.parse(row.options), pages: JSON.parse(row.pages) }));
}

/** Distinct, newest first. */
export async function selectRecentPurposes(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.getRows<{ purpose: string }>(
    'SELECT purpose FROM shared_copy ORDER BY created_at DESC, rowid DESC LIMIT ?',
    [RECENT_COPY_COUNT],
  );
  return [...new Set(rows.map((row) => row.purpose))];
}

export async function insertSharedCopy(sql: SqlExecutor, copy: SharedCopy): Promise<void> {
  await sql.run(
    'INSERT INTO shared_copy (id, record_id, created_at, purpose, options, pages) VALUES (?, ?, ?, ?, ?, ?)',
    [copy.id, copy.recordId, copy.createdAt, copy.purpose, JSON.stringify(copy.options), JSON.stringify(copy.pages)],
  );
}

/** Deletes the other entries with the same record, purpose, options and pages that were created from `startTime` on. */
export async function deleteDuplicatesOfSharedCopy(sql: SqlExecutor, id: string, startTime: number): Promise<void> {
  await sql.run(
    `DELETE FROM shared_copy WHERE id != ? AND created_at >= ?
     AND (record_id, purpose, options, pages) = (SELECT record_id, purpose, options, pages FROM shared_copy WHERE id = ?)`,
    [id, startTime, id],
  );
}

export async function deleteSharedCopy(sql: SqlExecutor, id: string): Promise<void> {
  await sql.run('DELETE FROM shared_copy WHERE id = ?', [id]);
}
