import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useId, useMemo } from 'react';
import { reorderItems } from 'react-native-reorderable-list';

import { showErrorToast } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import type { Draft, DraftFields } from '@/services/drafts/types';
import { logError } from '@/utils/logError';

import { fetchDraft } from './useOpenedDraft';

export type DraftPart = Draft['parts'][number];

export interface LiveDraft {
  draft: Draft;
  updateFields(fields: Partial<DraftFields>): void;
  movePart(sourceIndex: number, targetIndex: number): void;
  removePart(partId: string): void;
}

/** Follows the stored draft and writes each change through at once, so that a kill loses nothing. */
export function useDraft(openedDraft: Draft): LiveDraft {
  const { drafts } = useServices();
  const client = useQueryClient();
  const { id } = openedDraft;
  const editorId = useId();
  const queryKey = useMemo(() => ['drafts', 'live', editorId, id], [editorId, id]);

  // Once the draft is saved or discarded the fetch rejects, and the closing screen keeps showing the last data.
  const { data: draft } = useQuery({
    queryKey,
    queryFn: () => fetchDraft(drafts, id),
    initialData: openedDraft,
    meta: { invalidatedBy: ['draftsChanged'] },
  });

  useEffect(() => {
    return () => void drafts.closeDraft(openedDraft).catch((error) => logError('Closing a draft', error));
  }, [drafts, openedDraft]);

  const { mutate: write } = useMutation({
    mutationFn: (operation: () => Promise<void>) => operation(),
    onError(error) {
      showErrorToast(error);
      return client.invalidateQueries({ queryKey });
    },
  });

  const movePart = useCallback(
    (sourceIndex: number, targetIndex: number) => {
      const current = client.getQueryData<Draft>(queryKey);
      const part = current?.parts[sourceIndex];
      if (!part) return;
      // The list expects the new order as soon as a row is dropped.
      client.setQueryData(queryKey, { ...current, parts: reorderItems(current.parts, sourceIndex, targetIndex) });
      write(() => drafts.movePart(id, part.id, targetIndex));
    },
    [client, drafts, id, queryKey, write],
  );

  return {
    draft,
    movePart,
    removePart: useCallback((partId) => write(() => drafts.removePart(id, partId)), [drafts, id, write]),
    updateFields: (fields) => write(() => drafts.updateFields(id, fields)),
  };
}
