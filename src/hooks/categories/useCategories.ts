import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CategoryWithCount } from '@/db/repositories/categoryRepository';
import { useServices } from '@/hooks/common/useServices';

export function useCategories(): UseQueryResult<CategoryWithCount[]> {
  const { categories } = useServices();
  return useQuery({
    queryKey: ['categories'],
    queryFn: () => categories.listCategories(),
    meta: { invalidatedBy: ['categoriesChanged', 'recordsChanged'] },
  });
}
