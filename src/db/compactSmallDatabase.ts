import type { Database } from './Database';

/** About 900 five-page records. Rewriting more would block the database noticeably, and VACUUM copies it to memory. */
const MAX_COMPACTED_BYTE_COUNT = 32 * 1024 * 1024;

/**
 * Rewrites the database, unless it is large. When SQLite rebalances a page it can leave a copy of a moved row in the
 * page's free space. `secure_delete` does not erase that copy when the row is deleted later; only a rewrite does.
 */
export async function compactSmallDatabase(database: Database): Promise<void> {
  const [row] = await database.getRows<{ byteCount: number }>(
    'SELECT (page_count - freelist_count) * page_size AS byteCount FROM pragma_page_count, pragma_freelist_count, pragma_page_size',
  );
  if (row && row.byteCount <= MAX_COMPACTED_BYTE_COUNT) await database.executeScript('VACUUM');
}
