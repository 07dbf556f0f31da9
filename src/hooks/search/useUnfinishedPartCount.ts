import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/hooks/common/useServices';

/** The number of parts whose text is not searchable yet. */
export function useUnfinishedPartCount(): number {
  const { indexing } = useServices();
  const { data = 0 } = useQuery({
    queryKey: ['search', 'unfinishedPartCount'],
    queryFn: () => indexing.countUnfinishedParts(),
    enabled: useIsFocused(),
    meta: { invalidatedBy: ['recordsChanged', 'indexChanged'] },
  });
  return data;
}
