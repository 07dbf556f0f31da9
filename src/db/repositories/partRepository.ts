import type { SqlExecutor } from '@/device/SqliteConnection';
import type { IndexState, PartFile, PartPreview, StoredPart } from '@/services/records/types';

interface PartRow extends Omit<StoredPart, 'thumbnailSize' | 'hasText'> {
  width: number | null;
  height: number | null;
  hasText: number;
}

const PART_COLUMNS = `
  id, kind, filename, mime, size_bytes AS sizeBytes, sha256, local_path AS localPath, page_count AS pageCount,
  thumbnail_width AS width, thumbnail_height AS height,
  index_state AS indexState, index_error AS indexError, has_text AS hasText`;

function parsePartRow({ width, height, hasText, ...fields }: PartRow): StoredPart {
  return { ...fields, hasText: Boolean(hasText), thumbnailSize: width && height ? { width, height } : null };
}

export async function selectPart(sql: SqlExecutor, id: string): Promise<StoredPart | null> {
  const [row] = await sql.getRows<PartRow>(`SELECT ${PART_COLUMNS} FROM part WHERE id = ?`, [id]);
  return row ? parsePartRow(row) : null;
}

export async function selectPartsOfRecord(sql: SqlExecutor, recordId: string): Promise<StoredPart[]> {
  const rows = await sql.getRows<PartRow>(
    `SELECT ${PART_COLUMNS} FROM record_part JOIN part ON id = part_id WHERE record_id = ? ORDER BY position`,
    [recordId],
  );
  return rows.map(parsePartRow);
}

export function selectAllPartPaths(sql: SqlExecutor): Promise<Pick<PartFile, 'id' | 'localPath'>[]> {
  return sql.getRows('SELECT id, local_path AS localPath FROM part');
}

/** Returns false when a part with this id is already stored. */
export async function insertPartIfAbsent(sql: SqlExecutor, part: PartFile, indexState: IndexState): Promise<boolean> {
  const { changeCount } = await sql.run(
    `INSERT INTO part (id, kind, filename, mime, size_bytes, sha256, local_path, index_state)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
    [part.id, part.kind, part.filename, part.mime, part.sizeBytes, part.sha256, part.localPath, indexState],
  );
  if (changeCount > 0) await updatePartPreview(sql, part.id, part);
  return changeCount > 0;
}

export async function updatePartPreview(sql: SqlExecutor, id: string, preview: PartPreview): Promise<void> {
  await sql.run('UPDATE part SET page_count = ?, thumbnail_width = ?, thumbnail_height = ? WHERE id = ?', [
    preview.pageCount,
    preview.thumbnailSize?.width ?? null,
    preview.thumbnailSize?.height ?? null,
    id,
  ]);
}

export async function replacePartsOfRecord(sql: SqlExecutor, recordId: string, partIds: string[]): Promise<void> {
  await sql.run('DELETE FROM record_part WHERE record_id = ?', [recordId]);
  await sql.run('INSERT INTO record_part (record_id, position, part_id) SELECT ?, key, value FROM json_each(?)', [
    recordId,
    JSON.stringify(partIds),
  ]);
}

/** Returns those of `partIds` that neither a record nor a draft lists. */
export async function selectUnreferencedPartIds(sql: SqlExecutor, partIds: string[]): Promise<Set<string>> {
  const rows = await sql.getRows<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM record_part WHERE part_id = value)
       AND NOT EXISTS (SELECT 1 FROM draft_part WHERE part_id = value)`,
    [JSON.stringify(partIds)],
  );
  return new Set(rows.map((row) => row.value));
}

export async function deletePartRow(sql: SqlExecutor, id: string): Promise<void> {
  await sql.run('DELETE FROM part WHERE id = ?', [id]);
}
