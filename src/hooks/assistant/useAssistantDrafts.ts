import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/hooks/common/useServices';
import type { Draft } from '@/services/drafts/types';

export function useComposerDraft(): UseQueryResult<Draft> {
  const { assistant } = useServices();
  return useQuery({
    queryKey: ['assistant', 'composerDraft'],
    queryFn: () => assistant.openComposerDraft(),
    enabled: useIsFocused(),
    meta: { invalidatedBy: ['chatChanged', 'draftsChanged'] },
  });
}

export function useUnsavedDrafts(): Draft[] {
  const { assistant } = useServices();
  const { data = [] } = useQuery({
    queryKey: ['assistant', 'unsavedDrafts'],
    queryFn: () => assistant.listUnsavedDrafts(),
    enabled: useIsFocused(),
    meta: { invalidatedBy: ['draftsChanged'] },
  });
  return data;
}
