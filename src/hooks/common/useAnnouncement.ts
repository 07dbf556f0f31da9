import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsLocked } from '@/hooks/lock/useIsLocked';

/**
 * Has the screen reader speak each new `message`; live regions do this on Android only.
 * Nothing is spoken while the app is locked, and unlocking does not repeat a message.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const isLocked = useIsLocked();
  const announce = useEffectEvent((text: string) => {
    if (!isLocked) AccessibilityInfo.announceForAccessibility(text);
  });
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
