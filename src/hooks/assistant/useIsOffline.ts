import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/device/AdaptersContext';

export function useIsOffline(): boolean {
  const { network } = useAdapters();
  const { data: isConnected, refetch } = useQuery({
    queryKey: ['connection'],
    queryFn: () => network.isConnected(),
    meta: { invalidatedBy: ['foreground'] },
  });
  useEffect(() => network.subscribeToConnection(() => void refetch()), [network, refetch]);
  return isConnected === false;
}
