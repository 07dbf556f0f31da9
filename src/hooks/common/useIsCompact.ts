import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

/** The window height, in dp, that each kind of layout needs. */
const MIN_WINDOW_HEIGHTS = { standard: 700, illustrated: 760 };

/** True on a small phone and at large text sizes, where illustrations and secondary controls are omitted. */
export function useIsCompact(layout: keyof typeof MIN_WINDOW_HEIGHTS = 'standard'): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().height < MIN_WINDOW_HEIGHTS[layout] || isLargeText;
}
