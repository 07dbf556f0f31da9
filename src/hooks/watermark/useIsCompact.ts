import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/hooks/common/useIsLargeText';

const MIN_REGULAR_HEIGHT = 700;

/** True on a small phone and at large text sizes, where secondary controls give up their room to the page. */
export function useIsCompact(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT || isLargeText;
}
