import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/hooks/common/useServices';
import type { LibraryCursor, LibraryFilter, RecordSummary } from '@/services/records/types';

interface LibraryRecords {
  /** Undefined until the first page has loaded. */
  records: RecordSummary[] | undefined;
  error: Error | null;
  requestNextPage(): void;
  retry(): void;
}

export function useLibraryRecords(filter: LibraryFilter): LibraryRecords {
  const { library } = useServices();
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['library', 'records', filter],
    queryFn: ({ pageParam }) => library.listRecords(filter, pageParam),
    initialPageParam: null as LibraryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { invalidatedBy: ['recordsChanged', 'indexChanged', 'foreground'] },
  });

  // A refetch and `fetchNextPage` cancel each other, and indexing refetches often, so a request waits for its turn.
  const pageCount = data?.pages.length ?? 0;
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const shouldFetchPage = pageCount < requestedPageCount && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (shouldFetchPage) void fetchNextPage();
  }, [shouldFetchPage, pageCount, fetchNextPage]);

  return {
    records: useMemo(() => data?.pages.flatMap((page) => page.records), [data]),
    error,
    requestNextPage: () => setRequestedPageCount(pageCount + 1),
    retry: () => void refetch(),
  };
}
