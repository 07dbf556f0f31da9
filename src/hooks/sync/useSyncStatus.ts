import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/common/useServices';
import type { SyncStatus } from '@/services/sync/syncStatus';

export function useSyncStatus(): UseQueryResult<SyncStatus> {
  const { sync } = useServices();
  return useQuery({
    queryKey: ['syncStatus'],
    queryFn: () => sync.getStatus(),
    meta: { invalidatedBy: ['syncStatusChanged', 'recordsChanged', 'foreground'] },
  });
}
