import { useCallback, useSyncExternalStore } from 'react';

import { useAdapters } from '@/device/AdaptersContext';
import { getLocalDate } from '@/utils/calendarDate';

const POLL_INTERVAL_MS = 60_000;

/** Returns the phone's calendar date, and follows it past midnight and into another time zone. */
export function useToday(): string {
  const { system } = useAdapters();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = system.subscribeToAppState(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [system],
  );
  return useSyncExternalStore(subscribe, () => getLocalDate(system.getTime()));
}
