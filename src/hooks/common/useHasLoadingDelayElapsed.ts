import { useEffect, useState } from 'react';

const LOADING_DELAY_MS = 200;

/** Turns true 200 ms after mounting. Most work finishes sooner, and an indicator would only flicker. */
export function useHasLoadingDelayElapsed(): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), LOADING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasElapsed;
}
