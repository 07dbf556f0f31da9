import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePageRequests } from '@/hooks/common/usePageRequests';
import { useServices } from '@/hooks/common/useServices';
import type { ListedOccurrence } from '@/services/reminders/reminderService';

export interface Occurrences {
  /** Undefined until the first page has loaded. */
  occurrences: ListedOccurrence[] | undefined;
  error: Error | null;
  requestNextPage(): void;
  retry(): void;
}

/** Pages through the occurrences on `date`, or through the next occurrence of every reminder when it is omitted. */
export function useOccurrences(date?: string): Occurrences {
  const { reminders } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['reminders', 'occurrences', date],
    queryFn: ({ pageParam }) => (date ? reminders.listOnDate(date, pageParam) : reminders.listUpcoming(pageParam)),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    meta: { invalidatedBy: ['recordsChanged', 'indexChanged'] },
  });
  const { data, error, refetch } = query;
  return {
    occurrences: useMemo(() => data?.pages.flatMap((page) => page.occurrences), [data]),
    error,
    requestNextPage: usePageRequests(query, date),
    retry: () => void refetch(),
  };
}

export function useMonthMarks(month: string): UseQueryResult<Record<string, number>> {
  const { reminders } = useServices();
  return useQuery({
    queryKey: ['reminders', 'marks', month],
    queryFn: () => reminders.getMonthMarks(month),
    meta: { invalidatedBy: ['recordsChanged'] },
  });
}

export function useHasOpenReminders(): boolean {
  const { reminders } = useServices();
  const { data = false } = useQuery({
    queryKey: ['reminders', 'exist'],
    queryFn: () => reminders.hasOpenReminders(),
    meta: { invalidatedBy: ['recordsChanged'] },
  });
  return data;
}
