import { useCallback } from 'react';

import { useAdapters } from '@/device/AdaptersContext';
import type { HapticFeedback } from '@/device/System';

export function useHaptics(): (feedback: HapticFeedback) => void {
  const { system } = useAdapters();
  return useCallback((feedback) => system.playHaptic(feedback), [system]);
}
