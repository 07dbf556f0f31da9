import { useCallback, useState } from 'react';

const MAX_RECENT_QUERY_COUNT = 8;

interface RecentQueries {
  /** Newest first. */
  recentQueries: string[];
  addRecentQuery(query: string): void;
  clearRecentQueries(): void;
}

/** Kept in memory only: a stored query would outlive the record that it quotes. */
export function useRecentQueries(): RecentQueries {
  const [recentQueries, setRecentQueries] = useState<string[]>([]);
  const addRecentQuery = useCallback((query: string) => {
    setRecentQueries((previous) => {
      const others = previous.filter((other) => other.toLowerCase() !== query.toLowerCase());
      return [query, ...others].slice(0, MAX_RECENT_QUERY_COUNT);
    });
  }, []);
  return { recentQueries, addRecentQuery, clearRecentQueries: () => setRecentQueries([]) };
}
