import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/common/useServices';
import type { AiStatus } from '@/services/assistant/aiSettings';

export function useAiStatus(): UseQueryResult<AiStatus> {
  const { assistant } = useServices();
  return useQuery({
    queryKey: ['assistant', 'status'],
    queryFn: () => assistant.getStatus(),
    // The Keychain cannot be read while the phone is locked, so a read in the background may have failed.
    meta: { invalidatedBy: ['settingChanged', 'foreground'] },
  });
}
