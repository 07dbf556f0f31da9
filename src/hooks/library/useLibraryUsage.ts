import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/common/useServices';
import type { LibraryUsage } from '@/services/records/libraryService';

export function useLibraryUsage(): UseQueryResult<LibraryUsage> {
  const { library } = useServices();
  return useQuery({
    queryKey: ['library', 'usage'],
    queryFn: () => library.getUsage(),
    meta: { invalidatedBy: ['recordsChanged', 'settingChanged'] },
  });
}
