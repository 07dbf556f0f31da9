import type { SqlExecutor } from '@/device/SqliteConnection';
import type { PageText } from '@/services/records/types';

export interface PageTextRow extends Omit<PageText, 'wordBoxes'> {
  wordBoxes: string | null;
}

export function parsePageTextRow({ page, text, wordBoxes }: PageTextRow): PageText {
  return { page, text, wordBoxes: wordBoxes === null ? null : JSON.parse(wordBoxes) };
}

export async function selectPageText(sql: SqlExecutor, partId: string, page: number): Promise<PageText | null> {
  const [row] = await sql.getRows<PageTextRow>(
    'SELECT page, text, word_boxes AS wordBoxes FROM page_text WHERE part_id = ? AND page = ?',
    [partId, page],
  );
  return row ? parsePageTextRow(row) : null;
}

export function selectTextsOfPart(sql: SqlExecutor, partId: string): Promise<Omit<PageText, 'wordBoxes'>[]> {
  return sql.getRows('SELECT page, text FROM page_text WHERE part_id = ? ORDER BY page', [partId]);
}

export async function upsertPageText(
  sql: SqlExecutor,
  partId: string,
  { page, text, wordBoxes }: PageText,
): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO page_text (part_id, page, text, word_boxes) VALUES (?, ?, ?, ?)', [
    partId,
    page,
    text,
    wordBoxes && JSON.stringify(wordBoxes),
  ]);
}

export async function deletePageTexts(sql: SqlExecutor, partId: string): Promise<void> {
  await sql.run('DELETE FROM page_text WHERE part_id = ?', [partId]);
}
