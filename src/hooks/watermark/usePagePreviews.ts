import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';

import { useServices } from '@/hooks/common/useServices';
import type { PagePreview, PagePreviews } from '@/services/watermark/pagePreviews';
import type { ImageFile, SourcePage } from '@/services/watermark/types';
import { logError } from '@/utils/logError';

export const PagePreviewsContext = createContext<PagePreviews | null>(null);

/** Returns the value for `PagePreviewsContext`, and removes its files when the caller unmounts. */
export function useCreatePagePreviews(): PagePreviews {
  const [previews] = useState(useServices().watermark.createPagePreviews);
  useEffect(() => () => void previews.clear().catch((error) => logError('Removing page previews', error)), [previews]);
  return previews;
}

function usePagePreviews(): PagePreviews {
  const previews = use(PagePreviewsContext);
  if (!previews) throw new Error('usePagePreviews requires a PagePreviewsContext provider.');
  return previews;
}

export function usePagePreview(source: SourcePage): UseQueryResult<PagePreview> {
  const previews = usePagePreviews();
  return useQuery({
    queryKey: ['watermark', 'preview', source.key],
    queryFn: ({ signal }) => previews.getPreview(source, signal),
    structuralSharing: false,
  });
}

export function useSourceThumbnail(source: SourcePage): UseQueryResult<ImageFile | null> {
  const previews = usePagePreviews();
  return useQuery({
    queryKey: ['watermark', 'thumbnail', source.key],
    queryFn: ({ signal }) => previews.getThumbnail(source, signal),
  });
}
