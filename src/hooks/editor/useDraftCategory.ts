import { useCategories } from '@/hooks/categories/useCategories';
import { suggestCategoryColor } from '@/services/categories/categoryService';
import type { DraftFields } from '@/services/drafts/types';
import type { Category } from '@/services/records/types';

/** Has no `id` when it is a suggestion that Save will create. */
export type DraftCategory = Omit<Category, 'id'> & { id?: string };

export function useDraftCategory({ categoryId, newCategoryName }: DraftFields): {
  categories: Category[];
  selected: DraftCategory | null;
} {
  const { data: categories = [] } = useCategories();
  if (categoryId === null && newCategoryName !== null) {
    return { categories, selected: { name: newCategoryName, color: suggestCategoryColor(categories) } };
  }
  return { categories, selected: categories.find(({ id }) => id === categoryId) ?? null };
}
