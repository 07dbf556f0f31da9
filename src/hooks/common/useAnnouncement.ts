import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsLocked } from '@/hooks/lock/useIsLocked';

/**
 * Has the screen reader speak each new `message`; live regions do this on Android only.
 * Nothing is spoken while the app is locked, and unlocking does not repeat a message.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const isLocked = useIsLocked();
  // Not `useEffectEvent`: inside a `memo` component, React 19.2 keeps the callback of the first render.
  const previousMessage = useRef<typeof message>(null);
  useEffect(() => {
    if (message && message !== previousMessage.current && !isLocked)
      AccessibilityInfo.announceForAccessibility(message);
    previousMessage.current = message;
  }, [isLocked, message]);
}
