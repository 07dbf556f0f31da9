import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True when the system's text size is too large for controls to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
