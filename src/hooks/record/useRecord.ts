import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/common/useServices';
import type { RecordDetail } from '@/services/records/types';

/** The data is null when the record does not exist. */
export function useRecord(id: string): UseQueryResult<RecordDetail | null> {
  const { records } = useServices();
  return useQuery({
    queryKey: ['records', 'detail', id],
    queryFn: () => records.getRecord(id),
    meta: { invalidatedBy: ['recordsChanged', 'indexChanged'] },
  });
}
