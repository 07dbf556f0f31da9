import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/hooks/common/useServices';
import type { Draft } from '@/services/drafts/types';

/** The drafts with unsaved changes. They are read only while the screen is focused, not on each keystroke in the editor. */
export function useKeptDrafts(): Draft[] {
  const { drafts } = useServices();
  const { data = [] } = useQuery({
    queryKey: ['drafts', 'kept'],
    queryFn: () => drafts.listKeptDrafts(),
    enabled: useIsFocused(),
    meta: { invalidatedBy: ['draftsChanged'] },
  });
  return data;
}
