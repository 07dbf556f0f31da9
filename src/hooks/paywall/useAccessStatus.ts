import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/common/useServices';
import type { AccessStatus } from '@/services/billing/billingService';

export function useAccessStatus(): UseQueryResult<AccessStatus> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['billing', 'status'],
    queryFn: () => billing.getStatus(),
    meta: { invalidatedBy: ['recordsChanged', 'settingChanged'] },
  });
}
