import { use, useEffect, useState } from 'react';

import { useAdapters } from '@/device/AdaptersContext';
import type { Services } from '@/services/openServices';
import { logError } from '@/utils/logError';

import { ServicesOpenerContext } from './ServicesOpenerContext';

type OpenState = { status: 'opening' } | { status: 'open'; services: Services } | { status: 'failed'; error: unknown };

/** Keeps the library open while the calling component is mounted. */
export function useOpenServices(): OpenState & { retry(): void } {
  const adapters = useAdapters();
  const openServices = use(ServicesOpenerContext);
  const [state, setState] = useState<OpenState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = openServices(adapters).catch((error: unknown) => {
      logError('Opening the library', error);
      setState({ status: 'failed', error });
    });
    void opening.then((services) => services && setState({ status: 'open', services }));
    return () => {
      opening.then((services) => services?.close()).catch((error) => logError('Closing the library', error));
    };
  }, [adapters, attemptCount, openServices]);

  return { ...state, retry: () => setAttemptCount(attemptCount + 1) };
}
