import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/hooks/common/useIsLargeText';

const MIN_REGULAR_HEIGHT = 760;

/** True when the picture and pinned terms would push the plans out of view. */
export function useIsCompact(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT || isLargeText;
}
