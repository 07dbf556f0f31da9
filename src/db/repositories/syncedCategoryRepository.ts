import type { SqlExecutor } from '@/device/SqliteConnection';
import type { Category } from '@/services/records/types';

const RESTYLED_CATEGORY_IDS = `
  SELECT category.id FROM category JOIN synced_category AS synced ON synced.category_id = category.id
  WHERE category.name != synced.name OR category.color != synced.color`;

/** Stores the style that the server has. A category that has been deleted meanwhile is ignored. */
export async function upsertSyncedCategory(sql: SqlExecutor, { id, name, color }: Category): Promise<void> {
  await sql.run(
    'INSERT OR REPLACE INTO synced_category (category_id, name, color) SELECT id, ?, ? FROM category WHERE id = ?',
    [name, color, id],
  );
}

/** True when the category's spelling or color changed on this phone after its last exchange with the server. */
export async function isCategoryRestyled(sql: SqlExecutor, categoryId: string): Promise<boolean> {
  const rows = await sql.getRows(`SELECT 1 FROM (${RESTYLED_CATEGORY_IDS}) WHERE id = ?`, [categoryId]);
  return rows.length > 0;
}

export async function markRestyledRecordsPending(sql: SqlExecutor): Promise<void> {
  await sql.run(`
    UPDATE record_version SET sync_state = 'pending'
    WHERE record_id IN (SELECT id FROM record WHERE category_id IN (${RESTYLED_CATEGORY_IDS}))
      AND sync_state = 'synced'`);
}

/** Deletes the category unless a record or a draft is filed in it. */
export async function deleteCategoryIfUnused(sql: SqlExecutor, categoryId: string): Promise<void> {
  await sql.run(
    `DELETE FROM category WHERE id = ?
       AND NOT EXISTS (SELECT 1 FROM record WHERE category_id = category.id)
       AND NOT EXISTS (SELECT 1 FROM draft WHERE content ->> 'categoryId' = category.id)`,
    [categoryId],
  );
}
