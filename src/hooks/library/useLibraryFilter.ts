import { useState } from 'react';

import { useCategories } from '@/hooks/categories/useCategories';
import type { Category, LibraryFilter } from '@/services/records/types';

const NO_FILTER: LibraryFilter = { type: 'all' };

interface LibraryFilterState {
  categories: Category[];
  filter: LibraryFilter;
  setFilter(filter: LibraryFilter): void;
}

/** The chosen filter, which falls back to All when its category is deleted. */
export function useLibraryFilter(): LibraryFilterState {
  const { data: categories = [] } = useCategories();
  const [filter, setFilter] = useState(NO_FILTER);
  const isDeleted = filter.type === 'category' && !categories.some(({ id }) => id === filter.categoryId);
  return { categories, filter: isDeleted ? NO_FILTER : filter, setFilter };
}
