// Keeps the search index in step with records and page text. Every function runs inside its caller's transaction.
import { deletePageTexts, insertPageText } from '@/db/repositories/pageTextRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';

import type { PageText } from '../records/types';

/** Call after a record's fields and part list have been written, whether it is new or changed. */
export async function addRecordToSearchIndex(_sql: SqlExecutor, _recordId: string): Promise<void> {}

/** Call before a record's row is deleted. The record may not exist. */
export async function removeRecordFromSearchIndex(_sql: SqlExecutor, _recordId: string): Promise<void> {}

/** Stores a page's text, replacing any that it had, and makes it searchable. */
export async function writePageText(sql: SqlExecutor, partId: string, pageText: PageText): Promise<void> {
  await sql.run('DELETE FROM page_text WHERE part_id = ? AND page = ?', [partId, pageText.page]);
  await insertPageText(sql, partId, pageText);
}

/** Removes a part's text and its index terms. */
export async function removePartText(sql: SqlExecutor, partId: string): Promise<void> {
  await deletePageTexts(sql, partId);
}
