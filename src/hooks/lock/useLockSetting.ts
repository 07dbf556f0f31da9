import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/device/AdaptersContext';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';

import { useLockState } from './useLockState';

interface LockSetting {
  isEnabled: boolean;
  isPasscodeMissing: boolean;
  setEnabled(isEnabled: boolean, options: { onError(error: Error): void }): void;
}

export function useLockSetting(): LockSetting {
  const { authenticator } = useAdapters();
  const { lock } = useServices();
  const { data: hasPasscode } = useQuery({
    queryKey: ['lock', 'hasPasscode'],
    queryFn: () => authenticator.hasPasscode(),
    meta: { invalidatedBy: ['foreground'] },
  });
  const { mutate } = useMutation({
    mutationFn: (isEnabled: boolean) =>
      lock.setEnabled(isEnabled, t(isEnabled ? 'lock.prompts.enable' : 'lock.prompts.disable')),
  });
  return { isEnabled: useLockState().isEnabled, isPasscodeMissing: hasPasscode === false, setEnabled: mutate };
}
