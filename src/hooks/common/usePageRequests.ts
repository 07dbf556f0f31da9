import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns a function that asks for the next page of `query`. A refetch and `fetchNextPage` cancel each other,
 * and indexing refetches often, so a request waits for its turn. A change of `listKey` drops it.
 */
export function usePageRequests(query: UseInfiniteQueryResult<InfiniteData<unknown>>, listKey = ''): () => void {
  const { data, error, hasNextPage, isFetching, fetchNextPage } = query;
  const pageCount = data?.pages.length ?? 0;
  const [request, setRequest] = useState({ listKey, pageCount: 1 });
  const isRequested = request.listKey === listKey && pageCount < request.pageCount;
  const shouldFetchPage = isRequested && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (shouldFetchPage) void fetchNextPage();
  }, [shouldFetchPage, pageCount, fetchNextPage]);
  return () => setRequest({ listKey, pageCount: pageCount + 1 });
}
