import {
  deleteCategoryRow,
  getCategoryNameKey,
  selectCategories,
  selectCategory,
  selectCategoryByName,
  upsertCategory,
  type CategoryWithCount,
} from '@/db/repositories/categoryRepository';
import { selectRecordIdsInCategory } from '@/db/repositories/recordRepository';
import { upsertRecordVersion } from '@/db/repositories/recordVersionRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';
import type { System } from '@/device/System';
import { categoryFormSchema, type CategoryFormValues } from '@/forms/categoryForm';

import { createNextVersion } from '../records/recordStore';
import { CATEGORY_COLORS, type Category, type CategoryColor } from '../records/types';
import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';

export interface CategoryService {
  /** In order of creation. */
  listCategories(): Promise<CategoryWithCount[]>;
  /** Rejects with `categoryNameTaken`. */
  createCategory(values: CategoryFormValues): Promise<Category>;
  updateCategory(id: string, values: CategoryFormValues): Promise<void>;
  /** Its records stay, without a category. */
  deleteCategory(id: string): Promise<void>;
}

/** Returns the first color that the fewest of `categories` use. */
export function suggestCategoryColor(categories: Category[]): CategoryColor {
  const countUses = (color: CategoryColor) => categories.filter((category) => category.color === color).length;
  return CATEGORY_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}

export async function findOrCreateCategory(sql: SqlExecutor, system: System, name: string): Promise<Category> {
  const values = categoryFormSchema.parse({ name, color: suggestCategoryColor(await selectCategories(sql)) });
  return (await selectCategoryByName(sql, values.name)) ?? writeCategory(sql, system.createUuid(), values);
}

async function writeCategory(sql: SqlExecutor, id: string, values: CategoryFormValues): Promise<Category> {
  const category = { id, ...categoryFormSchema.parse(values) };
  const namesake = await selectCategoryByName(sql, category.name);
  if (namesake && namesake.id !== id) throw new ServiceError('categoryNameTaken', { name: namesake.name });
  await upsertCategory(sql, category);
  return category;
}

async function readNameKey(sql: SqlExecutor, id: string): Promise<string | null> {
  const category = await selectCategory(sql, id);
  return category && getCategoryNameKey(category.name);
}

export function createCategoryService({ adapters: { system }, database, events }: ServiceContext): CategoryService {
  /**
   * A category syncs as part of its records, so a new name or a deletion is an edit to each of them.
   * A new color is not: as an edit, it would turn another phone's real edit into a conflict.
   */
  async function changeCategory(id: string, write: (sql: SqlExecutor) => Promise<unknown>): Promise<void> {
    const recordIds = await database.runTransaction(async (sql) => {
      const memberIds = await selectRecordIdsInCategory(sql, id);
      const previousNameKey = await readNameKey(sql, id);
      await write(sql);
      if ((await readNameKey(sql, id)) === previousNameKey) return memberIds;
      for (const recordId of memberIds) {
        await upsertRecordVersion(sql, recordId, await createNextVersion(sql, system, recordId));
      }
      return memberIds;
    });
    events.emit('categoriesChanged');
    events.emit('recordsChanged', { recordIds, source: 'local' });
  }

  return {
    listCategories: () => selectCategories(database),

    async createCategory(values) {
      const category = await database.runTransaction((sql) => writeCategory(sql, system.createUuid(), values));
      events.emit('categoriesChanged');
      return category;
    },

    updateCategory: (id, values) => changeCategory(id, (sql) => writeCategory(sql, id, values)),
    deleteCategory: (id) => changeCategory(id, (sql) => deleteCategoryRow(sql, id)),
  };
}
