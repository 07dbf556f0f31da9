import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { showErrorToast } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import type { Exchange } from '@/services/assistant/types';

export interface Chat {
  /** Newest first. Undefined until loaded. */
  exchanges: Exchange[] | undefined;
  error: Error | null;
  reloadChat(): void;
  loadOlderExchanges(): void;
  retryExchange(id: number): void;
}

/** Reads only while the tab is focused, because each keystroke in the editor changes a draft. */
export function useChat(): Chat {
  const { assistant } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['assistant', 'exchanges'],
    queryFn: ({ pageParam }) => assistant.listExchanges(pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.exchanges),
    enabled: useIsFocused(),
    meta: { invalidatedBy: ['chatChanged', 'draftsChanged', 'recordsChanged'] },
  });
  const retry = useMutation({ mutationFn: (id: number) => assistant.retryExchange(id), onError: showErrorToast });

  return {
    exchanges: query.data,
    error: query.error,
    reloadChat: () => void query.refetch(),
    loadOlderExchanges: () => void (query.hasNextPage && !query.isFetching && query.fetchNextPage()),
    retryExchange: retry.mutate,
  };
}
