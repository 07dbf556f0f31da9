import { useEffect, useState } from 'react';

import { useAdapters } from '@/device/AdaptersContext';

const TICK_INTERVAL_MS = 250;

/** Returns the seconds left of `durationSeconds` since `startTime`. Time spent in another app counts. */
export function useCountdown(startTime: number, durationSeconds: number): number {
  const { system } = useAdapters();
  const [elapsed, setElapsed] = useState({ startTime, seconds: 0 });
  const secondsLeft = Math.max(0, durationSeconds - (elapsed.startTime === startTime ? elapsed.seconds : 0));

  useEffect(() => {
    if (secondsLeft === 0) return;
    const timer = setInterval(() => {
      // The absolute value keeps a clock that was set back from extending the wait.
      const seconds = Math.floor(Math.abs(system.getTime() - startTime) / 1000);
      if (durationSeconds - seconds !== secondsLeft) setElapsed({ startTime, seconds });
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [durationSeconds, secondsLeft, startTime, system]);

  return secondsLeft;
}
