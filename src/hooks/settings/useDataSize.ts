import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/common/useServices';
import type { DataSize } from '@/services/settings/settingsService';

export function useDataSize(): UseQueryResult<DataSize> {
  const { settings } = useServices();
  return useQuery({
    queryKey: ['settings', 'dataSize'],
    queryFn: () => settings.getDataSize(),
    meta: { invalidatedBy: ['recordsChanged', 'foreground'] },
  });
}
