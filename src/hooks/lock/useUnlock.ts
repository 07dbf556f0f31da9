import { useEffect } from 'react';

import { useHaptics } from '@/hooks/common/useHaptics';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';
import type { LockState } from '@/services/lock/lockService';
import { logError } from '@/utils/logError';

import { useLockState } from './useLockState';

interface Unlock extends Pick<LockState, 'isAuthenticating' | 'unlockFailure'> {
  unlock(): void;
}

/** Prompts once each time the user arrives at the lock screen, and again on `unlock`. */
export function useUnlock(): Unlock {
  const { lock } = useServices();
  const { isAppActive, isAuthenticating, isPromptDue, unlockFailure } = useLockState();
  const playHaptic = useHaptics();

  useEffect(() => {
    if (isAppActive && isPromptDue) void lock.unlock(t('lock.prompts.unlock'));
  }, [isAppActive, isPromptDue, lock]);

  useEffect(() => {
    if (unlockFailure === 'failed') playHaptic('error');
  }, [playHaptic, unlockFailure]);

  return {
    isAuthenticating,
    unlockFailure,
    unlock() {
      const method = unlockFailure === 'noPasscode' ? 'unlockWithoutPasscode' : 'unlock';
      lock[method](t('lock.prompts.unlock')).catch((error: unknown) => logError('Unlocking', error));
    },
  };
}
