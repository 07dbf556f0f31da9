import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import { create } from 'zustand';

import { useAnnouncement } from './useAnnouncement';

const useOverlayCountStore = create<number>(() => 0);

/**
 * Returns whether an open sheet or dialog is shown: it is not while a notification or link has opened another screen
 * above its own. Announces a shown one, and counts it for `useBackgroundAccessibility`.
 */
export function useOverlay(isOpen: boolean, title: string): boolean {
  const isVisible = useIsFocused() && isOpen;
  useAnnouncement(isVisible ? title : null);
  useEffect(() => {
    if (!isVisible) return;
    useOverlayCountStore.setState((count) => count + 1);
    return () => useOverlayCountStore.setState((count) => count - 1);
  }, [isVisible]);
  return isVisible;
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
