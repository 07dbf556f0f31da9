import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/common/useServices';
import { renderPageThumbnail } from '@/services/imaging/viewerImages';
import type { Part, Thumbnail } from '@/services/records/types';

/** Null while the page renders, and when it cannot be rendered: the strip then shows its number. */
export function usePageThumbnail(part: Part, page: number): Thumbnail | null {
  const { context } = useServices();
  const { data } = useQuery({
    queryKey: ['viewer', 'pageThumbnail', part.id, page],
    queryFn: ({ signal }) => renderPageThumbnail(context, part, page, signal),
    enabled: page > 1 && part.pageCount !== null,
  });
  return page === 1 ? part.thumbnail : (data ?? null);
}
