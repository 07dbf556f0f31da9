import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/common/useServices';
import type { PlainText } from '@/services/indexing/plainText';
import type { PartFile } from '@/services/records/types';

export function useTextPart(part: PartFile): UseQueryResult<PlainText> {
  const { indexing } = useServices();
  return useQuery({ queryKey: ['viewer', 'text', part.id], queryFn: () => indexing.readTextPart(part) });
}
