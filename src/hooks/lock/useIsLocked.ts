import { createContext, use } from 'react';

export const IsLockedContext = createContext(false);

/** True while the lock screen hides the calling component, which stays mounted. */
export function useIsLocked(): boolean {
  return use(IsLockedContext);
}
