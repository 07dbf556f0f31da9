import type { SqlExecutor } from '@/device/SqliteConnection';
import type { StoredDraft } from '@/services/drafts/types';

interface DraftRow extends Pick<StoredDraft, 'id' | 'origin' | 'updatedAt'> {
  content: string;
  base: string;
}

const SELECT_DRAFTS = 'SELECT id, origin, content, base, updated_at AS updatedAt FROM draft';

function parseDraftRow({ content, base, ...fields }: DraftRow): StoredDraft {
  return { ...fields, ...JSON.parse(content), base: JSON.parse(base) };
}

export async function selectDraft(sql: SqlExecutor, id: string): Promise<StoredDraft | null> {
  const [row] = await sql.getRows<DraftRow>(`${SELECT_DRAFTS} WHERE id = ?`, [id]);
  return row ? parseDraftRow(row) : null;
}

/** Returns the most recently used draft first. */
export async function selectDrafts(sql: SqlExecutor): Promise<StoredDraft[]> {
  const rows = await sql.getRows<DraftRow>(`${SELECT_DRAFTS} ORDER BY updated_at DESC, rowid DESC`);
  return rows.map(parseDraftRow);
}

export async function upsertDraft(sql: SqlExecutor, draft: StoredDraft): Promise<void> {
  const { id, origin, base, updatedAt, ...content } = draft;
  await deleteDraftRow(sql, id);
  await sql.run('INSERT INTO draft (id, origin, content, base, updated_at) VALUES (?, ?, ?, ?, ?)', [
    id,
    origin,
    JSON.stringify(content),
    JSON.stringify(base),
    updatedAt,
  ]);
  await sql.run('INSERT INTO draft_part (draft_id, part_id) SELECT ?, value FROM json_each(?)', [
    id,
    JSON.stringify(content.parts.map((part) => part.id)),
  ]);
}

export async function deleteDraftRow(sql: SqlExecutor, id: string): Promise<void> {
  await sql.run('DELETE FROM draft WHERE id = ?', [id]);
}
