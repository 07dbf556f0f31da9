import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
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

/**
 * Returns the props that hide a view from screen readers while an overlay is open. `accessibilityViewIsModal` is not
 * enough: it exists only on iOS and hides only siblings, and an overlay has none inside its `Portal`.
 */
export function useBackgroundAccessibility(): ViewProps {
  const isCovered = useOverlayCountStore((count) => count > 0);
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
    // Otherwise each change would reparent the native children, which reloads a PDF view.
    collapsable: false,
  };
}
