import { use, useEffect, useState } from 'react';

import type { Adapters } from '@/device/Adapters';
import { useAdapters } from '@/device/AdaptersContext';
import type { Services } from '@/services/openServices';
import { logError } from '@/utils/logError';

import { ServicesOpenerContext } from './ServicesOpenerContext';

type OpenState = { status: 'opening' } | { status: 'open'; services: Services } | { status: 'failed'; error: unknown };

/**
 * Android recreates the activity without restarting JavaScript. A second instance must wait for the first to close,
 * or it would meet a locked database and delete the files of a running import.
 */
const closings = new WeakMap<Adapters, Promise<void>>();

/** Keeps the library open while the calling component is mounted. */
export function useOpenServices(): OpenState & { retry(): void } {
  const adapters = useAdapters();
  const openServices = use(ServicesOpenerContext);
  const [state, setState] = useState<OpenState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = Promise.resolve(closings.get(adapters))
      .then(() => openServices(adapters))
      .catch((error: unknown) => {
        logError('Opening the library', error);
        setState({ status: 'failed', error });
      });
    void opening.then((services) => services && setState({ status: 'open', services }));
    return () => {
      const closing = opening
        .then((services) => services?.close())
        .catch((error) => logError('Closing the library', error));
      closings.set(adapters, closing);
    };
  }, [adapters, attemptCount, openServices]);

  return { ...state, retry: () => setAttemptCount(attemptCount + 1) };
}
