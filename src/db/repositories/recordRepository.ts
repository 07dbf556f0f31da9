import type { SqlExecutor } from '@/device/SqliteConnection';
import type { RecordFields } from '@/services/records/types';

export interface RecordRow {
  id: string;
  title: string;
  category: string | null;
  archived: number;
  isConflictCopy: number;
  createdAt: number;
}

export const RECORD_COLUMNS = `
  record.id, record.title, record.archived, record.is_conflict_copy AS isConflictCopy, record.created_at AS createdAt,
  (SELECT json_object('id', id, 'name', name, 'color', color) FROM category WHERE id = record.category_id) AS category`;

export function parseRecordRow(row: RecordRow): Omit<RecordFields, 'note'> {
  return {
    id: row.id,
    title: row.title,
    category: row.category === null ? null : JSON.parse(row.category),
    archived: Boolean(row.archived),
    isConflictCopy: Boolean(row.isConflictCopy),
    createdAt: row.createdAt,
  };
}

export async function selectRecordFields(sql: SqlExecutor, id: string): Promise<RecordFields | null> {
  const [row] = await sql.getRows<RecordRow & { note: string }>(
    `SELECT ${RECORD_COLUMNS}, note FROM record WHERE id = ?`,
    [id],
  );
  return row ? { ...parseRecordRow(row), note: row.note } : null;
}

export async function selectRecordIdsInCategory(sql: SqlExecutor, categoryId: string): Promise<string[]> {
  const rows = await sql.getRows<{ id: string }>('SELECT id FROM record WHERE category_id = ?', [categoryId]);
  return rows.map((row) => row.id);
}

export async function countRecords(sql: SqlExecutor, archived: boolean): Promise<number> {
  const [row] = await sql.getRows<{ recordCount: number }>(
    'SELECT sum(record_count) AS recordCount FROM record_total WHERE archived = ?',
    [Number(archived)],
  );
  return row?.recordCount ?? 0;
}

export async function upsertRecordFields(sql: SqlExecutor, record: RecordFields): Promise<void> {
  await sql.run(
    `INSERT INTO record (id, title, note, category_id, archived, is_conflict_copy, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       title = excluded.title, note = excluded.note, category_id = excluded.category_id,
       archived = excluded.archived, is_conflict_copy = excluded.is_conflict_copy, created_at = excluded.created_at`,
    [
      record.id,
      record.title,
      record.note,
      record.category?.id ?? null,
      Number(record.archived),
      Number(record.isConflictCopy),
      record.createdAt,
    ],
  );
}

export async function deleteRecordRow(sql: SqlExecutor, id: string): Promise<void> {
  await sql.run('DELETE FROM record WHERE id = ?', [id]);
}
