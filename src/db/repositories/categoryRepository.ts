import type { SqlExecutor } from '@/device/SqliteConnection';
import type { Category } from '@/services/records/types';

export interface CategoryWithCount extends Category {
  /** Includes archived records. */
  recordCount: number;
}

/** SQLite's NOCASE covers only ASCII. The upper-case step equates ß with ss. */
export function getCategoryNameKey(name: string): string {
  return name.toLowerCase().toUpperCase().toLowerCase().normalize('NFC');
}

export function selectCategories(sql: SqlExecutor): Promise<CategoryWithCount[]> {
  return sql.getRows(`
    SELECT id, name, color,
      (SELECT coalesce(sum(record_count), 0) FROM record_total WHERE category_id = category.id) AS recordCount
    FROM category ORDER BY rowid`);
}

export async function selectCategory(sql: SqlExecutor, id: string): Promise<Category | null> {
  const [category] = await sql.getRows<Category>('SELECT id, name, color FROM category WHERE id = ?', [id]);
  return category ?? null;
}

export async function selectCategoryByName(sql: SqlExecutor, name: string): Promise<Category | null> {
  const [category] = await sql.getRows<Category>('SELECT id, name, color FROM category WHERE name_key = ?', [
    getCategoryNameKey(name),
  ]);
  return category ?? null;
}

export async function upsertCategory(sql: SqlExecutor, { id, name, color }: Category): Promise<void> {
  await sql.run(
    `INSERT INTO category (id, name, name_key, color) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, name_key = excluded.name_key, color = excluded.color`,
    [id, name, getCategoryNameKey(name), color],
  );
}

export async function deleteCategoryRow(sql: SqlExecutor, id: string): Promise<void> {
  await sql.run('DELETE FROM category WHERE id = ?', [id]);
}
