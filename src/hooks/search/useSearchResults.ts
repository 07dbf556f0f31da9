import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { usePageRequests } from '@/hooks/common/usePageRequests';
import { useServices } from '@/hooks/common/useServices';
import type { SearchCursor, SearchHit } from '@/services/search/types';

export interface SearchResults {
  /** The query that `hits` answer. It trails the typed one until that has its results. */
  query: string;
  hits: SearchHit[];
  exactHitCount: number;
  hasMoreExactHits: boolean;
}

interface SearchResultsState {
  /** Undefined until the first query has been answered. */
  results: SearchResults | undefined;
  error: Error | null;
  requestNextPage(): void;
  retry(): void;
}

export function useSearchResults(query: string): SearchResultsState {
  const { search } = useServices();
  const pagedQuery = useInfiniteQuery({
    queryKey: ['search', 'results', query],
    queryFn: async ({ pageParam }) => ({ ...(await search.searchRecords(query, pageParam)), query }),
    initialPageParam: null as SearchCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    meta: { invalidatedBy: ['recordsChanged', 'indexChanged'] },
  });
  const { data, error, refetch } = pagedQuery;

  const results = useMemo(() => {
    const lastPage = data?.pages.at(-1);
    if (!data || !lastPage) return undefined;
    const hits = data.pages.flatMap((page) => page.hits);
    return {
      query: lastPage.query,
      hits,
      exactHitCount: hits.filter((hit) => !hit.isCloseMatch).length,
      hasMoreExactHits: lastPage.hasMoreExactHits,
    };
  }, [data]);

  return { results, error, requestNextPage: usePageRequests(pagedQuery, query), retry: () => void refetch() };
}
