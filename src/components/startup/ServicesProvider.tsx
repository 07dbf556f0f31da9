import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { createLocalQueryClient, subscribeToInvalidation } from '@/hooks/common/queryInvalidation';
import { ServicesContext } from '@/hooks/common/useServices';
import type { Services } from '@/services/openServices';

/** Provides the open library, and starts its background work after the first screen has mounted. */
export function ServicesProvider({ services, children }: PropsWithChildren<{ services: Services }>): ReactElement {
  const [queryClient] = useState(createLocalQueryClient);

  useEffect(() => {
    const unsubscribe = subscribeToInvalidation(queryClient, services.context);
    void services.start();
    return unsubscribe;
  }, [queryClient, services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
