import type { SqlExecutor } from '@/device/SqliteConnection';
import type { PageText } from '@/services/records/types';

export async function selectPageText(sql: SqlExecutor, partId: string, page: number): Promise<PageText | null> {
  const [row] = await sql.getRows<{ text: string; wordBoxes: string | null }>(
    'SELECT text, word_boxes AS wordBoxes FROM page_text WHERE part_id = ? AND page = ?',
    [partId, page],
  );
  return row ? { page, text: row.text, wordBoxes: row.wordBoxes === null ? null : JSON.parse(row.wordBoxes) } : null;
}

export async function insertPageText(
  sql: SqlExecutor,
  partId: string,
  { page, text, wordBoxes }: PageText,
): Promise<void> {
  await sql.run('INSERT INTO page_text (part_id, page, text, word_boxes) VALUES (?, ?, ?, ?)', [
    partId,
    page,
    text,
    wordBoxes && JSON.stringify(wordBoxes),
  ]);
}

export async function deletePageTexts(sql: SqlExecutor, partId: string): Promise<void> {
  await sql.run('DELETE FROM page_text WHERE part_id = ?', [partId]);
}
