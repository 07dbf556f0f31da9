import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/hooks/common/useServices';
import type { DraftService } from '@/services/drafts/draftService';
import type { Draft } from '@/services/drafts/types';
import { ServiceError } from '@/services/ServiceError';

/** With neither id, the editor works on a new record. */
export type EditorParams = { recordId?: string; draftId?: string };

export async function fetchDraft(drafts: DraftService, id: string): Promise<Draft> {
  const draft = await drafts.getDraft(id);
  if (!draft) throw new ServiceError('draftNotFound');
  return draft;
}

/** Opens the draft once per mounted editor. The result is a snapshot; `useEditor` follows later changes. */
export function useOpenedDraft({ recordId, draftId }: EditorParams): UseQueryResult<Draft> {
  const { drafts } = useServices();
  return useQuery({
    queryKey: ['drafts', 'opened', useId(), recordId, draftId],
    queryFn() {
      if (draftId) return fetchDraft(drafts, draftId);
      return recordId ? drafts.openEditDraft(recordId) : drafts.openNewDraft();
    },
  });
}
