import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/common/useServices';
import type { PartFile } from '@/services/records/types';

export function useShareOriginal(): UseMutationResult<void, Error, PartFile> {
  const { records } = useServices();
  return useMutation({ mutationFn: (part: PartFile) => records.shareOriginal(part) });
}
