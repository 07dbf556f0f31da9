import { QueryClient } from '@tanstack/react-query';

import type { ServiceContext, ServiceEvents } from '@/services/ServiceContext';

/** `foreground` covers what can change while the app is away: the date, permissions and free space. */
type InvalidationCause = keyof ServiceEvents | 'foreground';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { invalidatedBy: InvalidationCause[] };
  }
}

/** Queries read the local database: they need no connection, and stay fresh until an event says otherwise. */
export function createLocalQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches each query whose `meta.invalidatedBy` names an event. Returns a function that unsubscribes. */
export function subscribeToInvalidation(client: QueryClient, { adapters, events }: ServiceContext): () => void {
  async function invalidateAffected(cause: InvalidationCause): Promise<void> {
    const predicate = (query: { meta?: { invalidatedBy: InvalidationCause[] } }) =>
      query.meta?.invalidatedBy.includes(cause) ?? false;
    // A first fetch that is under way is not restarted by invalidation, and would keep data from before the change.
    await client.cancelQueries({ predicate: (query) => predicate(query) && query.state.data === undefined });
    await client.invalidateQueries({ predicate });
  }

  const handleEvent = (cause: InvalidationCause) => void invalidateAffected(cause);
  events.on('*', handleEvent);
  const unsubscribeFromAppState = adapters.system.subscribeToAppState((state) => {
    if (state === 'active') handleEvent('foreground');
  });
  return () => {
    events.off('*', handleEvent);
    unsubscribeFromAppState();
  };
}
