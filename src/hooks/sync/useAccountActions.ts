import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showToast } from '@/components/common';
import type { ConfirmDialogProps } from '@/components/common/ConfirmDialog';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { SyncStatus } from '@/services/sync/syncStatus';

interface ConfirmedAction {
  askForConfirmation(): void;
  dialogProps: ConfirmDialogProps;
}

export function useSignOut({ unsyncedCount }: SyncStatus): ConfirmedAction {
  const { sync } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  const signOut = useMutation({
    mutationFn: sync.signOut,
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return {
    askForConfirmation: () => setIsVisible(true),
    dialogProps: {
      isVisible,
      title: t('sync.signOut.title'),
      message:
        unsyncedCount > 0 ? t('sync.signOut.unsyncedMessage', { count: unsyncedCount }) : t('sync.signOut.message'),
      confirmLabel: t('sync.signOut.label'),
      onCancel: () => setIsVisible(false),
      // Sync turns off at once; only revoking the token waits for the server.
      onConfirm() {
        setIsVisible(false);
        signOut.mutate();
      },
    },
  };
}

export function useDeleteCloudData({ email, phase }: SyncStatus): ConfirmedAction & { errorMessage: string | null } {
  const { sync } = useServices();
  // Kept from the moment of asking, so that the warning does not change while it is being read.
  const [message, setMessage] = useState<string | null>(null);
  const deletion = useMutation({
    mutationFn: sync.deleteCloudData,
    onSuccess: () => showToast(t('sync.deleteCloudData.done')),
    onSettled: () => setMessage(null),
  });

  return {
    errorMessage: deletion.isError ? getErrorMessage(deletion.error) : null,
    askForConfirmation: () =>
      setMessage(t(`sync.deleteCloudData.${phase === 'upToDate' ? 'message' : 'incompleteMessage'}`, { email })),
    dialogProps: {
      isVisible: message !== null,
      title: t('sync.deleteCloudData.title'),
      message: message ?? '',
      confirmLabel: t('common.delete'),
      isDestructive: true,
      isBusy: deletion.isPending,
      onCancel: () => setMessage(null),
      onConfirm: () => deletion.mutate(),
    },
  };
}
