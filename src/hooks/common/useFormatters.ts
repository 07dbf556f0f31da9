import { useMemo } from 'react';

import { useAdapters } from '@/device/AdaptersContext';
import { createFormatters, type Formatters } from '@/utils/formatters';

export function useFormatters(): Formatters {
  const { system } = useAdapters();
  return useMemo(() => createFormatters(system), [system]);
}
