import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { showToast } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { SharedCopy } from '@/services/watermark/types';

export function useSharedCopies(recordId: string): UseQueryResult<SharedCopy[]> {
  const { watermark } = useServices();
  return useQuery({
    queryKey: ['watermark', 'sharedCopies', recordId],
    queryFn: () => watermark.listSharedCopies(recordId),
    meta: { invalidatedBy: ['exportsChanged'] },
  });
}

export function useSharedCopyRemoval(): UseMutationResult<void, Error, string> {
  const { watermark } = useServices();
  return useMutation({
    mutationFn: (id: string) => watermark.removeSharedCopy(id),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}
