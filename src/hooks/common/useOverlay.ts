import { useEffect } from 'react';
import { Platform, type ViewProps } from 'react-native';
import { create } from 'zustand';

import { useAnnouncement } from './useAnnouncement';

const useOverlayCountStore = create<number>(() => 0);

/** Announces an open sheet or dialog, and counts it for `useBackgroundAccessibility`. */
export function useOverlay(isVisible: boolean, title: string): void {
  useAnnouncement(isVisible ? title : null);
  useEffect(() => {
    if (!isVisible) return;
    useOverlayCountStore.setState((count) => count + 1);
    return () => useOverlayCountStore.setState((count) => count - 1);
  }, [isVisible]);
}

/** Hides a view from TalkBack while an overlay is open. `aria-modal` does that only on iOS. */
export function useBackgroundAccessibility(): ViewProps['importantForAccessibility'] {
  const isCovered = useOverlayCountStore((count) => Platform.OS === 'android' && count > 0);
  return isCovered ? 'no-hide-descendants' : 'auto';
}
