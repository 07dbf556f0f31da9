import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePageRequests } from '@/hooks/common/usePageRequests';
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
  const query = useInfiniteQuery({
    queryKey: ['library', 'records', filter],
    queryFn: ({ pageParam }) => library.listRecords(filter, pageParam),
    initialPageParam: null as LibraryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { invalidatedBy: ['recordsChanged', 'indexChanged', 'foreground'] },
  });
  const { data, error, refetch } = query;

  return {
    records: useMemo(() => data?.pages.flatMap((page) => page.records), [data]),
    error,
    requestNextPage: usePageRequests(query),
    retry: () => void refetch(),
  };
}
