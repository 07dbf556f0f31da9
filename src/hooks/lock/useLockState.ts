import { useStore } from 'zustand';

import { useServices } from '@/hooks/common/useServices';
import type { LockState } from '@/services/lock/lockService';

export function useLockState(): LockState {
  return useStore(useServices().lock.store);
}
