import { useIsFocused } from 'expo-router';

import { useIsLocked } from '@/hooks/lock/useIsLocked';

/** True while the lock or another screen hides the player, which stays mounted beneath them. */
export function useIsPlaybackSuspended(): boolean {
  const isLocked = useIsLocked();
  const isFocused = useIsFocused();
  return isLocked || !isFocused;
}
