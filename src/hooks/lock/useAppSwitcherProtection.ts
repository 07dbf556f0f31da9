import { useEffect } from 'react';

import { useAdapters } from '@/device/AdaptersContext';
import { logError } from '@/utils/logError';

/** Runs at every mount of the root view, because the system forgets the protection with the window. */
export function useAppSwitcherProtection(isEnabled: boolean): void {
  const { authenticator } = useAdapters();
  useEffect(() => {
    authenticator
      .setAppSwitcherProtection(isEnabled)
      .catch((error: unknown) => logError('Setting the app switcher protection', error));
  }, [authenticator, isEnabled]);
}
